import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/common/Button';
import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { NoResultsPlaceholder } from '../../components/common/NoResultsPlaceholder';
import { ButtonSkeleton } from '../../components/common/Skeleton';
import { PagedList } from '../../components/lists/PagedList';
import { chainLists } from '../../services/chainLists';
import {
  useListGroupsInfiniteQuery,
  useSearchPublicGroupsInfiniteQuery,
} from '../../services/groupsApi';
import { getPageItems } from '../../services/pagination';
import type { SegmentProps } from '../people/segmentProps';
import { JoinableGroupRow } from './GroupRow';

export function GroupsSegment(props: SegmentProps) {
  return props.query ? <GroupSearchResults {...props} /> : <GroupList />;
}

function GroupList() {
  const navigation = useNavigation();
  const ownGroups = useListGroupsInfiniteQuery();
  const publicGroups = useSearchPublicGroupsInfiniteQuery({});
  const { query, items } = chainLists(ownGroups, publicGroups);
  const createAction = {
    label: 'Create a group',
    icon: 'add',
    onPress: () => navigation.navigate('GroupCreate'),
  } as const;

  function renderHeader() {
    if (!ownGroups.data) {
      return ownGroups.isLoading && <ButtonSkeleton />;
    }
    return getPageItems(ownGroups.data).length > 0 ? (
      <Button {...createAction} variant="secondary" size="compact" />
    ) : (
      <EmptyPlaceholder
        icon="people"
        tone="highlight"
        badge={{ icon: 'chatbubbles', tone: 'accent' }}
        title="No groups yet"
        message="Start a club for the people you invest with, or join a public one."
        action={createAction}
      />
    );
  }

  return (
    <PagedList
      query={query}
      items={items}
      // A group that was just joined is in both lists until both have been refetched.
      keyExtractor={({ id, membership }) => `${membership}:${id}`}
      getSectionTitle={({ conversationId }) =>
        conversationId ? 'Your groups' : 'Discover public groups'
      }
      renderItem={(group) => <JoinableGroupRow group={group} />}
      header={renderHeader()}
      empty={null}
    />
  );
}

function GroupSearchResults({ query, onClearQuery }: SegmentProps) {
  const groups = useSearchPublicGroupsInfiniteQuery({ query });

  return (
    <PagedList
      query={groups}
      items={getPageItems(groups.data)}
      keyExtractor={({ id }) => id}
      getSectionTitle={() => 'Public groups'}
      renderItem={(group) => <JoinableGroupRow group={group} />}
      empty={
        <NoResultsPlaceholder
          message={`No public groups match “${query}”. Private groups are joined by invite.`}
          onClear={onClearQuery}
        />
      }
    />
  );
}
