import { baseApi } from './baseApi';
import type {
  CreateSupportTicketRequest,
  HelpArticleList,
  LegalLinks,
  SupportTicket,
} from './generated/schema';
import type { ThunkServices } from './thunkServices';

const helpApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listHelpArticles: build.query<HelpArticleList, void>({
      query: () => ({ url: '/help/articles' }),
      // Once loaded, the articles stay readable offline.
      keepUnusedDataFor: Infinity,
    }),
    // A visitor reads these at sign-up, without a session.
    getLegalLinks: build.query<LegalLinks, void>({
      queryFn: (_argument, { extra }) =>
        (extra as ThunkServices).apiClient.sendPublic<LegalLinks>({ url: '/help/legal-links' }),
    }),
    createSupportTicket: build.mutation<SupportTicket, CreateSupportTicketRequest>({
      query: (data) => ({ url: '/support/tickets', method: 'POST', data }),
    }),
  }),
});

export const {
  useListHelpArticlesQuery,
  useLazyGetLegalLinksQuery,
  useCreateSupportTicketMutation,
} = helpApi;
