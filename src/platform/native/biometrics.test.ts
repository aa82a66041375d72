import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual<object>('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

const { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } = LocalAuthentication;

it('accepts the passcode on a device without biometrics', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await biometrics.authenticate('Unlock')).toBe('succeeded');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

it('fails when the prompt is canceled', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await biometrics.authenticate('Unlock')).toBe('failed');
});

it('is unavailable on a device without a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await biometrics.authenticate('Unlock')).toBe('unavailable');
});

it('hides the app switcher preview with the mechanism of the platform', async () => {
  await biometrics.setAppSwitcherProtection(true);

  expect(
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync
      : ScreenCapture.preventScreenCaptureAsync,
  ).toHaveBeenCalledTimes(1);
});
