import type { Message } from '../../services/generated/schema';
import type { OutboxEntry } from '../../store/chat/outboxSlice';
import { countCalendarDays } from '../../utils/dates';

/** Messages of one sender that are at most this far apart form a group of bubbles. */
const MAX_GROUP_GAP_MS = 5 * 60_000;

/** A message that the server has stored, or one that is still in the outbox. */
export type TimelineMessage = Message | OutboxEntry;

type DeliveryStatus = OutboxEntry['status'] | 'sent' | 'seen';

export interface Timeline {
  /** The list's items: oldest first, with unsent messages after the stored ones. */
  messages: TimelineMessage[];
  hasOlderMessages: boolean;
  currentUserId: string;
  /** The message above which the unread divider goes. */
  firstUnreadId?: string;
  /** The only stored message that shows a delivery status. */
  lastOwnMessage?: Message;
  peerReadSequenceNumber: number;
}

type TimelineInput = Omit<Timeline, 'messages' | 'lastOwnMessage'> & {
  messages: Message[];
  outboxEntries: OutboxEntry[];
};

/** A message and what surrounds it. Every other field is a primitive, for `memo` to compare. */
export interface RowContent {
  itemKey: string;
  message: TimelineMessage;
  time: number;
  isOwn: boolean;
  isConversationStart: boolean;
  isFirstUnread: boolean;
  isGroupStart: boolean;
  isGroupEnd: boolean;
  status?: DeliveryStatus;
  /**
   * The time of the next message, if it starts a day. The list keeps its position by the top of its
   * first visible row, so an older page must bring the separator that follows it.
   */
  nextDayTime?: number;
}

export function isStored(message: TimelineMessage): message is Message {
  return 'sequenceNumber' in message;
}

export function isFailed(message: TimelineMessage): message is OutboxEntry & { status: 'failed' } {
  return !isStored(message) && message.status === 'failed';
}

/** Returns whether the system has purged the photo of an unsent message. No retry can send it. */
export function isPhotoMissing(message: TimelineMessage): boolean {
  return isFailed(message) && message.failureCode === 'local_file_missing';
}

function getSenderId(message: TimelineMessage, currentUserId: string): string | undefined {
  return isStored(message) ? message.senderId : currentUserId;
}

function getDeliveryStatus(timeline: Timeline, message: TimelineMessage) {
  if (!isStored(message)) return message.status;
  if (message.isDeleted || message !== timeline.lastOwnMessage) return undefined;
  return message.sequenceNumber <= timeline.peerReadSequenceNumber ? 'seen' : 'sent';
}

/** An unsent message is never earlier than the one before it, though the clock may be set back. */
function getTime({ messages }: Timeline, index: number): number {
  let time = 0;
  for (let message = messages[index]; message; message = messages[--index]) {
    if (isStored(message)) return Math.max(time, Date.parse(message.sentAt));
    time = Math.max(time, message.queuedAt);
  }
  return time;
}

function isFirstUnread({ firstUnreadId }: Timeline, message: TimelineMessage): boolean {
  return isStored(message) && message.id === firstUnreadId;
}

/** Returns what separates the message at `index` from the one before it. */
function getBoundary(timeline: Timeline, index: number): 'day' | 'group' | undefined {
  const { messages, currentUserId } = timeline;
  const [previous, message] = [messages[index - 1], messages[index]];
  if (!previous || !message) return 'group';

  const [previousTime, time] = [getTime(timeline, index - 1), getTime(timeline, index)];
  if (countCalendarDays(previousTime, time) !== 0) return 'day';
  const isGroupStart =
    isFirstUnread(timeline, message) ||
    isFailed(message) ||
    isFailed(previous) ||
    // A deleted message has no bubble to carry the sender's name.
    (isStored(previous) && previous.isDeleted) ||
    getSenderId(previous, currentUserId) !== getSenderId(message, currentUserId) ||
    time - previousTime > MAX_GROUP_GAP_MS;
  return isGroupStart ? 'group' : undefined;
}

function isOwnMessage(message: TimelineMessage, currentUserId: string): boolean {
  return getSenderId(message, currentUserId) === currentUserId;
}

/** An own message keeps its key when the server's copy replaces the outbox entry. */
export function getMessageKey(message: TimelineMessage, currentUserId: string): string {
  return isStored(message) && !isOwnMessage(message, currentUserId)
    ? message.id
    : `own:${message.clientId}`;
}

export function buildTimeline({ messages, outboxEntries, ...fields }: TimelineInput): Timeline {
  return {
    ...fields,
    messages: [...messages, ...outboxEntries],
    lastOwnMessage: messages.findLast(({ senderId }) => senderId === fields.currentUserId),
  };
}

/** Derives a row from its neighbours, so that a long history costs only its mounted rows. */
export function getRowContent(
  timeline: Timeline,
  message: TimelineMessage,
  index: number,
): RowContent {
  const nextBoundary = getBoundary(timeline, index + 1);
  return {
    itemKey: getMessageKey(message, timeline.currentUserId),
    message,
    time: getTime(timeline, index),
    isOwn: isOwnMessage(message, timeline.currentUserId),
    isConversationStart: index === 0 && !timeline.hasOlderMessages,
    isFirstUnread: isFirstUnread(timeline, message),
    isGroupStart: getBoundary(timeline, index) !== undefined,
    isGroupEnd: nextBoundary !== undefined,
    status: getDeliveryStatus(timeline, message),
    nextDayTime: nextBoundary === 'day' ? getTime(timeline, index + 1) : undefined,
  };
}
