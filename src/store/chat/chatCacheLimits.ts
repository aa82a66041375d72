import type { Message } from '../../services/generated/schema';
import { compareByLastMessage, type ConversationsById } from './conversationsSlice';
import { getLoadedMessages, type HistoriesById, type MessageHistory } from './historiesSlice';

export const MAX_STORED_CONVERSATION_COUNT = 100;
export const MAX_STORED_HISTORY_COUNT = 15;
export const MAX_STORED_MESSAGE_COUNT = 30;

/** Android reads about 2 MB a key, and a character takes up to 3 bytes. */
export const MAX_STORED_CHARACTER_COUNT = 400_000;

/** Returns the first entries, at most `maxCount`, whose JSON fits the limit of one storage key. */
function takeWithinLimits<Value>(entries: [string, Value][], maxCount: number) {
  const storedValues: Record<string, Value> = {};
  let characterCount = 0;
  for (const [key, value] of entries.slice(0, maxCount)) {
    characterCount += JSON.stringify([key, value]).length;
    if (characterCount > MAX_STORED_CHARACTER_COUNT) break;
    storedValues[key] = value;
  }
  return storedValues;
}

function trimHistory(history: MessageHistory): MessageHistory {
  const loadedMessages = getLoadedMessages(history);
  const messages = loadedMessages.slice(-MAX_STORED_MESSAGE_COUNT);
  const [firstMessage] = messages;
  const isTrimmed = firstMessage && messages.length < loadedMessages.length;
  return {
    ...history,
    messages,
    startSequenceNumber: isTrimmed ? firstMessage.sequenceNumber : history.startSequenceNumber,
  };
}

function getLastSentTime(messages: Message[]): number {
  const lastMessage = messages.at(-1);
  return lastMessage ? Date.parse(lastMessage.sentAt) : 0;
}

/** Returns the most recently active conversations, for storage. */
export function limitConversations(conversations: ConversationsById): ConversationsById {
  const entries = Object.entries(conversations).sort(([, first], [, second]) =>
    compareByLastMessage(first, second),
  );
  return takeWithinLimits(entries, MAX_STORED_CONVERSATION_COUNT);
}

/** Returns the newest messages of the most recently active histories, for storage. */
export function limitHistories(histories: HistoriesById): HistoriesById {
  const entries = Object.entries(histories)
    .map(([id, history]): [string, MessageHistory] => [id, trimHistory(history)])
    .sort(
      ([, first], [, second]) => getLastSentTime(second.messages) - getLastSentTime(first.messages),
    );
  return takeWithinLimits(entries, MAX_STORED_HISTORY_COUNT);
}
