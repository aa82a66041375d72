import { createSlice, isAnyOf, createAction, type PayloadAction } from '@reduxjs/toolkit';

import type { CurrentUser } from '../services/generated/schema';
import { profileApi } from '../services/profileApi';

interface SessionState {
  user: CurrentUser | null;
  needsProfileSetup: boolean;
  /** The server, and not the member, ended the last session. */
  wasRejected?: boolean;
}

const initialState: SessionState = { user: null, needsProfileSetup: false };

/** The session is over, for any reason. Every slice of member data returns to its initial state. */
export const sessionEnded = createAction('session/sessionEnded');

/** The access token changed. */
export const sessionRefreshed = createAction('session/sessionRefreshed');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** A member signed in, or the app launched with a stored session. The tokens are ready. */
    sessionStarted: (_state, action: PayloadAction<SessionState & { user: CurrentUser }>) =>
      action.payload,
    sessionRejected(state) {
      state.wasRejected = true;
    },
    profileSetupFinished(state) {
      state.needsProfileSetup = false;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(
        profileApi.endpoints.getCurrentUser.matchFulfilled,
        profileApi.endpoints.updateCurrentUser.matchFulfilled,
      ),
      (state, { payload: user }) => {
        if (state.user?.id === user.id) state.user = user;
      },
    );
  },
  selectors: {
    selectCurrentUser: (state) => state.user,
    /** For responses and frames, which arrive only during a session. */
    selectCurrentUserId: (state) => state.user?.id ?? '',
    selectNeedsProfileSetup: (state) => state.needsProfileSetup,
    selectWasSessionRejected: (state) => state.wasRejected === true,
  },
});

export const { sessionStarted, sessionRejected, profileSetupFinished } = sessionSlice.actions;
export const {
  selectCurrentUser,
  selectCurrentUserId,
  selectNeedsProfileSetup,
  selectWasSessionRejected,
} = sessionSlice.selectors;
