import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { buildCurrentUser } from '../../test/builders';
import { createFakeAdapters } from '../../test/fakeAdapters';
import { createDeferredResponse } from '../../test/responses';
import { restartTestApp, signInAs, startTestApp, type TestApp } from '../../test/testApp';
import { profileApi } from '../services/profileApi';
import { appBackgrounded } from './appEvents';
import { appearanceChanged, selectAppearance } from './preferencesSlice';
import { selectCurrentUser } from './sessionSlice';
import { signOut } from './sessionThunks';

const { getCurrentUser } = profileApi.endpoints;

async function readStoredText(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function cacheProfile({ store }: TestApp) {
  await store.dispatch(getCurrentUser.initiate());
  await jest.advanceTimersByTimeAsync(2000);
}

describe('restoreSession', () => {
  it('resumes the session and its cache without the network', async () => {
    const app = await startTestApp();
    await cacheProfile(app);
    app.server.isReachable = false;

    const { store } = await restartTestApp(app);

    expect(selectCurrentUser(store.getState())).toEqual(buildCurrentUser());
    expect(getCurrentUser.select()(store.getState()).data).toEqual(buildCurrentUser());
  });

  it('stays signed in when the stored cache is corrupt', async () => {
    const app = await startTestApp();
    await cacheProfile(app);
    for (const key of await AsyncStorage.getAllKeys()) await AsyncStorage.setItem(key, '{"cut');

    const { store } = await restartTestApp(app);

    expect(selectCurrentUser(store.getState())).toEqual(buildCurrentUser());
  });

  it('discards a cache of another version', async () => {
    const app = await startTestApp();
    await cacheProfile(app);
    const storedCache = JSON.parse((await AsyncStorage.getItem('member:api')) ?? '') as object;
    const outdatedCache = { ...storedCache, _persist: '{"version":0}' };
    await AsyncStorage.setItem('member:api', JSON.stringify(outdatedCache));

    const { store } = await restartTestApp(app);

    expect(getCurrentUser.select()(store.getState()).data).toBeUndefined();
  });

  it('erases a cache whose session is not in the keychain', async () => {
    const app = await startTestApp();
    await cacheProfile(app);

    await restartTestApp({ ...app, adapters: createFakeAdapters() });
    await jest.advanceTimersByTimeAsync(2000);

    expect(await readStoredText()).not.toContain('Alex');
  });

  it('starts as a visitor when the keychain cannot be read', async () => {
    const adapters = createFakeAdapters();
    adapters.secretStorage.getItem = () => Promise.reject(new Error('keystore failure'));

    const { store } = await startTestApp({ adapters, user: null });

    expect(selectCurrentUser(store.getState())).toBeNull();
    expect(adapters.crashReporter.reportError).toHaveBeenCalled();
  });
});

describe('persistence', () => {
  it('keeps tokens out of the store and its storage', async () => {
    const app = await startTestApp();

    await cacheProfile(app);

    const stateText = JSON.stringify(app.store.getState());
    expect(stateText + (await readStoredText())).not.toMatch(/(access|refresh)\.\d/);
  });

  it('writes the cache at once when the app leaves the foreground', async () => {
    const { store } = await startTestApp();
    await store.dispatch(getCurrentUser.initiate());

    store.dispatch(appBackgrounded());

    expect(await AsyncStorage.getItem('member:api')).toContain('Alex');
  });

  it('writes the cache again after a write to full storage failed', async () => {
    const app = await startTestApp();
    await jest.advanceTimersByTimeAsync(5000);
    // redux-persist logs a failed write outside production.
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await cacheProfile(app);

    await app.store.dispatch(getCurrentUser.initiate(undefined, { forceRefetch: true }));
    await jest.advanceTimersByTimeAsync(2000);

    expect(await AsyncStorage.getItem('member:api')).toContain('Alex');
  });
});

describe('signOut', () => {
  it('leaves nothing of a member whose request was in flight', async () => {
    const app = await startTestApp();
    await cacheProfile(app);
    const response = createDeferredResponse();
    app.server.on('GET /users/me', () => response.promise);
    void app.store.dispatch(getCurrentUser.initiate(undefined, { forceRefetch: true }));
    await jest.advanceTimersByTimeAsync(0);
    const dana = buildCurrentUser({
      id: 'user-dana',
      email: 'dana@example.com',
      displayName: 'Dana Kim',
      handle: 'dana_k',
    });

    await app.store.dispatch(signOut());
    await signInAs(app, dana);
    response.resolve(buildCurrentUser());
    app.server.isReachable = false;
    const { store } = await restartTestApp(app);

    expect(selectCurrentUser(store.getState())).toEqual(dana);
    expect(JSON.stringify(store.getState()) + (await readStoredText())).not.toMatch(/alex/i);
  });

  it('revokes the session on the server', async () => {
    const { store, server } = await startTestApp();

    await store.dispatch(signOut());

    expect(server.auth.sessionCount).toBe(0);
  });

  it('revokes an offline sign-out when the server answers again', async () => {
    const { store, server, adapters } = await startTestApp();
    server.isReachable = false;
    await store.dispatch(signOut());

    server.isReachable = true;
    await jest.advanceTimersByTimeAsync(3000);

    expect(server.auth.sessionCount).toBe(0);
    expect(await adapters.secretStorage.getItem('pendingRevocations')).toBe('[]');
  });

  it('revokes an offline sign-out at the next launch', async () => {
    const app = await startTestApp();
    app.server.isReachable = false;
    await app.store.dispatch(signOut());
    app.server.isReachable = true;

    const { store } = await restartTestApp(app);
    await jest.advanceTimersByTimeAsync(0);

    expect(selectCurrentUser(store.getState())).toBeNull();
    expect(app.server.auth.sessionCount).toBe(0);
  });

  it('clears both image caches', async () => {
    const { store } = await startTestApp();
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache');

    await store.dispatch(signOut());

    expect(clearDiskCache).toHaveBeenCalledTimes(1);
    expect(clearMemoryCache).toHaveBeenCalledTimes(1);
  });

  it('keeps the appearance', async () => {
    const app = await startTestApp();
    app.store.dispatch(appearanceChanged('dark'));

    await app.store.dispatch(signOut());
    const { store } = await restartTestApp(app);

    expect(selectAppearance(store.getState())).toBe('dark');
  });
});
