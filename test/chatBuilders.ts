import type { Conversation, Message } from '../src/services/generated/schema';
import { buildUserSummary } from './builders';

export const CONVERSATION_ID = 'conversation-1';
export const ALEX = buildUserSummary({
  id: 'user-alex',
  displayName: 'Alex Rivera',
  handle: 'alex_r',
});
export const MARCUS = buildUserSummary();

export function buildMessage(sequenceNumber: number, overrides: Partial<Message> = {}): Message {
  const { sender = MARCUS } = overrides;
  return {
    id: `message-${sequenceNumber}`,
    conversationId: CONVERSATION_ID,
    clientId: `client-${sequenceNumber}`,
    sequenceNumber,
    revision: sequenceNumber,
    senderId: sender.id,
    sender,
    text: `Message ${sequenceNumber}`,
    isDeleted: false,
    sentAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: CONVERSATION_ID,
    kind: 'direct',
    externalChannelId: 'channel-1',
    peer: MARCUS,
    revision: 0,
    lastMessageAt: '2026-01-05T09:00:00Z',
    unreadCount: 0,
    readSequenceNumber: 0,
    peerReadSequenceNumber: 0,
    isMuted: false,
    canPost: true,
    blockedUserIds: [],
    ...overrides,
  };
}

export function buildGroupConversation(overrides: Partial<Conversation> = {}): Conversation {
  return buildConversation({
    kind: 'group',
    peer: undefined,
    groupId: 'group-1',
    group: {
      id: 'group-1',
      name: 'Multifamily Club',
      isPrivate: true,
      memberCount: 38,
      ownerId: MARCUS.id,
    },
    ...overrides,
  });
}
