import { isRecordUnavailable } from '../../services/apiError';
import { findListedItem } from '../../services/pagination';
import { useGetValuationQuery, valuationsApi } from '../../services/valuationsApi';

/** The list holds whole valuations, so a listed one is available at once, and offline too. */
export function useValuation(valuationId: string) {
  const query = useGetValuationQuery(valuationId);
  const listQuery = valuationsApi.endpoints.listValuations.useInfiniteQueryState();
  const valuation = query.currentData ?? findListedItem([listQuery], valuationId);

  return {
    query,
    valuation: isRecordUnavailable(query.error) ? undefined : valuation,
    lastUpdatedAt: query.fulfilledTimeStamp ?? listQuery.fulfilledTimeStamp,
  };
}
