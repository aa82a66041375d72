/** `requestable` means that the system would show its prompt; `denied` needs its settings app. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface DeviceToken {
  token: string;
  platform: 'ios' | 'android';
}

type Unsubscribe = () => void;

export interface PushNotifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt, and returns the permission after the member's answer. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Returns the APNs or FCM token. It rejects when the push service cannot be reached. */
  getDeviceToken: () => Promise<DeviceToken>;
  addTokenListener: (listener: (deviceToken: DeviceToken) => void) => Unsubscribe;
  /** Reports the data of each tapped notification once, including the one that launched the app. */
  addTapListener: (listener: (data: Record<string, unknown>) => void) => Unsubscribe;
  /** Removes the app's delivered notifications from the notification center. */
  dismissAll: () => Promise<void>;
}
