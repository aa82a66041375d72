import { useMemo, useState } from 'react';

import { useCurrentUser } from '../../hooks/useSession';
import type { Conversation } from '../../services/generated/schema';
import { isSenderBlocked } from '../../store/chat/conversationsSlice';
import { getLoadedMessages, type MessageHistory } from '../../store/chat/historiesSlice';
import { selectConversationOutbox } from '../../store/chat/outboxSlice';
import { useAppSelector } from '../../store/hooks';
import { buildTimeline } from './timeline';

/**
 * Returns the list's items, and the sequence number at which the unread messages start. The
 * divider marks only what was unread at the opening, and stays while the screen is open.
 */
export function useTimeline(
  conversation: Conversation,
  history: MessageHistory | undefined,
  isOpeningFetchSettled: boolean,
) {
  const { id: currentUserId } = useCurrentUser();
  const outboxEntries = useAppSelector((state) => selectConversationOutbox(state, conversation.id));

  const [openingReadMarker] = useState(conversation.readSequenceNumber);
  const [openingRevision, setOpeningRevision] = useState(Infinity);
  if (isOpeningFetchSettled && openingRevision === Infinity) {
    setOpeningRevision(conversation.revision);
  }

  const messages = useMemo(() => (history ? getLoadedMessages(history) : []), [history]);
  const firstUnreadMessage = messages.find(
    (message) =>
      message.sequenceNumber > openingReadMarker &&
      message.sequenceNumber <= openingRevision &&
      message.senderId !== currentUserId &&
      !isSenderBlocked(conversation, message),
  );
  const unreadStart = firstUnreadMessage && openingReadMarker + 1;
  const startSequenceNumber = history?.startSequenceNumber ?? 0;
  const isUnreadStartLoaded = startSequenceNumber <= openingReadMarker + 1;
  const firstUnreadId = isUnreadStartLoaded ? firstUnreadMessage?.id : undefined;

  const { peerReadSequenceNumber } = conversation;
  const items = useMemo(
    () =>
      buildTimeline({
        messages,
        outboxEntries,
        hasOlderMessages: startSequenceNumber > 0,
        currentUserId,
        firstUnreadId,
        peerReadSequenceNumber,
      }),
    [
      messages,
      outboxEntries,
      startSequenceNumber,
      currentUserId,
      firstUnreadId,
      peerReadSequenceNumber,
    ],
  );
  return { items, unreadStart };
}
