import { baseApi } from './baseApi';
import type { CurrentUser, UpdateProfileRequest } from './generated/schema';

export const profileApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCurrentUser: build.query<CurrentUser, void>({
      query: () => ({ url: '/users/me' }),
      providesTags: ['CurrentUser'],
    }),
    updateCurrentUser: build.mutation<CurrentUser, UpdateProfileRequest>({
      query: (data) => ({ url: '/users/me', method: 'PATCH', data }),
      invalidatesTags: (user) => (user ? ['CurrentUser', 'Deal', 'GroupMember', 'User'] : []),
    }),
  }),
});

export const { useGetCurrentUserQuery, useUpdateCurrentUserMutation } = profileApi;
