import { toCalendarDate } from '../utils/calendarDates';
import { baseApi, type ApiState } from './baseApi';
import type {
  Deal,
  DealCategory,
  DealFilter,
  DealInterestPage,
  DealPage,
  DealRequest,
} from './generated/schema';
import { CURSOR_PAGINATION, findListedItem, type Cursor } from './pagination';

export interface DealFilters {
  query?: string;
  category?: DealCategory;
  filter?: DealFilter;
  groupId?: string;
}

// A change of a connection or of a group changes which deals the member can see.
const VISIBILITY_TAGS = ['Deal', 'Connection', 'Group'] as const;

export const dealsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listDeals: build.infiniteQuery<DealPage, DealFilters, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/deals',
        params: { ...queryArg, today: toCalendarDate(new Date()), cursor: pageParam },
      }),
      providesTags: VISIBILITY_TAGS,
    }),
    getDeal: build.query<Deal, string>({
      query: (dealId) => ({ url: `/deals/${dealId}` }),
      providesTags: VISIBILITY_TAGS,
    }),
    listDealInterests: build.infiniteQuery<DealInterestPage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: dealId, pageParam }) => ({
        url: `/deals/${dealId}/interests`,
        params: { cursor: pageParam },
      }),
      providesTags: VISIBILITY_TAGS,
    }),
    createDeal: build.mutation<Deal, DealRequest>({
      query: (data) => ({ url: '/deals', method: 'POST', data }),
      invalidatesTags: ['Deal'],
    }),
    updateDeal: build.mutation<Deal, { dealId: string; request: DealRequest }>({
      query: ({ dealId, request }) => ({ url: `/deals/${dealId}`, method: 'PUT', data: request }),
      invalidatesTags: ['Deal'],
    }),
    closeDeal: build.mutation<Deal, string>({
      query: (dealId) => ({ url: `/deals/${dealId}/close`, method: 'POST' }),
      invalidatesTags: ['Deal'],
    }),
    deleteDeal: build.mutation<void, string>({
      query: (dealId) => ({ url: `/deals/${dealId}`, method: 'DELETE' }),
      invalidatesTags: ['Deal'],
    }),
    setDealInterest: build.mutation<Deal, { dealId: string; isInterested: boolean }>({
      query: ({ dealId, isInterested }) => ({
        url: `/deals/${dealId}/interest`,
        method: isInterested ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: ['Deal'],
    }),
  }),
});

export const {
  useListDealsInfiniteQuery,
  useGetDealQuery,
  useListDealInterestsInfiniteQuery,
  useCreateDealMutation,
  useUpdateDealMutation,
  useCloseDealMutation,
  useDeleteDealMutation,
  useSetDealInterestMutation,
} = dealsApi;

/** Returns a deal from any cached response, without a request. */
export function selectCachedDeal(state: ApiState, dealId: string): Deal | undefined {
  const { getDeal, listDeals } = dealsApi.endpoints;
  const lists = dealsApi.util
    .selectCachedArgsForQuery(state, 'listDeals')
    .map((filters) => listDeals.select(filters)(state));
  return getDeal.select(dealId)(state).data ?? findListedItem(lists, dealId);
}
