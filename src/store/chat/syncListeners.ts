import type { ChatSocket } from '../../services/chatSocket';
import type { StartAppListening } from '../types';
import {
  conversationsReceived,
  messageReceived,
  readMarkerReceived,
  socketReady,
} from './chatEvents';
import { conversationRead, selectConversation } from './conversationsSlice';
import { refreshConversation, refreshConversationList } from './conversationThunks';
import { catchUpHistory } from './historyThunks';
import { selectIsSocketReady } from './socketSlice';

const LIST_RETRY_DELAY_MS = 5000;

/** Fetches whatever the socket's events leave unknown, and reports the member's read markers. */
export function addSyncListeners(startListening: StartAppListening, socket: ChatSocket) {
  startListening({
    actionCreator: socketReady,
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      // Nothing else repairs what was missed, so retry for as long as this connection lasts.
      while (selectIsSocketReady(getState()) && (await dispatch(refreshConversationList()))) {
        await delay(LIST_RETRY_DELAY_MS);
      }
    },
  });

  startListening({
    actionCreator: messageReceived,
    effect: async ({ payload: { message } }, { dispatch, getState }) => {
      const conversation = selectConversation(getState(), message.conversationId);
      const isBehind = !conversation || conversation.revision < message.revision;
      await dispatch((isBehind ? refreshConversation : catchUpHistory)(message.conversationId));
    },
  });

  // When another device has read only some of the messages, the server counts the rest.
  startListening({
    actionCreator: readMarkerReceived,
    effect: async ({ payload }, { dispatch, getState }) => {
      const conversation = selectConversation(getState(), payload.conversationId);
      if (payload.userId === payload.currentUserId && conversation?.unreadCount) {
        await dispatch(refreshConversation(conversation.id));
      }
    },
  });

  startListening({
    actionCreator: conversationRead,
    effect: ({ payload }) => void socket.send({ type: 'read', data: payload }),
  });

  // A marker that moved while the socket was closed is ahead of the server's.
  startListening({
    actionCreator: conversationsReceived,
    effect: ({ payload: conversations }, { getState }) => {
      for (const { id: conversationId, readSequenceNumber } of conversations) {
        const sequenceNumber = selectConversation(getState(), conversationId)?.readSequenceNumber;
        if (sequenceNumber && sequenceNumber > readSequenceNumber) {
          socket.send({ type: 'read', data: { conversationId, sequenceNumber } });
        }
      }
    },
  });
}
