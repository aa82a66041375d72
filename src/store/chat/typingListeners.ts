import type { ChatSocket } from '../../services/chatSocket';
import type { StartAppListening } from '../types';
import { draftChanged } from './draftsSlice';
import { messageQueued } from './outboxSlice';
import { isSameTypist, typingExpired, typingReceived } from './typingSlice';

export const TYPING_REPORT_INTERVAL_MS = 3000;
export const TYPING_TIMEOUT_MS = 5000;

export function addTypingListeners(startListening: StartAppListening, socket: ChatSocket) {
  let throttledConversationId: string | undefined;

  startListening({
    actionCreator: draftChanged,
    effect: async ({ payload: { conversationId, text } }, { cancelActiveListeners, condition }) => {
      if (!text || conversationId === throttledConversationId) return;
      cancelActiveListeners();
      throttledConversationId = conversationId;
      socket.send({ type: 'typing', data: { conversationId } });
      // A message ends the indicator on other devices, so the next keystroke reports at once.
      await condition(messageQueued.match, TYPING_REPORT_INTERVAL_MS);
      throttledConversationId = undefined;
    },
  });

  startListening({
    actionCreator: typingReceived,
    effect: async ({ payload: typist }, { condition, dispatch }) => {
      const isRenewed = await condition(
        (action) => typingReceived.match(action) && isSameTypist(action.payload, typist),
        TYPING_TIMEOUT_MS,
      );
      if (!isRenewed) dispatch(typingExpired(typist));
    },
  });
}
