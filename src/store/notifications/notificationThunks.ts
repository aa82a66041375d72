import type { DeviceToken } from '../../platform/pushNotifications';
import type { RegisterDeviceTokenRequest } from '../../services/generated/schema';
import { runWithSystemScreen } from '../../utils/systemScreen';
import type { AppThunk } from '../types';
import {
  deviceTokenRegistered,
  permissionChecked,
  permissionRequested,
  selectNotificationPermission,
  selectRegisteredToken,
} from './notificationsSlice';

/** Shows the system prompt. A grant registers the device through the notification listeners. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    dispatch(permissionRequested());
    const permission = await runWithSystemScreen(adapters.pushNotifications.requestPermission);
    dispatch(permissionChecked(permission));
  };
}

/** A failed request is repeated at the next reconnect or return to the foreground. */
export function registerDeviceToken(deviceToken: DeviceToken): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const isGranted = selectNotificationPermission(getState()) === 'granted';
    if (!isGranted || selectRegisteredToken(getState()) === deviceToken.token) return;

    const data: RegisterDeviceTokenRequest = deviceToken;
    const result = await apiClient.send({ url: '/device-token', method: 'PUT', data });
    if (!result.error) dispatch(deviceTokenRegistered(deviceToken.token));
  };
}
