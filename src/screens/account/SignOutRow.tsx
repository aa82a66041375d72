import { SettingsRow } from '../../components/lists/SettingsRow';
import { useConfirmation } from '../../contexts/DialogContext';
import { selectUnsentMessageCount } from '../../store/chat/outboxSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { formatCount } from '../../utils/formatting';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const unsentMessageCount = useAppSelector(selectUnsentMessageCount);

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        unsentMessageCount > 0
          ? `You have ${formatCount(unsentMessageCount, 'unsent message')}. Anything unsent is lost when you sign out.`
          : 'Everything saved on this device is removed. Your account stays as it is.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(signOut());
  }

  return <SettingsRow icon="log-out" title="Sign out" isDestructive onPress={confirmSignOut} />;
}
