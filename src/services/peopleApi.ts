import { baseApi, SEARCH_RETENTION_SECONDS } from './baseApi';
import type {
  BlockPage,
  Connection,
  ConnectionPage,
  InvitationCounts,
  MemberPage,
  MemberProfile,
  RequestDirection,
} from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

// A refusal usually means that the screen was stale, so failed mutations refetch too.
const CONNECTION_TAGS = ['Connection', 'Invitation', 'User'] as const;
const BLOCK_TAGS = [...CONNECTION_TAGS, 'Block', 'Group'] as const;

export const peopleApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchMembers: build.infiniteQuery<MemberPage, { query: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/users',
        params: { ...queryArg, cursor: pageParam },
      }),
      keepUnusedDataFor: SEARCH_RETENTION_SECONDS,
      providesTags: ['User'],
    }),
    listSuggestedMembers: build.query<MemberPage, void>({
      query: () => ({ url: '/users/suggestions' }),
      providesTags: ['User'],
    }),
    getMemberProfile: build.query<MemberProfile, string>({
      query: (userId) => ({ url: `/users/${userId}` }),
      providesTags: ['User'],
    }),
    listConnections: build.infiniteQuery<ConnectionPage, { query?: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/connections',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Connection'],
    }),
    listConnectionRequests: build.infiniteQuery<ConnectionPage, RequestDirection, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: direction, pageParam }) => ({
        url: '/connections/requests',
        params: { direction, cursor: pageParam },
      }),
      providesTags: ['Connection'],
    }),
    getInvitationCounts: build.query<InvitationCounts, void>({
      query: () => ({ url: '/invitations/counts' }),
      providesTags: ['Invitation'],
    }),
    listBlocks: build.infiniteQuery<BlockPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
      providesTags: ['Block'],
    }),
    requestConnection: build.mutation<Connection, string>({
      query: (addresseeId) => ({ url: '/connections', method: 'POST', data: { addresseeId } }),
      invalidatesTags: CONNECTION_TAGS,
    }),
    acceptConnection: build.mutation<Connection, string>({
      query: (connectionId) => ({ url: `/connections/${connectionId}/accept`, method: 'POST' }),
      invalidatesTags: CONNECTION_TAGS,
    }),
    declineConnection: build.mutation<Connection, string>({
      query: (connectionId) => ({ url: `/connections/${connectionId}/decline`, method: 'POST' }),
      invalidatesTags: CONNECTION_TAGS,
    }),
    removeConnection: build.mutation<void, string>({
      query: (connectionId) => ({ url: `/connections/${connectionId}`, method: 'DELETE' }),
      invalidatesTags: CONNECTION_TAGS,
    }),
    blockMember: build.mutation<void, string>({
      query: (userId) => ({ url: `/blocks/${userId}`, method: 'PUT' }),
      invalidatesTags: BLOCK_TAGS,
    }),
    unblockMember: build.mutation<void, string>({
      query: (userId) => ({ url: `/blocks/${userId}`, method: 'DELETE' }),
      invalidatesTags: BLOCK_TAGS,
    }),
  }),
});

export const {
  useSearchMembersInfiniteQuery,
  useListSuggestedMembersQuery,
  useGetMemberProfileQuery,
  useListConnectionsInfiniteQuery,
  useListConnectionRequestsInfiniteQuery,
  useGetInvitationCountsQuery,
  useListBlocksInfiniteQuery,
  useRequestConnectionMutation,
  useAcceptConnectionMutation,
  useDeclineConnectionMutation,
  useRemoveConnectionMutation,
  useBlockMemberMutation,
  useUnblockMemberMutation,
} = peopleApi;
