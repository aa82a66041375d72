import type { useFormSubmission } from '../../hooks/useFormSubmission';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

interface SubmitButtonProps {
  label: string;
  submission: ReturnType<typeof useFormSubmission>;
  disabled?: boolean;
}

/** The footer of a FormScreen: the submission's error, and the button that submits. */
export function SubmitButton({ label, submission, disabled }: SubmitButtonProps) {
  const { submit, isSubmitting, errorMessage } = submission;

  return (
    <>
      {errorMessage && <Callout message={errorMessage} />}
      <Button label={label} isBusy={isSubmitting} disabled={disabled} onPress={submit} />
    </>
  );
}
