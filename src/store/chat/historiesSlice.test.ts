import type { UnknownAction } from '@reduxjs/toolkit';

import { ALEX, buildMessage, CONVERSATION_ID, MARCUS } from '../../../test/chatBuilders';
import type { Message } from '../../services/generated/schema';
import { messageReceived, newestPageReceived, olderPageReceived } from './chatEvents';
import { getLoadedMessages, historiesSlice } from './historiesSlice';

const CONTEXT = { conversationId: CONVERSATION_ID, currentUserId: ALEX.id };
const DELETED_FIELDS = { text: '', isDeleted: true };

function reduceToMessages(actions: UnknownAction[]): Message[] {
  const state = actions.reduce(historiesSlice.reducer, historiesSlice.getInitialState());
  return getLoadedMessages(state.byConversationId[CONVERSATION_ID]!);
}

function receiveNewestPage(revision: number, message = buildMessage(2)) {
  return newestPageReceived({ ...CONTEXT, items: [message], revision, nextCursor: '2' });
}

function receiveOlderPage(revision: number) {
  const items = [buildMessage(1)];
  return olderPageReceived({ ...CONTEXT, items, revision, beforeSequenceNumber: 2 });
}

it('keeps a deletion that overtakes the page of its message', () => {
  const message = buildMessage(1, { ...DELETED_FIELDS, revision: 3 });

  const messages = reduceToMessages([
    receiveNewestPage(2),
    messageReceived({ ...CONTEXT, message }),
    receiveOlderPage(2),
  ]);

  expect(messages.map(({ isDeleted }) => isDeleted)).toEqual([true, false]);
});

it('ignores an older page that was read before a reload', () => {
  const messages = reduceToMessages([
    receiveNewestPage(2),
    receiveNewestPage(300),
    receiveOlderPage(2),
  ]);

  expect(messages.map(({ sequenceNumber }) => sequenceNumber)).toEqual([2]);
});

it('keeps a quote cleared when a delayed copy of the reply still has it', () => {
  const quote = { id: 'message-1', sequenceNumber: 1, hasImage: false };
  const delayedReply = buildMessage(2, { replyTo: { ...quote, text: 'secret', isDeleted: false } });

  const messages = reduceToMessages([
    receiveNewestPage(3, buildMessage(2, { replyTo: { ...quote, ...DELETED_FIELDS } })),
    messageReceived({ ...CONTEXT, message: delayedReply }),
  ]);

  expect(messages[0]?.replyTo).toMatchObject(DELETED_FIELDS);
});

it.each([false, true])('removes a deleted account from a quote (isDeleted: %s)', (isDeleted) => {
  const quote = { id: 'message-1', sequenceNumber: 1, text: '', hasImage: false, isDeleted };
  const message = buildMessage(1, { ...DELETED_FIELDS, revision: 4, sender: undefined });

  const messages = reduceToMessages([
    receiveNewestPage(3, buildMessage(2, { replyTo: { ...quote, sender: MARCUS } })),
    messageReceived({ ...CONTEXT, message }),
  ]);

  expect(messages[0]?.replyTo).toEqual({ ...quote, isDeleted: true });
});
