import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useHideSnackbar } from '../contexts/SnackbarContext';
import type { ErrorMessages } from '../services/apiError';
import { applyServerError } from '../services/formErrors';
import { playHaptic } from '../utils/haptics';
import { usePendingAction } from './usePendingAction';

/** Validates a form, runs `save` once at a time, and shows its failure on the form. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  errorMessages?: ErrorMessages,
) {
  const hideSnackbar = useHideSnackbar();
  const { runAction, isPending } = usePendingAction(
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        // An earlier confirmation would cover the error above the submit button.
        hideSnackbar();
        playHaptic('failure');
        applyServerError(form, error, errorMessages);
      }
    }),
  );

  return {
    submit: runAction,
    isSubmitting: isPending,
    errorMessage: form.formState.errors.root?.message,
  };
}
