import {
  getShownMessages,
  getShownTexts,
  receiveFrame,
  reconnectSocket,
  startChatApp,
} from '../../../test/chatApp';
import { ALEX, buildConversation, CONVERSATION_ID, MARCUS } from '../../../test/chatBuilders';
import { createProblem } from '../../../test/responses';
import { restartTestApp, type TestApp } from '../../../test/testApp';
import { MAX_STORED_MESSAGE_COUNT } from './chatCacheLimits';
import {
  conversationRead,
  selectConversation,
  selectConversations,
  selectUnreadMessageCount,
} from './conversationsSlice';
import { setConversationMuted } from './conversationThunks';
import { loadOlderPage } from './historyThunks';

const CHANGES_ROUTE = `GET /conversations/${CONVERSATION_ID}/changes`;

function getConversation({ store }: TestApp) {
  return selectConversation(store.getState(), CONVERSATION_ID);
}

function receiveReadMarker(app: TestApp, userId: string, sequenceNumber: number) {
  const data = { conversationId: CONVERSATION_ID, userId, sequenceNumber };
  return receiveFrame(app, { type: 'read', data });
}

describe('messages', () => {
  it('applies a consecutive event without a request', async () => {
    const app = await startChatApp(1);

    await receiveFrame(app, { type: 'message.new', data: app.conversation.addMessage() });

    expect(getShownTexts(app)).toEqual(['Message 1', 'Message 2']);
    expect(app.server.getRequests(CHANGES_ROUTE)).toEqual([]);
  });

  it('fetches a missed message when a later one arrives first', async () => {
    const app = await startChatApp();
    app.conversation.addMessage({ text: 'm1' });
    const laterMessage = app.conversation.addMessage({ text: 'm2' });

    await receiveFrame(app, { type: 'message.new', data: laterMessage });

    expect(getShownTexts(app)).toEqual(['m1', 'm2']);
  });

  it('orders by sequence number, whatever the times', async () => {
    const app = await startChatApp();
    app.conversation.addMessage({ text: 'one', sentAt: '2026-01-05T09:00:00Z' });
    app.conversation.addMessage({ text: 'two', sentAt: '2026-01-04T09:00:00Z' });

    await reconnectSocket(app);

    expect(getShownTexts(app)).toEqual(['one', 'two']);
  });

  it('catches up on a deletion after a reconnect', async () => {
    const app = await startChatApp(2);
    app.conversation.deleteMessage('message-1');

    await reconnectSocket(app);

    expect(getShownTexts(app)).toEqual(['', 'Message 2']);
  });

  it('discards its pages and loads the newest when it is far behind', async () => {
    const app = await startChatApp(2);
    const missedMessages = app.conversation.addMessages(201);

    await reconnectSocket(app);

    expect(getShownMessages(app)).toEqual(missedMessages.slice(-50));
  });

  it('pages on from the stored messages after a restart', async () => {
    const app = await startChatApp(45);
    await jest.advanceTimersByTimeAsync(5000);

    const restartedApp = await restartTestApp(app);
    expect(getShownMessages(restartedApp)).toHaveLength(MAX_STORED_MESSAGE_COUNT);
    await restartedApp.store.dispatch(loadOlderPage(CONVERSATION_ID));
    expect(getShownMessages(restartedApp)).toEqual(app.conversation.getMessages());
  });
});

describe('the conversation list', () => {
  it('loads every page', async () => {
    const app = await startChatApp();
    app.server.on('GET /conversations', ({ params }) =>
      params.cursor
        ? { items: [buildConversation({ id: 'conversation-2' })] }
        : { items: [buildConversation()], nextCursor: 'next' },
    );

    await reconnectSocket(app);

    expect(selectConversations(app.store.getState())).toHaveLength(2);
  });

  it('is fetched again after a server error', async () => {
    const app = await startChatApp();
    app.server.on('GET /conversations', () => createProblem(500, 'internal_error'));
    await reconnectSocket(app);

    app.conversation.addMessage();
    app.server.on('GET /conversations', () => ({ items: [app.conversation.getConversation()] }));
    await jest.advanceTimersByTimeAsync(5000);

    expect(getShownTexts(app)).toEqual(['Message 1']);
  });

  it('drops a conversation that is gone, with its messages', async () => {
    const app = await startChatApp(2);
    app.conversation.isRemoved = true;

    await reconnectSocket(app);

    expect(getConversation(app)).toBeUndefined();
    expect(getShownMessages(app)).toEqual([]);
  });

  it('keeps an unlisted conversation that still exists', async () => {
    const app = await startChatApp(2);
    app.server.on('GET /conversations', () => ({ items: [] }));

    await reconnectSocket(app);

    expect(getShownMessages(app)).toHaveLength(2);
  });
});

describe('unread counts', () => {
  it.each([
    { sender: ALEX, expectedCount: 0 },
    { sender: MARCUS, expectedCount: 2 },
  ])('is $expectedCount after two messages of $sender.displayName', async (testCase) => {
    const app = await startChatApp();

    for (const text of ['one', 'two']) {
      const data = app.conversation.addMessage({ sender: testCase.sender, text });
      await receiveFrame(app, { type: 'message.new', data });
    }

    expect(getConversation(app)?.unreadCount).toBe(testCase.expectedCount);
  });

  it('stays 0 when a delayed, lower read marker arrives', async () => {
    const app = await startChatApp(5);
    app.store.dispatch(conversationRead({ conversationId: CONVERSATION_ID, sequenceNumber: 5 }));

    await receiveReadMarker(app, ALEX.id, 3);

    expect(getConversation(app)).toMatchObject({ readSequenceNumber: 5, unreadCount: 0 });
  });

  it('follows a partial read on another device', async () => {
    const app = await startChatApp(5);
    app.conversation.fields.readSequenceNumber = 3;

    await receiveReadMarker(app, ALEX.id, 3);

    expect(getConversation(app)?.unreadCount).toBe(2);
  });

  it('never lowers the peer’s read marker', async () => {
    const app = await startChatApp(5);

    await receiveReadMarker(app, MARCUS.id, 5);
    await receiveReadMarker(app, MARCUS.id, 3);

    expect(getConversation(app)?.peerReadSequenceNumber).toBe(5);
  });

  it('reports after a reconnect a marker that moved while the socket was closed', async () => {
    const app = await startChatApp(5);
    const marker = { conversationId: CONVERSATION_ID, sequenceNumber: 5 };
    app.server.sockets.latest.drop();

    app.store.dispatch(conversationRead(marker));
    await reconnectSocket(app);

    expect(app.server.sockets.latest.getSentData('read')).toEqual([marker]);
    expect(getConversation(app)?.unreadCount).toBe(0);
  });

  it('leaves a muted conversation out of the total', async () => {
    const { store } = await startChatApp(3);

    expect(selectUnreadMessageCount(store.getState())).toBe(3);
    await store.dispatch(setConversationMuted(CONVERSATION_ID, true));
    expect(selectUnreadMessageCount(store.getState())).toBe(0);
  });
});
