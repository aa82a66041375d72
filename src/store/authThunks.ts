import * as Device from 'expo-device';

import type {
  AuthSession,
  ConfirmPasswordResetRequest,
  PasswordResetRequest,
  SignInRequest,
  SignUpRequest,
} from '../services/generated/schema';
import { createRequestThunk } from '../services/thunkServices';
import { sessionStarted } from './sessionSlice';

/** These requests are thunks, not RTK Query mutations, so that no token enters the store. */
function createSessionThunk<Request extends object>(url: string, needsProfileSetup = false) {
  return createRequestThunk(url, async (request: Request, { dispatch, extra, rejectWithValue }) => {
    const result = await extra.apiClient.sendPublic<AuthSession>({
      url,
      method: 'POST',
      data: { ...request, deviceName: Device.modelName ?? Device.osName ?? undefined },
    });
    if (result.error) return rejectWithValue(result.error);

    const tokens = { ...result.data, receivedAt: Date.now() };
    await extra.credentialStore.write('session', tokens);
    extra.apiClient.setSession(tokens);
    dispatch(sessionStarted({ user: tokens.user, needsProfileSetup }));
    return undefined;
  });
}

export const signUp = createSessionThunk<SignUpRequest>('/auth/signup', true);
export const signIn = createSessionThunk<SignInRequest>('/auth/login');
export const resumeSignUp = createSessionThunk<SignInRequest>('/auth/login', true);
export const confirmPasswordReset = createSessionThunk<ConfirmPasswordResetRequest>(
  '/auth/password-reset/confirm',
);

export const requestPasswordReset = createRequestThunk(
  '/auth/password-reset',
  async (data: PasswordResetRequest, { extra, rejectWithValue }) => {
    const { error } = await extra.apiClient.sendPublic({
      url: '/auth/password-reset',
      method: 'POST',
      data,
    });
    return error && rejectWithValue(error);
  },
);
