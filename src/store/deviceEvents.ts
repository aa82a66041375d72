import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { invalidateDeviceLocale } from '../utils/formatting';
import { appBackgrounded, appForegrounded } from './appEvents';
import { connectivityChanged } from './connectivitySlice';
import type { AppDispatch } from './types';

/**
 * Dispatches network and foreground changes for the life of the process. Call it before anything
 * else subscribes to NetInfo, because `configure` removes existing subscriptions.
 */
export function subscribeToDeviceEvents(dispatch: AppDispatch, apiUrl: string) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== null) dispatch(connectivityChanged(isInternetReachable));
  });

  // iOS is also `inactive` under a system prompt, which is no reason to refetch.
  let wasInBackground = false;
  AppState.addEventListener('change', (status) => {
    if (status === 'inactive') return;
    invalidateDeviceLocale();
    if (status === 'background') dispatch(appBackgrounded());
    if (status === 'active' && wasInBackground) dispatch(appForegrounded());
    wasInBackground = status === 'background';
  });
}
