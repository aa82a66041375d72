import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';

import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { IconButton } from '../../components/common/IconButton';
import { NoticeLine } from '../../components/common/NoticeLine';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen } from '../../components/layout/Screen';
import { SummarySkeleton } from '../../components/layout/SummarySkeleton';
import { TabHeader } from '../../components/layout/TabHeader';
import { PagedList } from '../../components/lists/PagedList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingPolling } from '../../hooks/usePendingPolling';
import { getPageItems } from '../../services/pagination';
import {
  useGetValuationTotalsQuery,
  useListValuationsInfiniteQuery,
} from '../../services/valuationsApi';
import { TotalsCard } from './TotalsCard';
import { useValuationActions } from './useValuationActions';
import { ValuationRow } from './ValuationRow';
import { ESTIMATE_NOTICE } from './valuationText';

export function ValuationsScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { retryValuation, showValuationMenu } = useValuationActions();
  const handleRetry = useLatestCallback(retryValuation);
  const handleLongPress = useLatestCallback(showValuationMenu);
  const query = useListValuationsInfiniteQuery();
  const {
    data: totalsData,
    isLoading: isLoadingTotals,
    refetch: refetchTotals,
  } = useGetValuationTotalsQuery();
  const valuations = getPageItems(query.data);
  const [mainTotal, ...otherTotals] = totalsData?.totals ?? [];
  const hasPendingValuation = valuations.some(({ status }) => status === 'pending');

  usePendingPolling(hasPendingValuation, query.refetch);
  usePendingPolling(hasPendingValuation, refetchTotals);

  const createAction = {
    disabled: !isOnline,
    onPress: () => navigation.navigate('ValuationCreate'),
  };

  return (
    <Screen
      lastUpdatedAt={query.fulfilledTimeStamp}
      header={
        <TabHeader
          title="Valuations"
          actions={
            <IconButton icon="add" label="New valuation" variant="header" {...createAction} />
          }
        />
      }
    >
      <PagedList
        query={query}
        items={valuations}
        keyExtractor={({ id }) => id}
        renderItem={(valuation) => (
          <ValuationRow valuation={valuation} onRetry={handleRetry} onLongPress={handleLongPress} />
        )}
        onRefresh={() => Promise.all([query.refetch(), refetchTotals()])}
        summary={
          isLoadingTotals ? (
            <SummarySkeleton contentHeight={60} />
          ) : (
            mainTotal && <TotalsCard mainTotal={mainTotal} otherTotals={otherTotals} />
          )
        }
        footer={
          <>
            {valuations.length > 0 && <NoticeLine text={ESTIMATE_NOTICE} />}
            <OfflineNotice text="New valuations need an internet connection." />
          </>
        }
        empty={
          <EmptyPlaceholder
            icon="pricetags"
            badge={{ icon: 'camera', tone: 'highlight' }}
            title="No valuations yet"
            message="Add a photo or a description of something you own, and get an estimate of its worth."
            action={{ label: 'Value your first asset', icon: 'add', ...createAction }}
          />
        }
      />
    </Screen>
  );
}
