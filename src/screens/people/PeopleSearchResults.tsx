import { NoResultsPlaceholder } from '../../components/common/NoResultsPlaceholder';
import { PagedList } from '../../components/lists/PagedList';
import { chainLists } from '../../services/chainLists';
import { useSearchPublicGroupsInfiniteQuery } from '../../services/groupsApi';
import { useSearchMembersInfiniteQuery } from '../../services/peopleApi';
import { JoinableGroupRow } from '../groups/GroupRow';
import { MemberRow } from './MemberRow';
import type { SegmentProps } from './segmentProps';

/** The members who match the query, followed by the public groups that do. */
export function PeopleSearchResults({ query, onClearQuery }: SegmentProps) {
  const members = useSearchMembersInfiniteQuery({ query });
  const groups = useSearchPublicGroupsInfiniteQuery({ query });

  return (
    <PagedList
      {...chainLists(members, groups)}
      keyExtractor={(item) => ('user' in item ? item.user.id : item.id)}
      getSectionTitle={(item) => ('user' in item ? 'People' : 'Public groups')}
      renderItem={(item) =>
        'user' in item ? <MemberRow member={item} /> : <JoinableGroupRow group={item} />
      }
      empty={
        <NoResultsPlaceholder
          message={`No people or public groups match “${query}”.`}
          onClear={onClearQuery}
        />
      }
    />
  );
}
