import { createAsyncThunk } from '@reduxjs/toolkit';

import type { Adapters } from '../platform/adapters';
import type { ApiClient } from './apiClient';
import type { ApiError } from './apiError';
import type { CredentialStore } from './credentialStore';

/** The `extra` argument of every thunk, listener and RTK Query endpoint. */
export interface ThunkServices {
  adapters: Adapters;
  apiClient: ApiClient;
  credentialStore: CredentialStore;
}

/** Creates a thunk whose `unwrap()` rejects with an ApiError, as an RTK Query mutation's does. */
export const createRequestThunk = createAsyncThunk.withTypes<{
  extra: ThunkServices;
  rejectValue: ApiError;
}>();
