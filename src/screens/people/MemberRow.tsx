import { memo } from 'react';

import { IconButton } from '../../components/common/IconButton';
import { RowButton } from '../../components/lists/RowButton';
import { UserRow } from '../../components/lists/UserRow';
import { useConnectionActions } from '../../hooks/useConnectionActions';
import { useOpenDirectChat } from '../../hooks/useOpenDirectChat';
import type { Member } from '../../services/generated/schema';
import { formatCount } from '../../utils/formatting';

/** Returns the mutual connection count, or else the first interest. */
export function getMemberDetail({ mutualConnectionCount, interests }: Member): string | undefined {
  return mutualConnectionCount > 0
    ? formatCount(mutualConnectionCount, 'mutual connection')
    : interests[0];
}

/** A member with the one action that their connection state calls for. */
export const MemberRow = memo(function MemberRow({ member }: { member: Member }) {
  return (
    <UserRow
      user={member.user}
      detail={getMemberDetail(member)}
      isStacked={member.connectionState !== 'connected'}
      action={<MemberAction key={member.user.id} member={member} />}
    />
  );
});

function MemberAction({ member: { user, connectionState, connectionId } }: { member: Member }) {
  const { sendRequest, acceptRequest, withdrawRequest } = useConnectionActions(user);
  const { openDirectChat, isOpening } = useOpenDirectChat();
  const name = user.displayName;

  if (connectionState === 'none') {
    return <RowButton label="Connect" subject={name} onPress={sendRequest} />;
  }
  if (!connectionId) {
    return null;
  }
  if (connectionState === 'incoming') {
    return (
      <RowButton
        label="Accept"
        subject={name}
        variant="primary"
        onPress={() => acceptRequest(connectionId)}
      />
    );
  }
  if (connectionState === 'outgoing') {
    return (
      <RowButton
        label="Withdraw"
        subject={name}
        variant="plain"
        onPress={() => withdrawRequest(connectionId)}
      />
    );
  }
  return (
    <IconButton
      icon="chatbubble-outline"
      label={`Message ${name}`}
      variant="tinted"
      disabled={isOpening}
      onPress={() => openDirectChat(user.id)}
    />
  );
}
