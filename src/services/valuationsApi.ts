import { baseApi } from './baseApi';
import type {
  CreateValuationRequest,
  RerunValuationRequest,
  Valuation,
  ValuationList,
  ValuationTotals,
} from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

const LIST_TAG = { type: 'Valuation', id: 'LIST' } as const;

function getValuationTags(id: string) {
  return [LIST_TAG, { type: 'Valuation', id } as const];
}

export const valuationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listValuations: build.infiniteQuery<ValuationList, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/valuations', params: { cursor: pageParam } }),
      providesTags: [LIST_TAG],
    }),
    getValuationTotals: build.query<ValuationTotals, void>({
      query: () => ({ url: '/valuations/totals' }),
      providesTags: [LIST_TAG],
    }),
    getValuation: build.query<Valuation, string>({
      query: (id) => ({ url: `/valuations/${id}` }),
      providesTags: (_valuation, _error, id) => [{ type: 'Valuation', id }],
    }),
    createValuation: build.mutation<Valuation, CreateValuationRequest>({
      query: (data) => ({ url: '/valuations', method: 'POST', data }),
      invalidatesTags: [LIST_TAG],
    }),
    rerunValuation: build.mutation<Valuation, RerunValuationRequest & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/valuations/${id}/rerun`, method: 'POST', data }),
      invalidatesTags: (_valuation, _error, { id }) => getValuationTags(id),
    }),
    retryValuation: build.mutation<Valuation, string>({
      query: (id) => ({ url: `/valuations/${id}/retry`, method: 'POST' }),
      invalidatesTags: (_valuation, _error, id) => getValuationTags(id),
    }),
    renameValuation: build.mutation<Valuation, { id: string; title: string }>({
      query: ({ id, title }) => ({ url: `/valuations/${id}`, method: 'PATCH', data: { title } }),
      invalidatesTags: (_valuation, _error, { id }) => getValuationTags(id),
    }),
    deleteValuation: build.mutation<void, string>({
      query: (id) => ({ url: `/valuations/${id}`, method: 'DELETE' }),
      invalidatesTags: [LIST_TAG],
    }),
  }),
});

export const {
  useCreateValuationMutation,
  useDeleteValuationMutation,
  useGetValuationQuery,
  useGetValuationTotalsQuery,
  useListValuationsInfiniteQuery,
  useRenameValuationMutation,
  useRerunValuationMutation,
  useRetryValuationMutation,
} = valuationsApi;
