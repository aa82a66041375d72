import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';

/** Covers the app while it is locked. The app stays mounted, so typed input survives. */
export function AppLockGate({ children }: PropsWithChildren) {
  const { isLocked, isUnlocking, requestUnlock } = useAppLock();

  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={styles.content}>
        {children}
      </View>
      {isLocked && <LockScreen isUnlocking={isUnlocking} onUnlock={requestUnlock} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
