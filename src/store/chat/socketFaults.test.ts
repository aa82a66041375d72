import { randomUUID } from 'node:crypto';

import { buildCurrentUser } from '../../../test/builders';
import { buildConversation } from '../../../test/chatBuilders';
import { FakeConversation } from '../../../test/fakeConversation';
import { FakeServer } from '../../../test/fakeServer';
import { startFaultySocketServer } from '../../../test/faultySocketServer';
import { startTestApp } from '../../../test/testApp';
import { RESPONSE_TIMEOUT_MS } from '../../services/chatSocket';
import type { AppStore } from '../createAppStore';
import type { RootState } from '../types';
import { messageQueued, selectUnsentMessageCount } from './outboxSlice';
import { selectIsSocketReady } from './socketSlice';

const BUILD_TIMEOUT_MS = 300_000;
const MAX_FIRST_BACKOFF_MS = 1000;
/** The stand-in takes the access token as the user id, and this is the first token issued. */
const USER_ID = 'access.1.1';

let socketServer: Awaited<ReturnType<typeof startFaultySocketServer>>;

beforeAll(async () => {
  socketServer = await startFaultySocketServer();
}, BUILD_TIMEOUT_MS);

afterAll(() => socketServer.stop());

// The client's timers stay fake, while the WebSocket library needs real task queues.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

function waitForState(store: AppStore, predicate: (state: RootState) => boolean) {
  return new Promise<void>((resolve) => {
    const checkState = () => predicate(store.getState()) && resolve();
    store.subscribe(checkState);
    checkState();
  });
}

/** Starts the real store and socket client on a real connection, with a new conversation. */
async function startClient() {
  const conversationId = randomUUID();
  const server = Object.assign(new FakeServer(), { createWebSocket: socketServer.createWebSocket });
  new FakeConversation(server, { conversation: buildConversation({ id: conversationId }) });
  const { store } = await startTestApp({ server, user: buildCurrentUser({ id: USER_ID }) });
  await waitForState(store, selectIsSocketReady);

  return {
    sendText: (text: string) => store.dispatch(messageQueued(conversationId, { text })),
    getStoredTexts: () => socketServer.getStoredTexts(conversationId),
    waitForDisconnect: () => waitForState(store, (state) => !selectIsSocketReady(state)),
    waitForAcks: () => waitForState(store, (state) => selectUnsentMessageCount(state) === 0),
  };
}

it('delivers messages in order', async () => {
  const client = await startClient();

  ['one', 'two', 'three'].forEach(client.sendText);
  await client.waitForAcks();

  expect(await client.getStoredTexts()).toEqual(['one', 'two', 'three']);
});

it('delivers each message once and in order when the connection drops before an ack', async () => {
  const client = await startClient();
  await socketServer.setFaults(['none', 'drop-connection']);

  ['one', 'two', 'three'].forEach(client.sendText);
  await client.waitForDisconnect();
  await jest.advanceTimersByTimeAsync(MAX_FIRST_BACKOFF_MS);
  await client.waitForAcks();

  expect(await client.getStoredTexts()).toEqual(['one', 'two', 'three']);
});

it.each(['drop-ack', 'drop-message'] as const)(
  'delivers a message once after %s',
  async (fault) => {
    const client = await startClient();
    await socketServer.setFaults([fault]);

    client.sendText('hello');
    await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS + MAX_FIRST_BACKOFF_MS);
    await client.waitForAcks();

    expect(await client.getStoredTexts()).toEqual(['hello']);
  },
);
