import { isRecordUnavailable } from '../../services/apiError';
import { selectCachedDeal, useGetDealQuery } from '../../services/dealsApi';
import { useAppSelector } from '../../store/hooks';

/** Fetches a deal, and returns a list's copy of it meanwhile. `deal` is unset once access ends. */
export function useDeal(dealId: string) {
  const query = useGetDealQuery(dealId);
  const cachedDeal = useAppSelector((state) => selectCachedDeal(state, dealId));

  return { query, deal: isRecordUnavailable(query.error) ? undefined : cachedDeal };
}
