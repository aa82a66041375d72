import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { NoResultsPlaceholder } from '../../components/common/NoResultsPlaceholder';
import { Pill } from '../../components/common/Pill';
import { SearchField } from '../../components/common/SearchField';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PagedList } from '../../components/lists/PagedList';
import { RowButton } from '../../components/lists/RowButton';
import { UserRow } from '../../components/lists/UserRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import type { InviteCandidate } from '../../services/generated/schema';
import {
  useCreateGroupInviteMutation,
  useGetGroupQuery,
  useListInviteCandidatesInfiniteQuery,
} from '../../services/groupsApi';
import { getPageItems } from '../../services/pagination';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { NoConnectionsPlaceholder } from '../people/NoConnectionsPlaceholder';
import { GROUP_ERROR_MESSAGES } from './useGroupActions';

export function GroupInviteScreen({ route }: AppScreenProps<'GroupInvite'>) {
  const { groupId } = route.params;
  const { data: group } = useGetGroupQuery(groupId);
  const searchFieldRef = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const candidates = useListInviteCandidatesInfiniteQuery({ groupId, query });

  return (
    <Screen
      header={
        <StackHeader title="Invite people" subtitle={group?.name}>
          <SearchField
            ref={searchFieldRef}
            placeholder="Search all members"
            value={searchText}
            onChangeText={setSearchText}
          />
        </StackHeader>
      }
      lastUpdatedAt={candidates.fulfilledTimeStamp}
    >
      <PagedList
        query={candidates}
        items={getPageItems(candidates.data)}
        keyExtractor={({ user }) => user.id}
        getSectionTitle={() => (query ? 'People' : 'Your connections')}
        renderItem={(candidate) => <CandidateRow groupId={groupId} candidate={candidate} />}
        empty={
          query ? (
            <NoResultsPlaceholder
              message={`Nobody matches “${query}”.`}
              onClear={() => setSearchText('')}
            />
          ) : (
            <NoConnectionsPlaceholder onFindPeople={() => searchFieldRef.current?.focus()} />
          )
        }
      />
    </Screen>
  );
}

function CandidateRow({ groupId, candidate }: { groupId: string; candidate: InviteCandidate }) {
  const { user, membership } = candidate;
  const reportMutation = useMutationFeedback(GROUP_ERROR_MESSAGES);
  const [createGroupInvite] = useCreateGroupInviteMutation();

  function sendInvite() {
    const invite = createGroupInvite({ groupId, inviteeId: user.id });
    return reportMutation(invite, `Invite sent to ${user.displayName}.`);
  }

  if (membership === 'invited') {
    return <UserRow user={user} trailing={<Pill label="Invited" tone="success" />} />;
  }
  if (membership === 'member') {
    return <UserRow user={user} trailing={<Pill label="Member" tone="neutral" />} />;
  }
  return (
    <UserRow
      user={user}
      action={
        <RowButton key={user.id} label="Invite" subject={user.displayName} onPress={sendInvite} />
      }
    />
  );
}
