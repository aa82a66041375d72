import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoPushNotifications } from './expoPushNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { DENIED: 'denied', GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const { DENIED, GRANTED, UNDETERMINED } = Notifications.PermissionStatus;
const foregroundHandler = native.setNotificationHandler.mock.calls[0]?.[0];

function buildTapResponse(data: Record<string, unknown>) {
  return {
    notification: { request: { content: { data } } },
  } as Notifications.NotificationResponse;
}

it('shows no banner and plays no sound in the foreground', async () => {
  const { notification } = buildTapResponse({});

  expect(await foregroundHandler?.handleNotification(notification)).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

it.each([
  { status: GRANTED, granted: true, canAskAgain: true, expected: 'granted' },
  { status: UNDETERMINED, granted: false, canAskAgain: true, expected: 'requestable' },
  { status: DENIED, granted: false, canAskAgain: true, expected: 'requestable' },
  { status: DENIED, granted: false, canAskAgain: false, expected: 'denied' },
  { status: DENIED, granted: true, canAskAgain: true, expected: 'denied' },
])(
  'reports status $status, granted $granted, canAskAgain $canAskAgain as $expected',
  async ({ expected, ...response }) => {
    native.getPermissionsAsync.mockResolvedValue({ ...response, expires: 'never' });

    expect(await expoPushNotifications.getPermission()).toBe(expected);
  },
);

it('creates the channel before the prompt, on Android only', async () => {
  let channelIdsAtPrompt: string[] | undefined;
  native.requestPermissionsAsync.mockImplementation(() => {
    channelIdsAtPrompt = native.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return Promise.resolve({ status: GRANTED, granted: true, canAskAgain: true, expires: 'never' });
  });

  await expoPushNotifications.requestPermission();

  expect(channelIdsAtPrompt).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

it('returns the token of the platform’s own push service', async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token-1' });

  expect(await expoPushNotifications.getDeviceToken()).toEqual({
    token: 'token-1',
    platform: Platform.OS,
  });
});

it('reports a rotated token', () => {
  const listener = jest.fn();
  expoPushNotifications.addTokenListener(listener);

  native.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data: 'token-2' });

  expect(listener).toHaveBeenCalledWith({ token: 'token-2', platform: Platform.OS });
});

it('reports the tap that launched the app, and clears it', () => {
  native.getLastNotificationResponse.mockReturnValueOnce(buildTapResponse({ target: 'plan' }));
  const listener = jest.fn();

  expoPushNotifications.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[{ target: 'plan' }]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  expoPushNotifications.addTapListener(listener);

  native.addNotificationResponseReceivedListener.mock.lastCall?.[0](
    buildTapResponse({ target: 'invitations' }),
  );

  expect(listener.mock.calls).toEqual([[{ target: 'invitations' }]]);
});
