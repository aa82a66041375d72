import { hasErrorCode, type ApiResult } from '../../services/apiError';
import {
  getConversation,
  getConversationPage,
  patchConversation,
  postDirectConversation,
} from '../../services/chatRequests';
import type { Conversation } from '../../services/generated/schema';
import type { AppThunk } from '../types';
import { conversationRemoved, conversationsReceived } from './chatEvents';
import { conversationListLoaded, selectConversationsById } from './conversationsSlice';
import { selectHistory } from './historiesSlice';
import { catchUpHistory, loadNewestPage, type ChatThunk } from './historyThunks';
import { selectOutboxEntries } from './outboxSlice';

/** Fetches one conversation and catches up its history, or removes it if it is gone. */
export function refreshConversation(conversationId: string): ChatThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const { data: conversation, error } = await getConversation(apiClient, conversationId);
    if (hasErrorCode(error, 'not_found')) dispatch(conversationRemoved(conversationId));
    if (error) return error;
    dispatch(conversationsReceived([conversation]));
    return dispatch(catchUpHistory(conversationId));
  };
}

/** Fetches every conversation, catches up the held histories and removes what is gone. */
export function refreshConversationList(): ChatThunk {
  return async (dispatch, getState, { apiClient }) => {
    const unlistedIds = new Set([
      ...Object.keys(selectConversationsById(getState())),
      ...selectOutboxEntries(getState()).map(({ conversationId }) => conversationId),
    ]);
    let cursor: string | undefined;
    do {
      const { data: page, error } = await getConversationPage(apiClient, cursor);
      if (error) return error;
      dispatch(conversationsReceived(page.items));
      for (const { id } of page.items) {
        unlistedIds.delete(id);
        void dispatch(catchUpHistory(id));
      }
      cursor = page.nextCursor;
    } while (cursor);
    dispatch(conversationListLoaded({ fetchedAt: Date.now() }));

    // A conversation is also unlisted when it has no message yet, or when a message moved it to a
    // page that was already read, so each one is confirmed before it is removed.
    await Promise.all([...unlistedIds].map((id) => dispatch(refreshConversation(id))));
    return undefined;
  };
}

/** Fetches everything that the conversation screen shows. */
export function loadConversation(conversationId: string): ChatThunk {
  return async (dispatch, getState) => {
    const hasHistory = selectHistory(getState(), conversationId) !== undefined;
    const [conversationError, pageError] = await Promise.all([
      dispatch(refreshConversation(conversationId)),
      hasHistory ? undefined : dispatch(loadNewestPage(conversationId)),
    ]);
    return conversationError ?? pageError;
  };
}

export function setConversationMuted(conversationId: string, isMuted: boolean): ChatThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const result = await patchConversation(apiClient, conversationId, isMuted);
    if (result.data) dispatch(conversationsReceived([result.data]));
    return result.error;
  };
}

/** Returns the direct conversation with `userId`, from the cache if it is there. */
export function resolveDirectConversation(
  userId: string,
): AppThunk<Promise<ApiResult<Conversation>>> {
  return async (dispatch, getState, { apiClient }) => {
    const conversations = Object.values(selectConversationsById(getState()));
    const heldConversation = conversations.find(({ peer }) => peer?.id === userId);
    if (heldConversation) return { data: heldConversation };

    const result = await postDirectConversation(apiClient, userId);
    if (result.data) dispatch(conversationsReceived([result.data]));
    return result;
  };
}
