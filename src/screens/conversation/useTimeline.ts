import { useMemo, useState } from 'react';

import { useCurrentUser } from '../../hooks/useSession';
import {
  isSenderBlocked,
  selectConversation,
  type ConversationDetails,
} from '../../store/chat/conversationsSlice';
import { getLoadedMessages, type MessageHistory } from '../../store/chat/historiesSlice';
import { selectConversationOutbox } from '../../store/chat/outboxSlice';
import { useAppSelector } from '../../store/hooks';
import { buildTimeline } from './timeline';

/**
 * Returns the timeline, and the sequence number at which the unread messages start. The
 * divider marks only what was unread at the opening, and stays while the screen is open.
 */
export function useTimeline(
  conversation: ConversationDetails,
  history: MessageHistory | undefined,
  isOpeningFetchSettled: boolean,
) {
  const { id: currentUserId } = useCurrentUser();
  const outboxEntries = useAppSelector((state) => selectConversationOutbox(state, conversation.id));
  const {
    readSequenceNumber = 0,
    peerReadSequenceNumber = 0,
    revision = 0,
  } = useAppSelector((state) => selectConversation(state, conversation.id)) ?? {};

  const [openingReadMarker] = useState(readSequenceNumber);
  const [openingRevision, setOpeningRevision] = useState(Infinity);
  if (isOpeningFetchSettled && openingRevision === Infinity) {
    setOpeningRevision(revision);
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

  const timeline = useMemo(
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
  return { timeline, unreadStart };
}
