import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState: { isEnabled: false, isLocked: false },
  reducers: {
    /** The app launched with the lock turned on. */
    appLockRestored: () => ({ isEnabled: true, isLocked: true }),
    appLockToggled: (_state, action: PayloadAction<boolean>) => ({
      isEnabled: action.payload,
      isLocked: false,
    }),
    appLocked(state) {
      state.isLocked = state.isEnabled;
    },
    appUnlocked(state) {
      state.isLocked = false;
    },
  },
  selectors: {
    selectIsAppLockEnabled: (state) => state.isEnabled,
    selectIsAppLocked: (state) => state.isLocked,
  },
});

export const { appLockRestored, appLockToggled, appLocked, appUnlocked } = appLockSlice.actions;
export const { selectIsAppLockEnabled, selectIsAppLocked } = appLockSlice.selectors;
