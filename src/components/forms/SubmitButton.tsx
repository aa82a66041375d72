import type { useFormSubmission } from '../../hooks/useFormSubmission';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps } from '../common/Button';
import { Callout } from '../common/Callout';
import { OfflineNotice } from '../common/OfflineNotice';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'disabled'> {
  submission: ReturnType<typeof useFormSubmission>;
  /** Disables the button while offline, and says why. */
  isOnlineOnly?: boolean;
}

/** The footer of a FormScreen: the submission's error, and the button that submits. */
export function SubmitButton({
  submission,
  disabled,
  isOnlineOnly = false,
  ...buttonProps
}: SubmitButtonProps) {
  const { submit, isSubmitting, errorMessage } = submission;
  const isOnline = useIsOnline();

  return (
    <>
      {errorMessage && <Callout message={errorMessage} />}
      {isOnlineOnly && <OfflineNotice />}
      <Button
        {...buttonProps}
        disabled={disabled || (isOnlineOnly && !isOnline)}
        isBusy={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
