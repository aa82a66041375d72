import { baseApi } from './baseApi';
import type {
  ChangePasswordRequest,
  DeleteAccountRequest,
  DeletionPreview,
  DeviceSessionPage,
} from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    changePassword: build.mutation<void, ChangePasswordRequest>({
      query: (data) => ({ url: '/users/me/password', method: 'PUT', data }),
      invalidatesTags: ['Session'],
    }),
    listDevices: build.infiniteQuery<DeviceSessionPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/sessions', params: { cursor: pageParam } }),
      providesTags: ['Session'],
    }),
    signOutDevice: build.mutation<void, string>({
      query: (sessionId) => ({ url: `/sessions/${sessionId}`, method: 'DELETE' }),
      invalidatesTags: ['Session'],
    }),
    getDeletionPreview: build.query<DeletionPreview, void>({
      query: () => ({ url: '/users/me/deletion-preview' }),
      providesTags: ['Group'],
    }),
    deleteAccount: build.mutation<void, DeleteAccountRequest>({
      query: (data) => ({ url: '/users/me', method: 'DELETE', data }),
    }),
  }),
});

export const {
  useChangePasswordMutation,
  useListDevicesInfiniteQuery,
  useSignOutDeviceMutation,
  useGetDeletionPreviewQuery,
  useDeleteAccountMutation,
} = accountApi;
