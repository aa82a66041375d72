import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RootState } from '../types';
import { selectConversations } from './conversationsSlice';
import { selectOutboxEntries } from './outboxSlice';

/** Selects the rows of the chats list. A direct chat is one once either member has written. */
export const selectListedConversations = createSelector(
  [selectConversations, selectOutboxEntries, (state: RootState) => state.drafts.byConversationId],
  (conversations, outboxEntries, drafts) =>
    conversations.filter(
      ({ id, kind, lastMessage }) =>
        kind === 'group' ||
        lastMessage !== undefined ||
        id in drafts ||
        outboxEntries.some(({ conversationId }) => conversationId === id),
    ),
  // A draft changes with each keystroke, which must not render the list again.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
