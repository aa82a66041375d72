import { createTransform } from 'redux-persist';

import { CACHE_WRITE_INTERVAL_MS, persistMemberState, resetOnSessionEnd } from '../persistence';
import { limitConversations, limitHistories } from './chatCacheLimits';
import { conversationsSlice } from './conversationsSlice';
import { draftsSlice } from './draftsSlice';
import { historiesSlice } from './historiesSlice';
import { listFetchTimeSlice } from './listFetchTimeSlice';
import { outboxSlice } from './outboxSlice';
import { socketSlice } from './socketSlice';
import { typingSlice } from './typingSlice';

const DRAFT_WRITE_INTERVAL_MS = 250;

/** Each persisted slice has its own storage key, so a lost cache loses no unsent message. */
export function createChatReducers() {
  return {
    conversations: persistMemberState(
      {
        key: 'conversations',
        version: 1,
        transforms: [createTransform(limitConversations, null, { whitelist: ['byId'] })],
        throttle: CACHE_WRITE_INTERVAL_MS,
      },
      conversationsSlice.reducer,
    ),
    drafts: persistMemberState(
      { key: 'drafts', version: 1, throttle: DRAFT_WRITE_INTERVAL_MS },
      draftsSlice.reducer,
    ),
    histories: persistMemberState(
      {
        key: 'histories',
        version: 1,
        transforms: [createTransform(limitHistories, null, { whitelist: ['byConversationId'] })],
        throttle: CACHE_WRITE_INTERVAL_MS,
      },
      historiesSlice.reducer,
    ),
    listFetchTime: persistMemberState(
      { key: 'listFetchTime', version: 1 },
      listFetchTimeSlice.reducer,
    ),
    outbox: persistMemberState({ key: 'outbox', version: 1 }, outboxSlice.reducer),
    socket: socketSlice.reducer,
    typing: resetOnSessionEnd(typingSlice.reducer),
  };
}
