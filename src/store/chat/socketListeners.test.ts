import { startChatApp } from '../../../test/chatApp';
import { startTestApp } from '../../../test/testApp';
import { appBackgrounded, appForegrounded } from '../appEvents';
import { connectivityChanged } from '../connectivitySlice';
import { signOut } from '../sessionThunks';
import { refreshConversationList } from './conversationThunks';

it('opens no socket for a visitor', async () => {
  const { server } = await startTestApp({ user: null });

  expect(server.sockets.connections).toEqual([]);
});

it('keeps the socket closed in the background', async () => {
  const { store, server } = await startChatApp();

  store.dispatch(appBackgrounded());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.sockets.connections.map(({ isClosed }) => isClosed)).toEqual([true]);
});

it('reconnects at once on a return to the foreground', async () => {
  const { store, server } = await startChatApp();

  store.dispatch(appBackgrounded());
  store.dispatch(appForegrounded());

  expect(server.sockets.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('reconnects at once when the network returns', async () => {
  const { store, server } = await startChatApp();

  store.dispatch(connectivityChanged(false));
  store.dispatch(connectivityChanged(true));

  expect(server.sockets.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('authenticates again when a request refreshes the token', async () => {
  const { store, server } = await startChatApp();

  server.auth.expireAccessTokens();
  await store.dispatch(refreshConversationList());

  expect(server.sockets.latest.getSentData('auth')).toEqual([
    { accessToken: 'access.1.1' },
    { accessToken: 'access.1.2' },
  ]);
});

it('closes the socket at sign-out', async () => {
  const { store, server } = await startChatApp();

  await store.dispatch(signOut());

  expect(server.sockets.latest.isClosed).toBe(true);
});
