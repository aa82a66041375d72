import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmation } from '../contexts/DialogContext';
import { useLeaveScreen } from './useLeaveScreen';

/** Returns a function that asks whether to discard what the member typed. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();

  return () =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true.
 * Returns the function of useLeaveScreen, which leaves without asking: call it after a save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const leaveScreen = useLeaveScreen();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveWithoutAsking(navigate?: () => void) {
    isLeavingAllowedRef.current = true;
    leaveScreen(navigate);
  };
}
