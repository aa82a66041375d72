import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectIsAppLocked } from '../../store/appLockSlice';
import { conversationRead, selectConversation } from '../../store/chat/conversationsSlice';
import { selectHistory } from '../../store/chat/historiesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';

/** Selects the newest message before any gap, if the read marker is behind it. */
function selectUnreadSequenceNumber(state: RootState, conversationId: string): number | undefined {
  const history = selectHistory(state, conversationId);
  const readSequenceNumber = selectConversation(state, conversationId)?.readSequenceNumber ?? 0;
  const sequenceNumber =
    history?.messages.findLast((message) => message.sequenceNumber <= history.syncedRevision)
      ?.sequenceNumber ?? 0;
  return sequenceNumber > readSequenceNumber ? sequenceNumber : undefined;
}

/**
 * Moves the read marker while it is mounted and the member can see the screen. It is a component,
 * so that the marker and the focus do not render the list.
 */
export function ReadMarkerTracker({ conversationId }: { conversationId: string }) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppLocked = useAppSelector(selectIsAppLocked);
  const isVisible = isFocused && !isAppLocked;
  const sequenceNumber = useAppSelector((state) =>
    selectUnreadSequenceNumber(state, conversationId),
  );

  useEffect(() => {
    if (isVisible && sequenceNumber) dispatch(conversationRead({ conversationId, sequenceNumber }));
  }, [conversationId, dispatch, isVisible, sequenceNumber]);

  return null;
}
