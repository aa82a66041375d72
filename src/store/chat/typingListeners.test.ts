import { receiveFrame, startChatApp } from '../../../test/chatApp';
import { CONVERSATION_ID, MARCUS } from '../../../test/chatBuilders';
import type { TestApp } from '../../../test/testApp';
import { draftChanged } from './draftsSlice';
import { TYPING_REPORT_INTERVAL_MS, TYPING_TIMEOUT_MS } from './typingListeners';
import { selectTypists } from './typingSlice';

const TYPIST = { conversationId: CONVERSATION_ID, userId: MARCUS.id, displayName: 'Marcus Bell' };

function typeText({ store }: TestApp, text: string) {
  store.dispatch(draftChanged({ conversationId: CONVERSATION_ID, text }));
}

it('reports typing at most once every 3 s', async () => {
  const app = await startChatApp();

  typeText(app, 'h');
  typeText(app, 'he');
  await jest.advanceTimersByTimeAsync(TYPING_REPORT_INTERVAL_MS);
  typeText(app, 'hel');

  expect(app.server.sockets.latest.getSentData('typing')).toHaveLength(2);
});

it('shows a typist until 5 s after their latest event', async () => {
  const app = await startChatApp();
  await receiveFrame(app, { type: 'typing', data: TYPIST });
  await jest.advanceTimersByTimeAsync(TYPING_REPORT_INTERVAL_MS);
  await receiveFrame(app, { type: 'typing', data: TYPIST });

  await jest.advanceTimersByTimeAsync(TYPING_TIMEOUT_MS - 1);
  expect(selectTypists(app.store.getState())).toEqual([TYPIST]);
  await jest.advanceTimersByTimeAsync(1);
  expect(selectTypists(app.store.getState())).toEqual([]);
});

it('removes a typist when their message arrives', async () => {
  const app = await startChatApp();
  await receiveFrame(app, { type: 'typing', data: TYPIST });

  await receiveFrame(app, { type: 'message.new', data: app.conversation.addMessage() });

  expect(selectTypists(app.store.getState())).toEqual([]);
});
