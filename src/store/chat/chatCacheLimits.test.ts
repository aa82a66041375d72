import { buildConversation, buildMessage } from '../../../test/chatBuilders';
import {
  limitConversations,
  limitHistories,
  MAX_STORED_CHARACTER_COUNT,
  MAX_STORED_CONVERSATION_COUNT,
  MAX_STORED_HISTORY_COUNT,
} from './chatCacheLimits';
import type { MessageHistory } from './historiesSlice';

function buildRecord<Value>(count: number, buildValue: (time: string) => Value) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `conversation-${index}`,
      buildValue(new Date(index * 1000).toISOString()),
    ]),
  );
}

function buildHistory(messageCount: number, text: string, sentAt: string): MessageHistory {
  return {
    messages: Array.from({ length: messageCount }, (_, index) =>
      buildMessage(index + 1, { text, sentAt }),
    ),
    startSequenceNumber: 0,
    baseRevision: messageCount,
    syncedRevision: messageCount,
  };
}

it('stores only the most recently active conversations', () => {
  const conversations = buildRecord(MAX_STORED_CONVERSATION_COUNT + 1, (lastMessageAt) =>
    buildConversation({ lastMessageAt }),
  );

  expect(Object.keys(limitConversations(conversations)).reverse()).toEqual(
    Object.keys(conversations).slice(1),
  );
});

it('stores only the most recently active histories', () => {
  const histories = buildRecord(MAX_STORED_HISTORY_COUNT + 1, (time) => buildHistory(1, 'a', time));

  expect(Object.keys(limitHistories(histories)).reverse()).toEqual(Object.keys(histories).slice(1));
});

it('stays within the size of a storage key when every message has the maximum length', () => {
  const histories = buildRecord(20, (time) => buildHistory(100, 'a'.repeat(4000), time));

  const { length } = JSON.stringify(limitHistories(histories));

  expect(length).toBeGreaterThan(MAX_STORED_CHARACTER_COUNT / 2);
  expect(length).toBeLessThanOrEqual(MAX_STORED_CHARACTER_COUNT);
});
