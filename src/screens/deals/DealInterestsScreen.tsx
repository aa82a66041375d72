import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PagedList } from '../../components/lists/PagedList';
import { UserRow } from '../../components/lists/UserRow';
import { useListDealInterestsInfiniteQuery } from '../../services/dealsApi';
import { getPageItems } from '../../services/pagination';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { formatRelativeDay } from '../../utils/dates';
import { useDeal } from './useDeal';

const TITLE = 'Who’s interested';

export function DealInterestsScreen({ navigation, route }: AppScreenProps<'DealInterests'>) {
  const { deal, query } = useDeal(route.params.dealId);
  const interests = useListDealInterestsInfiniteQuery(route.params.dealId);

  if (!deal) return <RecordFallback title={TITLE} noun="deal" query={query} />;

  return (
    <Screen
      header={<StackHeader title={TITLE} subtitle={deal.title} />}
      lastUpdatedAt={interests.fulfilledTimeStamp}
    >
      <PagedList
        query={interests}
        items={getPageItems(interests.data)}
        keyExtractor={({ user }) => user.id}
        renderItem={({ user, createdAt }) => (
          <UserRow user={user} detail={formatRelativeDay(createdAt)} />
        )}
        empty={
          <EmptyPlaceholder
            icon="people"
            tone="highlight"
            title="Nobody yet"
            message="Members who say they’re interested appear here. Only you see their names."
            action={{ label: 'Back to the deal', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
