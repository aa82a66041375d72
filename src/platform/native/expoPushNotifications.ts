import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceToken, NotificationPermission, PushNotifications } from '../pushNotifications';

/** The server addresses Android notifications to this channel. */
const ANDROID_CHANNEL_ID = 'default';

// In the foreground, the socket has already shown what the notification announces.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports `denied` before its first prompt too. With `granted`, it means that the
  // member holds the permission and turned notifications off in the system settings.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

function toDeviceToken({ data }: Notifications.DevicePushToken): DeviceToken {
  return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Messages and updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const expoPushNotifications: PushNotifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only to an app that has a channel.
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async getDeviceToken() {
    // Earlier Android versions grant the permission without a request.
    await createAndroidChannel();
    return toDeviceToken(await Notifications.getDevicePushTokenAsync());
  },

  addTokenListener(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toDeviceToken(token)),
    );
    return () => subscription.remove();
  },

  addTapListener(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data ?? {});
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
