import { baseApi, type ApiState } from './baseApi';
import type {
  CreateDocumentRequest,
  DocumentPage,
  DocumentType,
  K1Checklist,
  TaxYearList,
  UpdateDocumentRequest,
  VaultDocument,
} from './generated/schema';
import { CURSOR_PAGINATION, findListedItem, type Cursor } from './pagination';

export interface DocumentFilter {
  query?: string;
  docType?: DocumentType;
  taxYear?: number;
  issuerId?: string;
  limit?: number;
}

/** A K-1 can change its issuer's tax years, and each document embeds its issuer. */
export const getVaultWriteTags = (_: unknown, error: unknown) =>
  error ? [] : (['Document', 'Issuer'] as const);

const documentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listDocuments: build.infiniteQuery<DocumentPage, DocumentFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/documents',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Document'],
    }),
    getDocument: build.query<VaultDocument, string>({
      query: (id) => ({ url: `/documents/${id}` }),
      providesTags: ['Document'],
    }),
    createDocument: build.mutation<VaultDocument, CreateDocumentRequest>({
      query: (data) => ({ url: '/documents', method: 'POST', data }),
      invalidatesTags: getVaultWriteTags,
    }),
    updateDocument: build.mutation<VaultDocument, { id: string; changes: UpdateDocumentRequest }>({
      query: ({ id, changes }) => ({ url: `/documents/${id}`, method: 'PATCH', data: changes }),
      invalidatesTags: getVaultWriteTags,
    }),
    deleteDocument: build.mutation<void, string>({
      query: (id) => ({ url: `/documents/${id}`, method: 'DELETE' }),
      invalidatesTags: getVaultWriteTags,
    }),
    listTaxYears: build.query<TaxYearList, void>({
      query: () => ({ url: '/tax-years' }),
      providesTags: ['Document'],
    }),
    getK1Checklist: build.query<K1Checklist, number>({
      query: (taxYear) => ({ url: `/tax-years/${taxYear}/k1-checklist` }),
      providesTags: ['Document', 'Issuer'],
    }),
  }),
});

export const {
  useCreateDocumentMutation,
  useDeleteDocumentMutation,
  useGetDocumentQuery,
  useGetK1ChecklistQuery,
  useListDocumentsInfiniteQuery,
  useListTaxYearsQuery,
  useUpdateDocumentMutation,
} = documentsApi;

/** Returns a document from any cached list, without a request. */
export function selectListedDocument(state: ApiState, documentId: string) {
  const lists = documentsApi.util
    .selectCachedArgsForQuery(state, 'listDocuments')
    .map((filter) => documentsApi.endpoints.listDocuments.select(filter)(state));
  return findListedItem(lists, documentId);
}
