import { baseApi, SEARCH_RETENTION_SECONDS, type ApiState } from './baseApi';
import type {
  CreateGroupRequest,
  Group,
  GroupInvite,
  GroupInvitePage,
  GroupMemberPage,
  GroupPage,
  InviteCandidatePage,
  UpdateGroupRequest,
} from './generated/schema';
import { CURSOR_PAGINATION, findListedItem, type Cursor } from './pagination';

// A refusal usually means that the screen was stale, so failed mutations refetch too.
const GROUP_TAGS = ['Group', 'GroupMember', 'Invitation'] as const;

export const groupsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listGroups: build.infiniteQuery<GroupPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/groups', params: { cursor: pageParam } }),
      providesTags: ['Group'],
    }),
    searchPublicGroups: build.infiniteQuery<GroupPage, { query?: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/groups/public',
        params: { ...queryArg, cursor: pageParam },
      }),
      keepUnusedDataFor: SEARCH_RETENTION_SECONDS,
      providesTags: ['Group'],
    }),
    getGroup: build.query<Group, string>({
      query: (groupId) => ({ url: `/groups/${groupId}` }),
      providesTags: ['Group'],
    }),
    listGroupMembers: build.infiniteQuery<GroupMemberPage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: groupId, pageParam }) => ({
        url: `/groups/${groupId}/members`,
        params: { cursor: pageParam },
      }),
      providesTags: ['GroupMember'],
    }),
    listInviteCandidates: build.infiniteQuery<
      InviteCandidatePage,
      { groupId: string; query: string },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { groupId, query }, pageParam }) => ({
        url: `/groups/${groupId}/invite-candidates`,
        params: { query, cursor: pageParam },
      }),
      keepUnusedDataFor: SEARCH_RETENTION_SECONDS,
      providesTags: ['Invitation'],
    }),
    listSentGroupInvites: build.infiniteQuery<GroupInvitePage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: groupId, pageParam }) => ({
        url: `/groups/${groupId}/invites`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Invitation'],
    }),
    listReceivedGroupInvites: build.infiniteQuery<GroupInvitePage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/group-invites', params: { cursor: pageParam } }),
      providesTags: ['Invitation'],
    }),
    createGroup: build.mutation<Group, CreateGroupRequest>({
      query: (data) => ({ url: '/groups', method: 'POST', data }),
      invalidatesTags: GROUP_TAGS,
    }),
    updateGroup: build.mutation<Group, { groupId: string; changes: UpdateGroupRequest }>({
      query: ({ groupId, changes }) => ({
        url: `/groups/${groupId}`,
        method: 'PATCH',
        data: changes,
      }),
      invalidatesTags: GROUP_TAGS,
    }),
    deleteGroup: build.mutation<void, string>({
      query: (groupId) => ({ url: `/groups/${groupId}`, method: 'DELETE' }),
      invalidatesTags: GROUP_TAGS,
    }),
    joinGroup: build.mutation<Group, string>({
      query: (groupId) => ({ url: `/groups/${groupId}/join`, method: 'POST' }),
      invalidatesTags: GROUP_TAGS,
    }),
    leaveGroup: build.mutation<void, string>({
      query: (groupId) => ({ url: `/groups/${groupId}/leave`, method: 'POST' }),
      invalidatesTags: GROUP_TAGS,
    }),
    removeGroupMember: build.mutation<void, { groupId: string; userId: string }>({
      query: ({ groupId, userId }) => ({
        url: `/groups/${groupId}/members/${userId}`,
        method: 'DELETE',
      }),
      invalidatesTags: GROUP_TAGS,
    }),
    createGroupInvite: build.mutation<GroupInvite, { groupId: string; inviteeId: string }>({
      query: ({ groupId, inviteeId }) => ({
        url: `/groups/${groupId}/invites`,
        method: 'POST',
        data: { inviteeId },
      }),
      invalidatesTags: ['Invitation'],
    }),
    revokeGroupInvite: build.mutation<void, string>({
      query: (inviteId) => ({ url: `/group-invites/${inviteId}`, method: 'DELETE' }),
      invalidatesTags: ['Invitation'],
    }),
    acceptGroupInvite: build.mutation<Group, string>({
      query: (inviteId) => ({ url: `/group-invites/${inviteId}/accept`, method: 'POST' }),
      invalidatesTags: GROUP_TAGS,
    }),
    declineGroupInvite: build.mutation<void, string>({
      query: (inviteId) => ({ url: `/group-invites/${inviteId}/decline`, method: 'POST' }),
      invalidatesTags: GROUP_TAGS,
    }),
  }),
});

export const {
  useListGroupsInfiniteQuery,
  useSearchPublicGroupsInfiniteQuery,
  useGetGroupQuery,
  useListGroupMembersInfiniteQuery,
  useListInviteCandidatesInfiniteQuery,
  useListSentGroupInvitesInfiniteQuery,
  useListReceivedGroupInvitesInfiniteQuery,
  useCreateGroupMutation,
  useUpdateGroupMutation,
  useDeleteGroupMutation,
  useJoinGroupMutation,
  useLeaveGroupMutation,
  useRemoveGroupMemberMutation,
  useCreateGroupInviteMutation,
  useRevokeGroupInviteMutation,
  useAcceptGroupInviteMutation,
  useDeclineGroupInviteMutation,
} = groupsApi;

/** Returns a group from any cached list, without a request. */
export function selectListedGroup(state: ApiState, groupId: string) {
  const { listGroups, searchPublicGroups } = groupsApi.endpoints;
  const publicLists = groupsApi.util
    .selectCachedArgsForQuery(state, 'searchPublicGroups')
    .map((search) => searchPublicGroups.select(search)(state));
  return findListedItem([listGroups.select()(state), ...publicLists], groupId);
}
