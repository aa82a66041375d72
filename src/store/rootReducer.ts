import { combineReducers } from '@reduxjs/toolkit';

import { baseApi } from '../services/baseApi';
import { aiConsentSlice } from './aiConsentSlice';
import { appLockSlice } from './appLockSlice';
import { createChatReducers } from './chat/chatReducers';
import { connectivitySlice } from './connectivitySlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import {
  CACHE_WRITE_INTERVAL_MS,
  persistDeviceState,
  persistMemberState,
  resetOnSessionEnd,
} from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { queryCacheTransform } from './queryCacheTransform';
import { sessionSlice } from './sessionSlice';

/** A persisted reducer holds its own write queue, so each store needs new ones. */
export function createRootReducer() {
  return combineReducers({
    ...createChatReducers(),
    aiConsent: persistMemberState({ key: 'aiConsent', version: 1 }, aiConsentSlice.reducer),
    api: persistMemberState(
      {
        key: 'api',
        version: 1,
        whitelist: ['queries'],
        transforms: [queryCacheTransform],
        throttle: CACHE_WRITE_INTERVAL_MS,
      },
      baseApi.reducer,
    ),
    appLock: resetOnSessionEnd(appLockSlice.reducer),
    connectivity: connectivitySlice.reducer,
    notifications: persistDeviceState(
      { key: 'notifications', version: 1, whitelist: ['wasPermissionRequested'] },
      notificationsSlice.reducer,
    ),
    preferences: persistDeviceState({ key: 'preferences', version: 1 }, preferencesSlice.reducer),
    session: persistMemberState({ key: 'session', version: 1 }, sessionSlice.reducer),
  });
}
