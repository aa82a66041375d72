import { useCallback, useRef } from 'react';

import { loadOlderPage } from '../../store/chat/historyThunks';
import { useChatRequest } from '../chats/useChatRequest';

/** Pages back through a conversation's history, with one request for each page. */
export function useOlderMessages(conversationId: string, startSequenceNumber: number) {
  const { error, sendRequest } = useChatRequest();
  // A page is rendered before its request settles, and that render may ask for the next page.
  const pendingStartRef = useRef<number>(undefined);

  const loadOlderMessages = useCallback(async () => {
    if (startSequenceNumber === 0 || pendingStartRef.current === startSequenceNumber) return;
    pendingStartRef.current = startSequenceNumber;
    await sendRequest(loadOlderPage(conversationId));
    if (pendingStartRef.current === startSequenceNumber) pendingStartRef.current = undefined;
  }, [conversationId, sendRequest, startSequenceNumber]);

  return { hasFailed: error !== undefined, loadOlderMessages };
}
