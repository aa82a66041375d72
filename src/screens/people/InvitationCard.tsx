import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '../../components/common/ButtonRow';
import { Card } from '../../components/common/Card';
import { RowButton } from '../../components/lists/RowButton';
import { UserRow } from '../../components/lists/UserRow';
import { spacing } from '../../constants/tokens';
import { useConnectionActions } from '../../hooks/useConnectionActions';
import type { Connection, GroupInvite } from '../../services/generated/schema';
import { GroupRow } from '../groups/GroupRow';
import { useGroupActions } from '../groups/useGroupActions';
import { getMemberDetail } from './MemberRow';

interface InvitationCardProps extends PropsWithChildren {
  subject: string;
  onAccept: () => unknown;
  onDecline: () => unknown;
}

function InvitationCard({ subject, onAccept, onDecline, children }: InvitationCardProps) {
  return (
    <Card style={styles.card}>
      {children}
      <ButtonRow>
        <RowButton label="Accept" subject={subject} variant="primary" onPress={onAccept} />
        <RowButton label="Decline" subject={subject} onPress={onDecline} />
      </ButtonRow>
    </Card>
  );
}

export function ConnectionRequestCard({ request: { id, peer } }: { request: Connection }) {
  const { acceptRequest, declineRequest } = useConnectionActions(peer.user);

  return (
    <InvitationCard
      key={id}
      subject={peer.user.displayName}
      onAccept={() => acceptRequest(id)}
      onDecline={() => declineRequest(id)}
    >
      <UserRow user={peer.user} detail={getMemberDetail(peer)} />
    </InvitationCard>
  );
}

export function GroupInviteCard({ invite: { id, group, inviter } }: { invite: GroupInvite }) {
  const { acceptInvite, declineInvite } = useGroupActions(group);

  return (
    <InvitationCard
      key={id}
      subject={group.name}
      onAccept={() => acceptInvite(id)}
      onDecline={() => declineInvite(id)}
    >
      <GroupRow group={group} subtitle={`Invited by ${inviter.displayName}`} />
    </InvitationCard>
  );
}

const styles = StyleSheet.create({
  // The row brings its own vertical padding.
  card: { gap: 0, paddingTop: spacing.xs },
});
