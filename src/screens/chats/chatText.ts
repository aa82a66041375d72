import type {
  Conversation,
  Message,
  MessageQuote,
  UserSummary,
} from '../../services/generated/schema';
import { isSenderBlocked, type ConversationDetails } from '../../store/chat/conversationsSlice';

export const BLOCKED_MESSAGE_TEXT = 'Message from a blocked member';
export const DELETED_MESSAGE_TEXT = 'Message deleted';

/** A member is absent from a record once their account is deleted. */
export function getMemberName(member: UserSummary | undefined): string {
  return member?.displayName ?? 'Deleted account';
}

function getFirstName(displayName: string): string {
  return displayName.split(/\s/)[0] ?? displayName;
}

export function getConversationTitle({ group, peer }: ConversationDetails): string {
  return group?.name ?? getMemberName(peer);
}

export function createQuote(message: Message): MessageQuote {
  const { id, sequenceNumber, sender, text, image, dealId, isDeleted } = message;
  return { id, sequenceNumber, sender, text, dealId, isDeleted, hasImage: image !== undefined };
}

export function getQuoteText({ isDeleted, text, hasImage }: MessageQuote): string {
  if (isDeleted) return DELETED_MESSAGE_TEXT;
  return text || (hasImage ? 'Photo' : 'Deal');
}

/** Returns the line that stands for the last message in the chats list. */
export function getLastMessagePreview(conversation: Conversation, currentUserId: string): string {
  const message = conversation.lastMessage;
  if (!message) return 'No messages yet';
  if (message.isDeleted) return DELETED_MESSAGE_TEXT;
  if (isSenderBlocked(conversation, message)) return BLOCKED_MESSAGE_TEXT;

  const isOwn = message.senderId === currentUserId;
  const name = isOwn ? 'You' : getFirstName(getMemberName(message.sender));
  if (message.dealId) return `${name} shared a deal`;
  if (message.text === '') return `${name} sent a photo`;
  return isOwn || conversation.group ? `${name}: ${message.text}` : message.text;
}

/** Returns an empty string when nobody is typing. */
export function getTypingText(displayNames: string[]): string {
  const [firstName, secondName] = displayNames.map(getFirstName);
  if (!firstName) return '';
  if (!secondName) return `${firstName} is typing…`;
  return displayNames.length === 2
    ? `${firstName} and ${secondName} are typing…`
    : 'Several people are typing…';
}
