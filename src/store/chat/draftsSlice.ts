import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { conversationRemoved, messageReceived } from './chatEvents';
import { messageQueued, type MessageContent } from './outboxSlice';

const initialState: { byConversationId: Partial<Record<string, MessageContent>> } = {
  byConversationId: {},
};

/** Holds what is in each conversation's composer. An empty draft has no entry. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ conversationId: string } & Partial<MessageContent>>,
    ) {
      const { conversationId, ...changes } = payload;
      const draft = { text: '', ...state.byConversationId[conversationId], ...changes };
      if (draft.text || draft.image || draft.replyTo) {
        state.byConversationId[conversationId] = draft;
      } else {
        delete state.byConversationId[conversationId];
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(messageQueued, (state, { payload }) => {
        delete state.byConversationId[payload.conversationId];
      })
      .addCase(conversationRemoved, (state, { payload: conversationId }) => {
        delete state.byConversationId[conversationId];
      })
      .addCase(messageReceived, (state, { payload: { message } }) => {
        const draft = state.byConversationId[message.conversationId];
        if (message.isDeleted && draft?.replyTo?.id === message.id) draft.replyTo = undefined;
      });
  },
  selectors: {
    selectDraft: (state, conversationId: string) => state.byConversationId[conversationId],
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
