import type { NotificationPermission, PushNotifications } from '../src/platform/pushNotifications';

const PERMISSION_KEY = 'notifications:permission';
const TOKEN_KEY = 'notifications:token';
const TAP_EVENT = 'notificationtap';

function getStoredPermission(): NotificationPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'requestable' || permission === 'denied' ? permission : 'granted';
}

/**
 * Registers a made-up token, so that the development server logs this browser's pushes.
 *
 * - Permission: `localStorage['notifications:permission'] = 'requestable'` or `'denied'`.
 * - A tap: `dispatchEvent(new CustomEvent('notificationtap', { detail: { target, targetId } }))`.
 */
export const browserPushNotifications: PushNotifications = {
  getPermission: () => Promise.resolve(getStoredPermission()),

  requestPermission() {
    localStorage.setItem(
      PERMISSION_KEY,
      window.confirm('Allow notifications?') ? 'granted' : 'denied',
    );
    return Promise.resolve(getStoredPermission());
  },

  getDeviceToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${Math.random().toString(36)}`;
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve({ token, platform: 'ios' });
  },

  addTokenListener: () => () => undefined,

  addTapListener(listener) {
    const handleTap = (event: Event) =>
      listener((event as CustomEvent<Record<string, unknown>>).detail);
    window.addEventListener(TAP_EVENT, handleTap);
    return () => window.removeEventListener(TAP_EVENT, handleTap);
  },

  dismissAll: () => Promise.resolve(),
};
