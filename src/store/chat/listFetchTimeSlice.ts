import { createSlice } from '@reduxjs/toolkit';

import type { RootState } from '../types';
import { conversationListLoaded, selectConversations } from './conversationsSlice';

const initialState: { fetchedAt?: number } = {};

/** Apart from `conversationsSlice`, so that a refetch does not store every conversation again. */
export const listFetchTimeSlice = createSlice({
  name: 'listFetchTime',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(conversationListLoaded, (_state, { payload }) => payload);
  },
});

/** Selects when the chats list was last updated, by a fetch or by a later message. */
export function selectListUpdateTime(state: RootState): number | undefined {
  const { fetchedAt } = state.listFetchTime;
  const [newest] = selectConversations(state);
  return fetchedAt && newest ? Math.max(fetchedAt, Date.parse(newest.lastMessageAt)) : fetchedAt;
}
