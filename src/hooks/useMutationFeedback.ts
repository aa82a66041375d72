import { useSnackbar } from '../contexts/SnackbarContext';
import { getErrorMessage, type ErrorMessages } from '../services/apiError';

/**
 * Returns a function that awaits a started mutation, shows its outcome in a snackbar, and resolves
 * to whether it succeeded. `successMessage` may be a function of the mutation's result.
 */
export function useMutationFeedback(errorMessages?: ErrorMessages) {
  const showSnackbar = useSnackbar();

  return async function reportMutation<Result>(
    mutation: { unwrap: () => Promise<Result> },
    successMessage?: string | ((result: Result) => string),
  ): Promise<boolean> {
    try {
      const result = await mutation.unwrap();
      const message =
        typeof successMessage === 'function' ? successMessage(result) : successMessage;
      if (message) showSnackbar({ kind: 'success', message });
      return true;
    } catch (error) {
      showSnackbar({ kind: 'error', message: getErrorMessage(error, errorMessages) });
      return false;
    }
  };
}
