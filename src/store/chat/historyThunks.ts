import type { ApiError } from '../../services/apiError';
import {
  getMessageChanges,
  getMessagePage,
  sendMessageRequest,
  type MessageReference,
} from '../../services/chatRequests';
import { selectCurrentUserId } from '../sessionSlice';
import type { AppThunk } from '../types';
import {
  changesReceived,
  messageReceived,
  newestPageReceived,
  olderPageReceived,
} from './chatEvents';
import { selectConversation } from './conversationsSlice';
import { selectHistory } from './historiesSlice';

/** A thunk that resolves with its error, or with undefined on success. */
export type ChatThunk = AppThunk<Promise<ApiError | undefined>>;

/** Replaces the conversation's history with its newest page. */
export function loadNewestPage(conversationId: string): ChatThunk {
  return async (dispatch, getState, { apiClient }) => {
    const { data: page, error } = await getMessagePage(apiClient, conversationId);
    if (error) return error;
    const currentUserId = selectCurrentUserId(getState());
    dispatch(newestPageReceived({ ...page, conversationId, currentUserId }));
    // A message may have been announced while the page was in flight.
    return dispatch(catchUpHistory(conversationId));
  };
}

export function loadOlderPage(conversationId: string): ChatThunk {
  return async (dispatch, getState, { apiClient }) => {
    const beforeSequenceNumber = selectHistory(getState(), conversationId)?.startSequenceNumber;
    if (!beforeSequenceNumber) return undefined;

    const result = await getMessagePage(apiClient, conversationId, beforeSequenceNumber);
    if (result.error) return result.error;
    const currentUserId = selectCurrentUserId(getState());
    dispatch(
      olderPageReceived({ ...result.data, conversationId, beforeSequenceNumber, currentUserId }),
    );
    return undefined;
  };
}

/** Fetches what a held history has missed, if it is behind its conversation's revision. */
export function catchUpHistory(conversationId: string): ChatThunk {
  return async (dispatch, getState, { apiClient }) => {
    const history = selectHistory(getState(), conversationId);
    const conversation = selectConversation(getState(), conversationId);
    if (!history || !conversation || history.syncedRevision >= conversation.revision) {
      return undefined;
    }

    const result = await getMessageChanges(apiClient, conversationId, history.syncedRevision);
    if (result.error) return result.error;
    if (result.data.requiresReload) return dispatch(loadNewestPage(conversationId));
    const currentUserId = selectCurrentUserId(getState());
    dispatch(changesReceived({ ...result.data, conversationId, currentUserId }));
    return undefined;
  };
}

function requestMessage(method: 'DELETE' | 'GET', reference: MessageReference): ChatThunk {
  return async (dispatch, getState, { apiClient }) => {
    const { data: message, error } = await sendMessageRequest(apiClient, method, reference);
    if (error) return error;
    dispatch(messageReceived({ message, currentUserId: selectCurrentUserId(getState()) }));
    return undefined;
  };
}

export function deleteMessage(reference: MessageReference): ChatThunk {
  return requestMessage('DELETE', reference);
}

/** Fetches a message again, which renews its signed URLs. */
export function refetchMessage(reference: MessageReference): ChatThunk {
  return requestMessage('GET', reference);
}
