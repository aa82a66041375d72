import { memo } from 'react';

import { IconButton } from '../../components/common/IconButton';
import { StackHeader } from '../../components/layout/StackHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ConversationDetails } from '../../store/chat/conversationsSlice';
import { selectIsSocketReady } from '../../store/chat/socketSlice';
import { useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/formatting';
import { getConversationTitle } from '../chats/chatText';
import { useConversationActions } from '../chats/useConversationActions';

const CONNECTING_DELAY_MS = 1000;

function getSubtitle({ group, peer }: ConversationDetails): string | undefined {
  if (!group) return peer && `@${peer.handle}`;
  return `${formatCount(group.memberCount, 'member')} · ${group.isPrivate ? 'Private' : 'Public'}`;
}

interface ConversationHeaderProps {
  conversation: ConversationDetails;
}

export const ConversationHeader = memo(function ConversationHeader({
  conversation,
}: ConversationHeaderProps) {
  const { muteAction, detailsAction } = useConversationActions(conversation);
  const isOnline = useIsOnline();
  const isSocketReady = useAppSelector(selectIsSocketReady);
  const isConnecting = isOnline && !isSocketReady;
  // The delay hides the usual quick reconnect after a return to the foreground.
  const isConnectingSlowly = useDebouncedValue(isConnecting, CONNECTING_DELAY_MS) && isConnecting;

  return (
    <StackHeader
      title={getConversationTitle(conversation)}
      subtitle={isConnectingSlowly ? 'Connecting…' : getSubtitle(conversation)}
      onTitlePress={detailsAction?.onPress}
      actions={[muteAction, detailsAction].map(
        (action) =>
          action && (
            <IconButton
              key={action.label}
              icon={action.icon}
              label={action.label}
              variant="headerPlain"
              onPress={action.onPress}
            />
          ),
      )}
    />
  );
});
