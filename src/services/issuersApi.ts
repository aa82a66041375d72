import { baseApi } from './baseApi';
import { getVaultWriteTags } from './documentsApi';
import type {
  CreateIssuerRequest,
  Issuer,
  IssuerList,
  UpdateIssuerRequest,
} from './generated/schema';

const issuersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listIssuers: build.query<IssuerList, void>({
      query: () => ({ url: '/issuers' }),
      providesTags: ['Issuer'],
    }),
    createIssuer: build.mutation<Issuer, CreateIssuerRequest>({
      query: (data) => ({ url: '/issuers', method: 'POST', data }),
      invalidatesTags: getVaultWriteTags,
    }),
    updateIssuer: build.mutation<Issuer, { id: string; changes: UpdateIssuerRequest }>({
      query: ({ id, changes }) => ({ url: `/issuers/${id}`, method: 'PATCH', data: changes }),
      invalidatesTags: getVaultWriteTags,
    }),
    deleteIssuer: build.mutation<void, string>({
      query: (id) => ({ url: `/issuers/${id}`, method: 'DELETE' }),
      invalidatesTags: getVaultWriteTags,
    }),
  }),
});

export const {
  useCreateIssuerMutation,
  useDeleteIssuerMutation,
  useListIssuersQuery,
  useUpdateIssuerMutation,
} = issuersApi;
