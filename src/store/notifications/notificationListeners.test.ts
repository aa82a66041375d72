import { buildCurrentUser } from '../../../test/builders';
import { ALEX, buildMessage, MARCUS } from '../../../test/chatBuilders';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { FakeServer } from '../../../test/fakeServer';
import { createProblem } from '../../../test/responses';
import { restartTestApp, signInAs, startTestApp, type TestApp } from '../../../test/testApp';
import type { NotificationPermission } from '../../platform/pushNotifications';
import type { UserSummary } from '../../services/generated/schema';
import { peopleApi } from '../../services/peopleApi';
import { valuationsApi } from '../../services/valuationsApi';
import { appForegrounded } from '../appEvents';
import { messageReceived } from '../chat/chatEvents';
import { signOut } from '../sessionThunks';

const TOKEN_ROUTE = 'PUT /device-token';

async function startWithPermission(permission: NotificationPermission) {
  const adapters = createFakeAdapters();
  const pushNotifications = jest.mocked(adapters.pushNotifications);
  pushNotifications.getPermission.mockResolvedValue(permission);
  const server = new FakeServer();
  server.on(TOKEN_ROUTE, () => undefined);
  const app = await startTestApp({ adapters, server });
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, pushNotifications };
}

function getRegistrations({ server }: TestApp) {
  return server.getRequests(TOKEN_ROUTE).map((request) => request.body);
}

async function returnToForeground({ store }: TestApp) {
  store.dispatch(appForegrounded());
  await jest.advanceTimersByTimeAsync(0);
}

async function receiveMessage({ store }: TestApp, sender: UserSummary) {
  store.dispatch(messageReceived({ message: buildMessage(1, { sender }), currentUserId: ALEX.id }));
  await jest.advanceTimersByTimeAsync(0);
}

describe('device token', () => {
  it('is registered once in a session', async () => {
    const app = await startWithPermission('granted');

    await returnToForeground(app);

    expect(getRegistrations(app)).toEqual([{ token: 'device-token', platform: 'ios' }]);
  });

  it('is registered again for the next account', async () => {
    const app = await startWithPermission('granted');
    await app.store.dispatch(signOut());

    await signInAs(app, buildCurrentUser({ id: 'user-tom', email: 'tom@example.com' }));
    await jest.advanceTimersByTimeAsync(0);

    expect(getRegistrations(app)).toHaveLength(2);
  });

  it('is registered only after the member allows notifications in the system settings', async () => {
    const app = await startWithPermission('denied');
    expect(getRegistrations(app)).toEqual([]);
    app.pushNotifications.getPermission.mockResolvedValue('granted');

    await returnToForeground(app);

    expect(getRegistrations(app)).toHaveLength(1);
  });

  it('is registered when the system replaces it', async () => {
    const app = await startWithPermission('granted');
    const rotatedToken = { token: 'rotated-token', platform: 'ios' } as const;

    app.pushNotifications.addTokenListener.mock.lastCall?.[0](rotatedToken);
    await jest.advanceTimersByTimeAsync(0);

    expect(getRegistrations(app).at(-1)).toEqual(rotatedToken);
  });

  it('is sent again after a failed registration', async () => {
    const app = await startWithPermission('denied');
    app.pushNotifications.getPermission.mockResolvedValue('granted');
    app.server.on(TOKEN_ROUTE, () => createProblem(500, 'internal_error'));
    await returnToForeground(app);

    await returnToForeground(app);

    expect(getRegistrations(app)).toHaveLength(2);
  });
});

describe('permission prompt', () => {
  it('does not appear at launch or for an incoming message', async () => {
    const app = await startWithPermission('requestable');

    await receiveMessage(app, MARCUS);

    expect(app.pushNotifications.requestPermission).not.toHaveBeenCalled();
  });

  it('follows the first sent message, and a grant registers the device', async () => {
    const app = await startWithPermission('requestable');

    await receiveMessage(app, ALEX);

    expect(app.pushNotifications.requestPermission).toHaveBeenCalledTimes(1);
    expect(getRegistrations(app)).toHaveLength(1);
  });

  it('follows a connection request', async () => {
    const { store, server, pushNotifications } = await startWithPermission('requestable');
    server.on('POST /connections', () => ({ id: 'connection-1' }));

    await store.dispatch(peopleApi.endpoints.requestConnection.initiate(MARCUS.id));

    expect(pushNotifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('follows a valuation request', async () => {
    const { store, server, pushNotifications } = await startWithPermission('requestable');
    server.on('POST /valuations', () => ({ id: 'valuation-1' }));
    const request = { category: 'watch', currency: 'USD', description: 'A dive watch' } as const;

    await store.dispatch(valuationsApi.endpoints.createValuation.initiate(request));

    expect(pushNotifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not repeated after a refusal, even where the system would allow that', async () => {
    const app = await startWithPermission('requestable');
    app.pushNotifications.requestPermission.mockResolvedValue('requestable');
    await receiveMessage(app, ALEX);
    const restartedApp = await restartTestApp(app);
    await jest.advanceTimersByTimeAsync(0);

    await receiveMessage(restartedApp, ALEX);

    expect(app.pushNotifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

it('dismisses delivered notifications at sign-out', async () => {
  const { store, pushNotifications } = await startWithPermission('granted');
  pushNotifications.dismissAll.mockClear();

  await store.dispatch(signOut());

  expect(pushNotifications.dismissAll).toHaveBeenCalledTimes(1);
});
