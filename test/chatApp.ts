import type { Message, ServerFrame } from '../src/services/generated/schema';
import { loadConversation } from '../src/store/chat/conversationThunks';
import { getLoadedMessages, selectHistory } from '../src/store/chat/historiesSlice';
import { CONVERSATION_ID } from './chatBuilders';
import { FakeConversation } from './fakeConversation';
import { startTestApp, type TestApp } from './testApp';

/** Starts the app with a ready socket and one opened conversation of `messageCount` messages. */
export async function startChatApp(messageCount = 0) {
  const app = await startTestApp();
  const conversation = new FakeConversation(app.server);
  conversation.addMessages(messageCount);
  await app.server.sockets.latest.accept();
  await app.store.dispatch(loadConversation(CONVERSATION_ID));
  return { ...app, conversation };
}

/** Delivers a frame on the current socket, and lets the requests that it causes finish. */
export async function receiveFrame({ server }: TestApp, frame: ServerFrame) {
  server.sockets.latest.receive(frame);
  await jest.advanceTimersByTimeAsync(0);
}

/** Drops the current socket and accepts the next, which opens within the first backoff delay. */
export async function reconnectSocket({ server }: TestApp) {
  server.sockets.latest.drop();
  await jest.advanceTimersByTimeAsync(1000);
  await server.sockets.latest.accept();
}

export function getShownMessages({ store }: TestApp): Message[] {
  const history = selectHistory(store.getState(), CONVERSATION_ID);
  return history ? getLoadedMessages(history) : [];
}

export function getShownTexts(app: TestApp): string[] {
  return getShownMessages(app).map(({ text }) => text);
}
