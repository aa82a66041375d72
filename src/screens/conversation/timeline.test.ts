import { ALEX, buildMessage, CONVERSATION_ID } from '../../../test/chatBuilders';
import type { OutboxEntry } from '../../store/chat/outboxSlice';
import { buildTimeline, getRowContent } from './timeline';

type TimelineInput = Parameters<typeof buildTimeline>[0];

const START_TIME = new Date(2026, 0, 5, 9).getTime();

function getTimeAfter(minutes: number): string {
  return new Date(START_TIME + minutes * 60_000).toISOString();
}

function buildEntry(text: string, overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  const fields = { conversationId: CONVERSATION_ID, queuedAt: Date.now(), clientId: text };
  return { ...fields, text, status: 'sending', ...overrides };
}

function buildRows(input: Partial<TimelineInput>) {
  const defaults = { messages: [], outboxEntries: [], peerReadSequenceNumber: 0 };
  const timeline = buildTimeline({
    ...defaults,
    hasOlderMessages: false,
    currentUserId: ALEX.id,
    ...input,
  });
  return timeline.messages.map((message, index) => getRowContent(timeline, message, index));
}

/** Names each part of each row by its text, its status or its type. */
function describeItems(input: Partial<TimelineInput>): string[] {
  return buildRows(input).flatMap((row) => [
    ...(row.isConversationStart ? ['day'] : []),
    row.message.text,
    ...(row.isGroupEnd ? [row.status ?? 'footer'] : []),
    ...(row.nextDayTime ? ['day'] : []),
  ]);
}

it('groups one sender’s messages that are at most five minutes apart', () => {
  const messages = [0, 5, 11].map((minutes, index) =>
    buildMessage(index + 1, { text: `${minutes}`, sentAt: getTimeAfter(minutes) }),
  );

  expect(describeItems({ messages })).toEqual(['day', '0', '5', 'footer', '11', 'footer']);
});

it('separates days at the device’s midnight', () => {
  const messages = [
    buildMessage(1, { text: 'a', sentAt: getTimeAfter(15 * 60 - 1) }),
    buildMessage(2, { text: 'b', sentAt: getTimeAfter(15 * 60) }),
  ];

  expect(describeItems({ messages })).toEqual(['day', 'a', 'footer', 'day', 'b', 'footer']);
});

it('starts with a message while older pages remain', () => {
  const messages = [buildMessage(51, { text: 'a' })];

  expect(describeItems({ messages, hasOlderMessages: true })).toEqual(['a', 'footer']);
});

it('shows a status only under the member’s latest message', () => {
  const messages = [
    buildMessage(1, { text: 'a', sender: ALEX }),
    buildMessage(2, { text: 'b' }),
    buildMessage(3, { text: 'c', sender: ALEX }),
  ];

  expect(describeItems({ messages, peerReadSequenceNumber: 2 }).slice(1)).toEqual([
    ...['a', 'footer'],
    ...['b', 'footer'],
    ...['c', 'sent'],
  ]);
});

it('gives each failed message its own status', () => {
  const outboxEntries = [
    buildEntry('a', { status: 'failed' }),
    buildEntry('b', { status: 'failed' }),
    buildEntry('c'),
  ];

  expect(describeItems({ outboxEntries }).join(' ')).toBe('day a failed b failed c sending');
});

it('starts no earlier day for a message queued after the clock was set back', () => {
  const outboxEntries = [buildEntry('one'), buildEntry('two', { queuedAt: 0 })];

  expect(describeItems({ outboxEntries })).toEqual(['day', 'one', 'two', 'sending']);
});

it('keeps the keys when the server’s copy replaces an outbox entry', () => {
  const queuedRows = buildRows({ outboxEntries: [buildEntry('a')] });
  const storedRows = buildRows({ messages: [buildMessage(1, { sender: ALEX, clientId: 'a' })] });

  expect(storedRows.map(({ itemKey }) => itemKey)).toEqual(
    queuedRows.map(({ itemKey }) => itemKey),
  );
});
