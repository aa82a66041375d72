import { baseApi } from '../services/baseApi';
import { appLockRestored } from './appLockSlice';
import {
  selectCurrentUser,
  selectNeedsProfileSetup,
  sessionEnded,
  sessionStarted,
} from './sessionSlice';
import type { AppThunk } from './types';

/** Ends the session on this device only, as when the server has already ended it. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, credentialStore }) => {
    apiClient.clearSession();
    dispatch(sessionEnded());
    dispatch(baseApi.util.resetApiState());
    await credentialStore.remove('session');
    await credentialStore.remove('appLock');
  };
}

/** Tells the server about earlier sign-outs. A token is kept until the server accepts it. */
export function revokePendingSessions(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiClient, credentialStore }) => {
    const readTokens = async () => (await credentialStore.read('pendingRevocations')) ?? [];

    for (const refreshToken of await readTokens()) {
      const { error } = await apiClient.sendPublic({
        url: '/auth/logout',
        method: 'POST',
        data: { refreshToken },
      });
      if (error) continue;
      // Another sign-out may have added a token during the request.
      const remainingTokens = (await readTokens()).filter((token) => token !== refreshToken);
      await credentialStore.write('pendingRevocations', remainingTokens);
    }
  };
}

/** Signs out at once, online or not, and revokes the session as soon as the server answers. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, credentialStore }) => {
    const tokens = apiClient.clearSession();
    if (!tokens) return;

    const pendingTokens = (await credentialStore.read('pendingRevocations')) ?? [];
    await credentialStore.write('pendingRevocations', [...pendingTokens, tokens.refreshToken]);
    await dispatch(endSession());
    await dispatch(revokePendingSessions());
  };
}

/** Resumes the keychain's session, without the network. Runs once the cache is rehydrated. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient, credentialStore }) => {
    const [tokens, isAppLockEnabled] = await Promise.all([
      credentialStore.read('session'),
      credentialStore.read('appLock'),
    ]);

    // The keychain decides who is signed in. The cache may be left over from another session.
    const cachedUser = selectCurrentUser(getState());
    if (!tokens || (cachedUser && cachedUser.id !== tokens.user.id)) dispatch(sessionEnded());
    if (!tokens) return;

    apiClient.setSession(tokens);
    if (isAppLockEnabled) dispatch(appLockRestored());
    dispatch(
      sessionStarted({
        user: selectCurrentUser(getState()) ?? tokens.user,
        needsProfileSetup: selectNeedsProfileSetup(getState()),
      }),
    );
  };
}
