import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { NoResultsPlaceholder } from '../../components/common/NoResultsPlaceholder';
import { ButtonSkeleton } from '../../components/common/Skeleton';
import { PagedList } from '../../components/lists/PagedList';
import { useListDealsInfiniteQuery, type DealFilters } from '../../services/dealsApi';
import { getPageItems } from '../../services/pagination';
import type { SegmentProps } from '../people/segmentProps';
import { DealCard } from './DealCard';
import { DealFilterChips } from './DealFilterChips';

export function DealsSegment({ query, onClearQuery }: SegmentProps) {
  const navigation = useNavigation();
  const [filters, setFilters] = useState<DealFilters>({});
  const feed = useListDealsInfiniteQuery({ ...filters, query: query || undefined });
  // After a failure, `data` would be the result of the previous filters.
  const data = feed.isError ? feed.currentData : feed.data;
  const deals = getPageItems(data);
  const isFiltered = Boolean(query || filters.category || filters.filter);
  const createAction = {
    label: 'Share a deal',
    icon: 'add',
    onPress: () => navigation.navigate('DealCreate'),
  } as const;

  function clearFilters() {
    setFilters({});
    onClearQuery();
  }

  const header = (
    <>
      <DealFilterChips filters={filters} onChange={setFilters} />
      {feed.isLoading && <ButtonSkeleton />}
      {deals.length > 0 && <Button {...createAction} variant="secondary" size="compact" />}
    </>
  );

  return (
    <PagedList
      layout="cards"
      query={{ ...feed, data }}
      items={deals}
      keyExtractor={({ id }) => id}
      renderItem={(deal) => <DealCard deal={deal} />}
      header={isFiltered || feed.isLoading || deals.length > 0 ? header : undefined}
      empty={
        isFiltered ? (
          <NoResultsPlaceholder message="No deals match these filters." onClear={clearFilters} />
        ) : (
          <EmptyPlaceholder
            icon="briefcase"
            tone="highlight"
            badge={{ icon: 'people', tone: 'accent' }}
            title="No deals yet"
            message="Deals from your connections and your groups show up here."
            action={createAction}
          />
        )
      }
    />
  );
}
