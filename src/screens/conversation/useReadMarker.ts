import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Conversation } from '../../services/generated/schema';
import { selectIsAppLocked } from '../../store/appLockSlice';
import { conversationRead } from '../../store/chat/conversationsSlice';
import type { MessageHistory } from '../../store/chat/historiesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Moves the read marker while the newest messages are on the screen, but never past a gap. */
export function useReadMarker(
  { id: conversationId, readSequenceNumber }: Conversation,
  history: MessageHistory | undefined,
  isAtEnd: boolean,
) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppLocked = useAppSelector(selectIsAppLocked);
  const isVisible = isAtEnd && isFocused && !isAppLocked;
  const sequenceNumber =
    history?.messages.findLast((message) => message.sequenceNumber <= history.syncedRevision)
      ?.sequenceNumber ?? 0;

  useEffect(() => {
    if (isVisible && sequenceNumber > readSequenceNumber) {
      dispatch(conversationRead({ conversationId, sequenceNumber }));
    }
  }, [conversationId, dispatch, isVisible, readSequenceNumber, sequenceNumber]);
}
