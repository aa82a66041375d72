import { baseApi } from './baseApi';
import type {
  NotificationPreferences,
  UpdateNotificationPreferencesRequest,
} from './generated/schema';

const PREFERENCES_URL = '/notification-preferences';

const notificationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNotificationPreferences: build.query<NotificationPreferences, void>({
      query: () => ({ url: PREFERENCES_URL }),
      providesTags: ['NotificationPreferences'],
    }),
    updateNotificationPreferences: build.mutation<
      NotificationPreferences,
      UpdateNotificationPreferencesRequest
    >({
      query: (data) => ({ url: PREFERENCES_URL, method: 'PATCH', data }),
      invalidatesTags: ['NotificationPreferences'],
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          notificationsApi.util.updateQueryData(
            'getNotificationPreferences',
            undefined,
            (preferences) => void Object.assign(preferences, changes),
          ),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export const { useGetNotificationPreferencesQuery, useUpdateNotificationPreferencesMutation } =
  notificationsApi;
