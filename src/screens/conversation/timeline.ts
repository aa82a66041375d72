import type { Message } from '../../services/generated/schema';
import type { OutboxEntry } from '../../store/chat/outboxSlice';
import { countCalendarDays } from '../../utils/dates';

/** Messages of one sender that are at most this far apart form a group of bubbles. */
const MAX_GROUP_GAP_MS = 5 * 60_000;

/** A message that the server has stored, or one that is still in the outbox. */
export type TimelineMessage = Message | OutboxEntry;

type DeliveryStatus = OutboxEntry['status'] | 'sent' | 'seen';

interface MessageItem {
  type: 'message';
  key: string;
  message: TimelineMessage;
  time: number;
  isOwn: boolean;
  isGroupStart: boolean;
}

/**
 * The time and status under a group. It is an item of its own, so that a message row depends only
 * on what precedes it, and a new message changes no existing message row.
 */
export interface FooterItem {
  type: 'footer';
  key: string;
  lastItem: MessageItem;
  status?: DeliveryStatus;
}

export type TimelineItem =
  | MessageItem
  | FooterItem
  | { type: 'day'; key: string; time: number }
  | { type: 'unread'; key: string };

interface TimelineInput {
  messages: Message[];
  outboxEntries: OutboxEntry[];
  hasOlderMessages: boolean;
  currentUserId: string;
  /** The message above which the unread divider goes. */
  firstUnreadId?: string;
  peerReadSequenceNumber: number;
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

function getDeliveryStatus(message: TimelineMessage, peerReadSequenceNumber: number) {
  if (!isStored(message)) return message.status;
  if (message.isDeleted) return undefined;
  return message.sequenceNumber <= peerReadSequenceNumber ? 'seen' : 'sent';
}

/** Returns the list's items, oldest first, with unsent messages after the stored ones. */
export function buildTimeline(input: TimelineInput): TimelineItem[] {
  const { messages, outboxEntries, currentUserId, firstUnreadId, peerReadSequenceNumber } = input;
  const lastOwnMessage = messages.findLast(({ senderId }) => senderId === currentUserId);
  const items: TimelineItem[] = [];
  let previous: MessageItem | undefined;

  function addFooter(lastItem: MessageItem) {
    const { key, message } = lastItem;
    const hasStatus = !isStored(message) || message === lastOwnMessage;
    const status = hasStatus ? getDeliveryStatus(message, peerReadSequenceNumber) : undefined;
    items.push({ type: 'footer', key: `footer:${key}`, lastItem, status });
  }

  for (const message of [...messages, ...outboxEntries]) {
    const senderId = getSenderId(message, currentUserId);
    const isOwn = senderId === currentUserId;
    // An own message keeps its key when the server's copy replaces the outbox entry.
    const key = isStored(message) && !isOwn ? message.id : `own:${message.clientId}`;
    const time = isStored(message)
      ? Date.parse(message.sentAt)
      : Math.max(message.queuedAt, previous?.time ?? 0);

    // The list keeps its position by its first visible item, so that item must outlive the next
    // older page, which a day separator above the first loaded message would not.
    const isNewDay = previous
      ? countCalendarDays(previous.time, time) !== 0
      : !input.hasOlderMessages;
    const isFirstUnread = key === firstUnreadId;
    const isGroupStart =
      !previous ||
      isNewDay ||
      isFirstUnread ||
      isFailed(message) ||
      isFailed(previous.message) ||
      // A deleted message has no bubble to carry the sender's name.
      (isStored(previous.message) && previous.message.isDeleted) ||
      getSenderId(previous.message, currentUserId) !== senderId ||
      time - previous.time > MAX_GROUP_GAP_MS;

    if (previous && isGroupStart) addFooter(previous);
    if (isNewDay) items.push({ type: 'day', key: `day:${key}`, time });
    if (isFirstUnread) items.push({ type: 'unread', key: 'unread' });
    previous = { type: 'message', key, message, time, isOwn, isGroupStart };
    items.push(previous);
  }
  if (previous) addFooter(previous);
  return items;
}
