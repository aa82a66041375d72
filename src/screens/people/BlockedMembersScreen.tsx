import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { NoticeLine } from '../../components/common/NoticeLine';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PagedList } from '../../components/lists/PagedList';
import { RowButton } from '../../components/lists/RowButton';
import { UserRow } from '../../components/lists/UserRow';
import { useConnectionActions } from '../../hooks/useConnectionActions';
import type { UserSummary } from '../../services/generated/schema';
import { getPageItems } from '../../services/pagination';
import { useListBlocksInfiniteQuery } from '../../services/peopleApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';

export function BlockedMembersScreen({ navigation }: AppScreenProps<'BlockedMembers'>) {
  const query = useListBlocksInfiniteQuery();
  const blocks = getPageItems(query.data);

  return (
    <Screen
      header={<StackHeader title="Blocked members" />}
      lastUpdatedAt={query.fulfilledTimeStamp}
    >
      <PagedList
        query={query}
        items={blocks}
        keyExtractor={({ user }) => user.id}
        renderItem={({ user }) => <BlockedMemberRow user={user} />}
        footer={
          blocks.length > 0 && (
            <NoticeLine text="Blocked members can’t find you in search, message you or invite you. Unblocking doesn’t restore a connection." />
          )
        }
        empty={
          <EmptyPlaceholder
            icon="shield-checkmark"
            tone="success"
            title="Nobody is blocked"
            message="To block someone, open their profile and choose Block. They won’t be told."
            action={{
              label: 'Go to People',
              onPress: () => navigation.popTo('Home', { screen: 'People' }),
            }}
          />
        }
      />
    </Screen>
  );
}

function BlockedMemberRow({ user }: { user: UserSummary }) {
  const { removeBlock } = useConnectionActions(user);

  return (
    <UserRow
      user={user}
      action={
        <RowButton key={user.id} label="Unblock" subject={user.displayName} onPress={removeBlock} />
      }
    />
  );
}
