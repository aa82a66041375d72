import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PagedList } from '../../components/lists/PagedList';
import { useOfflineFetchTime } from '../../hooks/useOfflineFetchTime';
import { chainLists } from '../../services/chainLists';
import { useListReceivedGroupInvitesInfiniteQuery } from '../../services/groupsApi';
import { getPageItems } from '../../services/pagination';
import { peopleApi, useListConnectionRequestsInfiniteQuery } from '../../services/peopleApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { ConnectionRequestCard, GroupInviteCard } from './InvitationCard';
import { MemberRow } from './MemberRow';
import { SegmentBar } from './SegmentBar';

const SEGMENTS = [
  { value: 'received', label: 'Received' },
  { value: 'sent', label: 'Sent' },
] as const;

const QUERY_SELECTORS = {
  received: peopleApi.endpoints.listConnectionRequests.select('incoming'),
  sent: peopleApi.endpoints.listConnectionRequests.select('outgoing'),
};

interface InvitationListProps {
  onFindPeople: () => void;
}

export function InvitationsScreen({ navigation, route }: AppScreenProps<'Invitations'>) {
  const segment = route.params?.segment ?? 'received';
  const List = segment === 'received' ? ReceivedList : SentList;
  const lastUpdatedAt = useOfflineFetchTime(QUERY_SELECTORS[segment]);

  return (
    <Screen header={<StackHeader title="Invitations" />} lastUpdatedAt={lastUpdatedAt}>
      <SegmentBar
        label="Show"
        options={SEGMENTS}
        value={segment}
        onChange={(nextSegment) => navigation.setParams({ segment: nextSegment })}
      />
      <List onFindPeople={() => navigation.popTo('Home', { screen: 'People' })} />
    </Screen>
  );
}

function ReceivedList({ onFindPeople }: InvitationListProps) {
  const invites = useListReceivedGroupInvitesInfiniteQuery();
  const requests = useListConnectionRequestsInfiniteQuery('incoming');

  return (
    <PagedList
      {...chainLists(invites, requests)}
      layout="cards"
      keyExtractor={({ id }) => id}
      getSectionTitle={(item) => ('group' in item ? 'Group invites' : 'Connection requests')}
      renderItem={(item) =>
        'group' in item ? (
          <GroupInviteCard invite={item} />
        ) : (
          <ConnectionRequestCard request={item} />
        )
      }
      empty={
        <EmptyPlaceholder
          icon="mail-open"
          badge={{ icon: 'checkmark', tone: 'success' }}
          title="You’re all caught up"
          message="Connection requests and group invites will appear here."
          action={{ label: 'Find people', icon: 'search-outline', onPress: onFindPeople }}
        />
      }
    />
  );
}

function SentList({ onFindPeople }: InvitationListProps) {
  const requests = useListConnectionRequestsInfiniteQuery('outgoing');

  return (
    <PagedList
      query={requests}
      items={getPageItems(requests.data)}
      keyExtractor={({ id }) => id}
      getSectionTitle={() => 'Waiting for an answer'}
      renderItem={({ peer }) => <MemberRow member={peer} />}
      empty={
        <EmptyPlaceholder
          icon="paper-plane"
          title="No requests waiting"
          message="Connection requests that you send stay here until they’re answered."
          action={{ label: 'Find people', icon: 'search-outline', onPress: onFindPeople }}
        />
      }
    />
  );
}
