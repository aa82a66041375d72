import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TypingEvent } from '../../services/generated/schema';
import { messageReceived } from './chatEvents';

type TypingKey = Pick<TypingEvent, 'conversationId'> & { userId?: string };

export function isSameTypist(first: TypingKey, second: TypingKey): boolean {
  return first.conversationId === second.conversationId && first.userId === second.userId;
}

function removeTypist(typists: TypingEvent[], key: TypingKey) {
  const index = typists.findIndex((typist) => isSameTypist(typist, key));
  if (index >= 0) typists.splice(index, 1);
}

const initialState: TypingEvent[] = [];

/** Holds the other members who are typing, in the order in which they started. */
export const typingSlice = createSlice({
  name: 'typing',
  initialState,
  reducers: {
    typingReceived(typists, { payload }: PayloadAction<TypingEvent>) {
      if (!typists.some((typist) => isSameTypist(typist, payload))) typists.push(payload);
    },
    typingExpired(typists, { payload }: PayloadAction<TypingEvent>) {
      removeTypist(typists, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(messageReceived, (typists, { payload: { message } }) => {
      removeTypist(typists, { conversationId: message.conversationId, userId: message.senderId });
    });
  },
  selectors: {
    selectTypists: (typists) => typists,
  },
});

export const { typingExpired, typingReceived } = typingSlice.actions;
export const { selectTypists } = typingSlice.selectors;
