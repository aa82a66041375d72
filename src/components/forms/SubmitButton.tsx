import type { useFormSubmission } from '../../hooks/useFormSubmission';
import { Button, type ButtonProps } from '../common/Button';
import { Callout } from '../common/Callout';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'disabled'> {
  submission: ReturnType<typeof useFormSubmission>;
}

/** The footer of a FormScreen: the submission's error, and the button that submits. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps) {
  const { submit, isSubmitting, errorMessage } = submission;

  return (
    <>
      {errorMessage && <Callout message={errorMessage} />}
      <Button {...buttonProps} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}
