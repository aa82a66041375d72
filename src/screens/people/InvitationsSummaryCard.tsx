import { useNavigation } from '@react-navigation/native';

import { IconCircle } from '../../components/common/IconCircle';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { InvitationCounts } from '../../services/generated/schema';
import { useGetInvitationCountsQuery } from '../../services/peopleApi';
import { formatCount } from '../../utils/formatting';

function formatInvitationCounts({ groupInviteCount, connectionRequestCount }: InvitationCounts) {
  return [
    groupInviteCount > 0 && formatCount(groupInviteCount, 'group invite'),
    connectionRequestCount > 0 && formatCount(connectionRequestCount, 'request'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Leads to Invitations. It renders nothing while no invitation awaits an answer. */
export function InvitationsSummaryCard() {
  const navigation = useNavigation();
  const { data: counts } = useGetInvitationCountsQuery();
  const summary = counts && formatInvitationCounts(counts);

  if (!summary) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title="Invitations"
        subtitle={summary}
        leading={<IconCircle icon="mail-unread" tone="warning" size={48} />}
        hasChevron
        onPress={() => navigation.navigate('Invitations')}
      />
    </RowGroup>
  );
}
