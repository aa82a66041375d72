import { useCallback, useRef } from 'react';

import { loadOlderPage } from '../../store/chat/historyThunks';
import { useChatRequest } from '../chats/useChatRequest';

/** Pages back through a conversation's history, one request at a time. */
export function useOlderMessages(conversationId: string, hasOlderMessages: boolean) {
  const { error, sendRequest } = useChatRequest();
  const isLoadingRef = useRef(false);

  const loadOlderMessages = useCallback(async () => {
    if (!hasOlderMessages || isLoadingRef.current) return;
    isLoadingRef.current = true;
    await sendRequest(loadOlderPage(conversationId));
    isLoadingRef.current = false;
  }, [conversationId, hasOlderMessages, sendRequest]);

  return { hasFailed: error !== undefined, loadOlderMessages };
}
