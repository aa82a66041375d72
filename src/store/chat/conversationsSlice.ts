import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { Conversation, MarkReadRequest, Message } from '../../services/generated/schema';
import {
  conversationRemoved,
  conversationsReceived,
  messageReceived,
  readMarkerReceived,
} from './chatEvents';

/** The server stops counting here. */
const MAX_UNREAD_COUNT = 100;

export type ConversationsById = Record<string, Conversation>;

/** The fields of a conversation that no message or read marker changes. */
export type ConversationDetails = Pick<
  Conversation,
  'blockedUserIds' | 'canPost' | 'group' | 'groupId' | 'id' | 'isMuted' | 'peer'
>;

const initialState: { byId: ConversationsById; isListLoaded: boolean } = {
  byId: {},
  isListLoaded: false,
};

function advanceReadMarker(conversation: Conversation, sequenceNumber: number) {
  conversation.readSequenceNumber = Math.max(conversation.readSequenceNumber, sequenceNumber);
  if (conversation.readSequenceNumber >= (conversation.lastMessage?.sequenceNumber ?? 0)) {
    conversation.unreadCount = 0;
  }
}

/** A response can be older than the events already applied; revisions and markers never go back. */
function mergeConversation(held: Conversation, fetched: Conversation): Conversation {
  const isHeldNewer =
    held.revision === fetched.revision
      ? held.readSequenceNumber > fetched.readSequenceNumber
      : held.revision > fetched.revision;
  const { revision, lastMessage, lastMessageAt, unreadCount } = isHeldNewer ? held : fetched;
  const merged = {
    ...fetched,
    revision,
    lastMessage,
    lastMessageAt,
    unreadCount,
    peerReadSequenceNumber: Math.max(held.peerReadSequenceNumber, fetched.peerReadSequenceNumber),
  };
  advanceReadMarker(merged, held.readSequenceNumber);
  // An unchanged conversation keeps its identity, so that nothing renders or is stored again.
  return copyWithStructuralSharing(held, merged);
}

export function isSenderBlocked(conversation: ConversationDetails, { senderId }: Message): boolean {
  return senderId !== undefined && conversation.blockedUserIds.includes(senderId);
}

export function compareByLastMessage(first: Conversation, second: Conversation): number {
  return Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt);
}

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    conversationListLoaded(state, _action: PayloadAction<{ fetchedAt: number }>) {
      state.isListLoaded = true;
    },
    /** The member has seen the messages up to `sequenceNumber` on this device. */
    conversationRead(state, { payload }: PayloadAction<MarkReadRequest>) {
      const conversation = state.byId[payload.conversationId];
      if (conversation) advanceReadMarker(conversation, payload.sequenceNumber);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(conversationsReceived, (state, { payload: conversations }) => {
        for (const fetched of conversations) {
          const held = original(state)?.byId[fetched.id];
          state.byId[fetched.id] = held ? mergeConversation(held, fetched) : fetched;
        }
      })
      .addCase(conversationRemoved, (state, { payload: conversationId }) => {
        delete state.byId[conversationId];
      })
      .addCase(messageReceived, (state, { payload: { message, currentUserId } }) => {
        const conversation = state.byId[message.conversationId];
        // After a gap or a deletion only the server knows the unread count. The conversation then
        // stays behind the message's revision, which makes a listener refetch it.
        if (!conversation || message.revision !== conversation.revision + 1) return;
        if (message.isDeleted) return;

        conversation.revision = message.revision;
        conversation.lastMessage = message;
        conversation.lastMessageAt = message.sentAt;
        const isUnread =
          message.senderId !== currentUserId &&
          message.sequenceNumber > conversation.readSequenceNumber &&
          !isSenderBlocked(conversation, message);
        if (isUnread && conversation.unreadCount < MAX_UNREAD_COUNT) conversation.unreadCount += 1;
      })
      .addCase(readMarkerReceived, (state, { payload }) => {
        const conversation = state.byId[payload.conversationId];
        if (!conversation) return;
        if (payload.userId === payload.currentUserId) {
          advanceReadMarker(conversation, payload.sequenceNumber);
        } else if (payload.sequenceNumber > conversation.peerReadSequenceNumber) {
          conversation.peerReadSequenceNumber = payload.sequenceNumber;
        }
      });
  },
  selectors: {
    selectConversation: (state, conversationId: string): Conversation | undefined =>
      state.byId[conversationId],
    selectConversationsById: (state) => state.byId,
    selectIsConversationListLoaded: (state) => state.isListLoaded,
  },
});

export const { conversationListLoaded, conversationRead } = conversationsSlice.actions;
export const { selectConversation, selectConversationsById, selectIsConversationListLoaded } =
  conversationsSlice.selectors;

/** Returns a new object on each call, so a component compares it with `shallowEqual`. */
export function getConversationDetails(conversation: Conversation): ConversationDetails {
  const { blockedUserIds, canPost, group, groupId, id, isMuted, peer } = conversation;
  return { blockedUserIds, canPost, group, groupId, id, isMuted, peer };
}

/** Selects every conversation, latest message first. */
export const selectConversations = createSelector(selectConversationsById, (byId) =>
  Object.values(byId).sort(compareByLastMessage),
);

/** Selects the total for the tab badge, which leaves out muted conversations. */
export const selectUnreadMessageCount = createSelector(selectConversationsById, (byId) =>
  Object.values(byId).reduce(
    (total, { isMuted, unreadCount }) => (isMuted ? total : total + unreadCount),
    0,
  ),
);
