import { useNavigation } from '@react-navigation/native';

import { SectionHeading } from '../../components/common/SectionHeading';
import { PagedList } from '../../components/lists/PagedList';
import { RowGroup } from '../../components/lists/RowGroup';
import type { Member } from '../../services/generated/schema';
import { getPageItems } from '../../services/pagination';
import {
  useListConnectionRequestsInfiniteQuery,
  useListConnectionsInfiniteQuery,
  useListSuggestedMembersQuery,
} from '../../services/peopleApi';
import { ConnectionRequestCard } from './InvitationCard';
import { MemberRow } from './MemberRow';
import { NoConnectionsPlaceholder } from './NoConnectionsPlaceholder';
import { PeopleSearchResults } from './PeopleSearchResults';
import type { SegmentProps } from './segmentProps';

/** How many rows a section shows above the connections. */
const PREVIEW_COUNT = 2;

export function ConnectionsSegment(props: SegmentProps) {
  return props.query ? <PeopleSearchResults {...props} /> : <ConnectionList {...props} />;
}

function ConnectionList({ onFocusSearch }: SegmentProps) {
  const navigation = useNavigation();
  const connections = useListConnectionsInfiniteQuery({});
  const incoming = useListConnectionRequestsInfiniteQuery('incoming');
  const outgoing = useListConnectionRequestsInfiniteQuery('outgoing');
  const suggestions = useListSuggestedMembersQuery();

  const incomingRequests = getPageItems(incoming.data).slice(0, PREVIEW_COUNT);
  const requestedMembers = getPageItems(outgoing.data).map(({ peer }) => peer);
  const suggestedMembers = suggestions.data?.items ?? [];
  // Under a list of several pages, nobody would scroll to the suggestions.
  const isLongList = connections.data?.pages[0]?.nextCursor !== undefined;

  function createSeeAllAction(segment: 'received' | 'sent') {
    return { label: 'See all', onPress: () => navigation.navigate('Invitations', { segment }) };
  }

  return (
    <PagedList
      query={connections}
      items={getPageItems(connections.data)}
      keyExtractor={({ id }) => id}
      renderItem={({ peer }) => <MemberRow member={peer} />}
      getSectionTitle={() => 'Your connections'}
      onRefresh={() =>
        Promise.all([connections, incoming, outgoing, suggestions].map(({ refetch }) => refetch()))
      }
      empty={<NoConnectionsPlaceholder onFindPeople={onFocusSearch} />}
      header={
        (incomingRequests.length > 0 || requestedMembers.length > 0 || isLongList) && (
          <>
            {incomingRequests.length > 0 && (
              <SectionHeading title="Requests" action={createSeeAllAction('received')} />
            )}
            {incomingRequests.map((request) => (
              <ConnectionRequestCard key={request.id} request={request} />
            ))}
            <MemberSection
              title="Sent requests"
              members={requestedMembers.slice(0, PREVIEW_COUNT)}
              action={createSeeAllAction('sent')}
            />
            {isLongList && (
              <MemberSection
                title="People you may know"
                members={suggestedMembers.slice(0, PREVIEW_COUNT)}
              />
            )}
          </>
        )
      }
      footer={
        !isLongList && <MemberSection title="People you may know" members={suggestedMembers} />
      }
    />
  );
}

interface MemberSectionProps {
  title: string;
  members: Member[];
  action?: { label: string; onPress: () => void };
}

function MemberSection({ title, members, action }: MemberSectionProps) {
  if (members.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={title} action={action} />
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.user.id} member={member} />
        ))}
      </RowGroup>
    </>
  );
}
