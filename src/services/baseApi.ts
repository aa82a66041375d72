import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiError } from './apiError';
import type { HttpRequest } from './httpClient';
import type { ThunkServices } from './thunkServices';

const UNUSED_DATA_RETENTION_SECONDS = 24 * 60 * 60;
/** The `keepUnusedDataFor` of a search, which has an entry for each text that was typed. */
export const SEARCH_RETENTION_SECONDS = 60;

export const TAG_TYPES = [
  'Block',
  'Connection',
  'CurrentUser',
  'Deal',
  'Document',
  'Group',
  'GroupMember',
  'Invitation',
  'Issuer',
  'NotificationPreferences',
  'Plan',
  'Session',
  'User',
  'Valuation',
] as const;

const sendApiRequest: BaseQueryFn<HttpRequest, unknown, ApiError> = (request, { extra, signal }) =>
  (extra as ThunkServices).apiClient.send({ ...request, signal });

/**
 * Each resource injects its endpoints from its own file. Cached data is shown at once and
 * refetched whenever a screen mounts, the app returns to the foreground or the network returns.
 */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: UNUSED_DATA_RETENTION_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The part of the root state that a selector of cached responses reads. */
export type ApiState = Record<typeof baseApi.reducerPath, ReturnType<typeof baseApi.reducer>>;
