import { SwitchRow } from '../../components/lists/SwitchRow';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { usePendingAction } from '../../hooks/usePendingAction';
import { selectIsAppLockEnabled } from '../../store/appLockSlice';
import { toggleAppLock } from '../../store/appLockThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function AppLockRow() {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);

  const { runAction: handleToggle } = usePendingAction(async () => {
    const result = await dispatch(toggleAppLock(!isEnabled));
    if (result === 'unavailable') {
      showSnackbar({ kind: 'error', message: 'Set a passcode on this device to use app lock.' });
    }
  });

  return (
    <SwitchRow
      icon="finger-print"
      tone="success"
      title="App lock"
      value={isEnabled}
      onValueChange={handleToggle}
    />
  );
}
