import { Avatar } from '../../components/common/Avatar';
import { Callout } from '../../components/common/Callout';
import { SectionHeading } from '../../components/common/SectionHeading';
import { ListRow } from '../../components/lists/ListRow';
import { ListSkeleton } from '../../components/lists/ListSkeleton';
import { RowGroup } from '../../components/lists/RowGroup';
import type { DeletionPreview } from '../../services/generated/schema';
import { formatCount } from '../../utils/formatting';

interface OwnedGroupsSectionProps {
  query: { data?: DeletionPreview; error?: unknown; refetch: () => unknown };
}

/** The groups that would be deleted with the account. */
export function OwnedGroupsSection({ query }: OwnedGroupsSectionProps) {
  if (!query.data) {
    return query.error ? (
      <Callout
        tone="warning"
        message="We couldn’t check which groups you own."
        action={{ label: 'Retry', onPress: async () => query.refetch() }}
      />
    ) : (
      <ListSkeleton rowCount={1} />
    );
  }
  if (query.data.ownedGroups.length === 0) return null;

  return (
    <>
      <SectionHeading title="Deleted for all members" />
      <RowGroup>
        {query.data.ownedGroups.map(({ id, name, memberCount }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`You own it · ${formatCount(memberCount, 'member')}`}
            leading={<Avatar name={name} icon="people" size={40} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
