import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { usePendingAction } from '../../hooks/usePendingAction';
import { appLocked, selectIsAppLockEnabled, selectIsAppLocked } from '../../store/appLockSlice';
import { unlockApp } from '../../store/appLockThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isSystemScreenOpen } from '../../utils/systemScreen';

/** The member may have left from inside a picker, so a long stay there counts as leaving. */
const SYSTEM_SCREEN_TIMEOUT_MS = 2 * 60_000;

/** Locks the app when the member leaves it, and prompts at launch and on return. */
export function useAppLock() {
  const dispatch = useAppDispatch();
  const { biometrics, crashReporter } = useAdapters();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);
  const isLocked = useAppSelector(selectIsAppLocked);
  const { runAction: requestUnlock, isPending: isUnlocking } = usePendingAction(() =>
    dispatch(unlockApp()),
  );
  /** From this time on, a return to the foreground needs authentication. */
  const lockDeadlineRef = useRef<number | null>(null);

  const handleStatusChange = useEffectEvent((status: AppStateStatus) => {
    if (status === 'background') {
      // On iOS, a picker or prompt makes the app `inactive` at most.
      const isBehindSystemScreen = Platform.OS === 'android' && isSystemScreenOpen();
      lockDeadlineRef.current = isBehindSystemScreen ? Date.now() + SYSTEM_SCREEN_TIMEOUT_MS : 0;
      if (!isBehindSystemScreen) dispatch(appLocked());
    }
    if (status === 'active') {
      const lockDeadline = lockDeadlineRef.current;
      lockDeadlineRef.current = null;
      if (lockDeadline === null || Date.now() < lockDeadline) return;
      dispatch(appLocked());
      void requestUnlock();
    }
  });

  const promptAtLaunch = useEffectEvent(() => {
    if (isLocked) void requestUnlock();
  });

  useEffect(() => promptAtLaunch(), []);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = AppState.addEventListener('change', handleStatusChange);
    biometrics.setAppSwitcherProtection(true).catch(crashReporter.reportError);
    return () => {
      subscription.remove();
      biometrics.setAppSwitcherProtection(false).catch(crashReporter.reportError);
    };
  }, [biometrics, crashReporter, isEnabled]);

  return { isLocked, isUnlocking, requestUnlock };
}
