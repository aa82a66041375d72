import AsyncStorage from '@react-native-async-storage/async-storage';

import { startChatApp } from '../../test/chatApp';
import { CONVERSATION_ID } from '../../test/chatBuilders';
import { restartTestApp, type TestApp } from '../../test/testApp';
import { messageQueued, selectOutboxEntries } from './chat/outboxSlice';
import { selectCurrentUser } from './sessionSlice';

const OUTBOX_KEY = 'member:outbox';

function getUnsentTexts({ store }: TestApp) {
  return selectOutboxEntries(store.getState()).map(({ text }) => text);
}

async function startAppWithUnsentMessage() {
  const app = await startChatApp(1);
  app.store.dispatch(messageQueued(CONVERSATION_ID, { text: 'hello' }));
  await jest.advanceTimersByTimeAsync(5000);
  return app;
}

/** Replaces a method of the storage mock until `action` has finished. */
async function runWithFailingStorage<Result>(
  method: 'getItem' | 'setItem',
  isFailing: (key: string) => boolean,
  action: () => Promise<Result>,
): Promise<Result> {
  const mock: jest.Mock = AsyncStorage[method] as jest.Mock;
  const implementation = mock.getMockImplementation();
  mock.mockImplementation((key: string, value?: string): unknown =>
    isFailing(key) ? Promise.reject(new Error('SQLITE_FULL')) : implementation?.(key, value),
  );
  try {
    return await action();
  } finally {
    mock.mockImplementation(implementation);
  }
}

beforeEach(() => {
  // redux-persist logs a failed read or write outside production.
  jest.spyOn(console, 'log').mockImplementation(() => undefined);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

it('stores a queued message without waiting for a throttled write', async () => {
  const app = await startChatApp();
  await jest.advanceTimersByTimeAsync(5000);

  app.store.dispatch(messageQueued(CONVERSATION_ID, { text: 'hello' }));
  await jest.advanceTimersByTimeAsync(10);

  expect(await AsyncStorage.getItem(OUTBOX_KEY)).toContain('hello');
});

it.each(['{"cut', '', 'null', '[]', '{}', '{"_persist":"null"}'])(
  'keeps the session and unsent messages when every other stored value is %j',
  async (storedValue) => {
    const app = await startAppWithUnsentMessage();
    for (const key of await AsyncStorage.getAllKeys()) {
      if (key !== OUTBOX_KEY) await AsyncStorage.setItem(key, storedValue);
    }

    const restartedApp = await restartTestApp(app);

    expect(selectCurrentUser(restartedApp.store.getState())).not.toBeNull();
    expect(getUnsentTexts(restartedApp)).toEqual(['hello']);
  },
);

it('keeps unsent messages when the cache is too large to read', async () => {
  const app = await startAppWithUnsentMessage();

  const restartedApp = await runWithFailingStorage(
    'getItem',
    (key) => key !== OUTBOX_KEY,
    () => restartTestApp(app),
  );

  expect(getUnsentTexts(restartedApp)).toEqual(['hello']);
});

it('opens and sends an unsent message when storage is full', async () => {
  const app = await startAppWithUnsentMessage();

  await runWithFailingStorage(
    'setItem',
    () => true,
    async () => {
      await restartTestApp(app);
      await app.server.sockets.latest.accept();
    },
  );

  expect(app.server.sockets.latest.getSentData('message.send')).toMatchObject([{ text: 'hello' }]);
});
