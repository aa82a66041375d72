import { skipToken } from '@reduxjs/toolkit/query';

import { isRecordUnavailable } from '../../services/apiError';
import { useGetDealQuery, useListDealsInfiniteQuery } from '../../services/dealsApi';
import { getPageItems } from '../../services/pagination';

/** Scrolling mounts a card again and again; within this many seconds that fetches nothing. */
const QUERY_OPTIONS = { refetchOnMountOrArgChange: 300 };

/**
 * Returns the deal of a card in a group's chat. All cards share one request for the group's newest
 * deals, and only a deal that is missing from it is fetched by itself.
 */
export function useGroupDeal(groupId: string, dealId: string) {
  const list = useListDealsInfiniteQuery({ groupId }, QUERY_OPTIONS);
  const listedDeal = getPageItems(list.currentData).find(({ id }) => id === dealId);
  const isAwaitingList = !list.currentData && !list.isError;
  const single = useGetDealQuery(listedDeal || isAwaitingList ? skipToken : dealId, QUERY_OPTIONS);
  const isUnavailable = isRecordUnavailable(single.error);

  return {
    deal: listedDeal ?? (isUnavailable ? undefined : single.currentData),
    isUnavailable,
    hasFailed: single.isError,
  };
}
