import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import type { LocalFile } from '../../platform/uploadPart';
import type { Message, MessageQuote } from '../../services/generated/schema';
import {
  changesReceived,
  conversationRemoved,
  messageReceived,
  newestPageReceived,
  olderPageReceived,
} from './chatEvents';

export interface MessageContent {
  text: string;
  image?: LocalFile;
  replyTo?: MessageQuote;
}

export interface OutboxEntry extends MessageContent {
  clientId: string;
  conversationId: string;
  /** The start of the current attempt on the device's clock. It never decides the order. */
  queuedAt: number;
  status: 'sending' | 'failed';
  /** The key of `image`, once it is uploaded. */
  imageKey?: string;
  /** The server's error code, if it refused the message or its image. */
  failureCode?: string;
}

interface OutboxState {
  /** In sending order. */
  entries: OutboxEntry[];
}

const initialState: OutboxState = { entries: [] };

function findEntry(state: OutboxState, clientId: string): OutboxEntry | undefined {
  return state.entries.find((entry) => entry.clientId === clientId);
}

function removeEntry(state: OutboxState, clientId: string) {
  const index = state.entries.findIndex((entry) => entry.clientId === clientId);
  if (index >= 0) state.entries.splice(index, 1);
}

/** A clientId is unique only for one sender, so another member's message settles no entry. */
function removeSentEntries(state: OutboxState, messages: Message[], currentUserId: string) {
  for (const { senderId, clientId } of messages) {
    if (senderId === currentUserId) removeEntry(state, clientId);
  }
}

/** Holds the member's messages until the server returns its copy. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued: {
      prepare: (conversationId: string, content: MessageContent) => ({
        payload: { ...content, conversationId, clientId: randomUUID(), queuedAt: Date.now() },
      }),
      reducer(state, { payload }: PayloadAction<Omit<OutboxEntry, 'status'>>) {
        state.entries.push({ ...payload, status: 'sending' });
      },
    },
    messageRetried: {
      prepare: (clientId: string) => ({ payload: { clientId, queuedAt: Date.now() } }),
      reducer(state, { payload }: PayloadAction<Pick<OutboxEntry, 'clientId' | 'queuedAt'>>) {
        const entry = findEntry(state, payload.clientId);
        if (entry?.status !== 'failed') return;
        removeEntry(state, entry.clientId);
        state.entries.push({ ...entry, ...payload, status: 'sending', failureCode: undefined });
      },
    },
    messageFailed(state, { payload }: PayloadAction<{ clientId: string; code?: string }>) {
      const entry = findEntry(state, payload.clientId);
      if (!entry) return;
      entry.status = 'failed';
      entry.failureCode = payload.code;
      // The server deletes an upload that stays unattached, so the next attempt uploads again.
      if (payload.code === 'file_unavailable') entry.imageKey = undefined;
    },
    messageDiscarded(state, { payload: clientId }: PayloadAction<string>) {
      removeEntry(state, clientId);
    },
    imageUploaded(state, { payload }: PayloadAction<{ clientId: string; imageKey: string }>) {
      const entry = findEntry(state, payload.clientId);
      if (entry) entry.imageKey = payload.imageKey;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(messageReceived, (state, { payload }) => {
        removeSentEntries(state, [payload.message], payload.currentUserId);
      })
      .addCase(conversationRemoved, (state, { payload: conversationId }) => {
        state.entries = state.entries.filter((entry) => entry.conversationId !== conversationId);
      })
      .addMatcher(
        isAnyOf(changesReceived, newestPageReceived, olderPageReceived),
        (state, { payload }) => removeSentEntries(state, payload.items, payload.currentUserId),
      );
  },
  selectors: {
    selectOutboxEntries: (state) => state.entries,
    selectOutboxEntry: findEntry,
    selectUnsentMessageCount: (state) => state.entries.length,
  },
});

export const { imageUploaded, messageDiscarded, messageFailed, messageQueued, messageRetried } =
  outboxSlice.actions;
export const { selectOutboxEntries, selectOutboxEntry, selectUnsentMessageCount } =
  outboxSlice.selectors;

export const selectConversationOutbox = createSelector(
  [selectOutboxEntries, (_state, conversationId: string) => conversationId],
  (entries, conversationId) => entries.filter((entry) => entry.conversationId === conversationId),
);
