import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '../../platform/pushNotifications';
import { sessionEnded, sessionStarted } from '../sessionSlice';

interface NotificationsState {
  /** Null until the system has been queried. */
  permission: NotificationPermission | null;
  /** Whether this installation has shown the system prompt. It outlives a sign-out. */
  wasPermissionRequested: boolean;
  /** The token that the server holds for the current session. */
  registeredToken: string | null;
}

const initialState: NotificationsState = {
  permission: null,
  wasPermissionRequested: false,
  registeredToken: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    permissionRequested(state) {
      state.wasPermissionRequested = true;
    },
    deviceTokenRegistered(state, action: PayloadAction<string>) {
      state.registeredToken = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), (state) => {
      state.registeredToken = null;
    });
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectRegisteredToken: (state) => state.registeredToken,
    selectShouldRequestPermission: (state) =>
      state.permission === 'requestable' && !state.wasPermissionRequested,
  },
});

export const { deviceTokenRegistered, permissionChecked, permissionRequested } =
  notificationsSlice.actions;
export const {
  selectNotificationPermission,
  selectRegisteredToken,
  selectShouldRequestPermission,
} = notificationsSlice.selectors;
