import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { FullScreenMessage } from '../../components/common/FullScreenMessage';

interface LockScreenProps {
  isUnlocking: boolean;
  onUnlock: () => void;
}

function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

export function LockScreen({ isUnlocking, onUnlock }: LockScreenProps) {
  useEffect(() => {
    Keyboard.dismiss();
    // Otherwise the back button would navigate the covered screens.
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', exitApp).remove;
    }
  }, []);

  const message = (
    <FullScreenMessage
      icon="lock-closed"
      badge={{ icon: 'finger-print', tone: 'success' }}
      title="Covestly is locked"
      message="Unlock it with your face, fingerprint or device passcode."
      action={{ label: 'Unlock', onPress: onUnlock, isBusy: isUnlocking }}
    />
  );

  // iOS presents modals above the root view, and only a window-level overlay covers them.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{message}</FullWindowOverlay> : message;
}
