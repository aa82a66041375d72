import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorMessage, isApiError, type ErrorMessages } from './apiError';

const FIELD_MESSAGES: Partial<Record<string, string>> = {
  out_of_range: 'This value is out of range.',
  required: 'This is required.',
  taken: 'This is already taken.',
  too_long: 'This is too long.',
  too_short: 'This is too short.',
};

/**
 * Shows a failed request on its form: each field error beside its field, and anything else as
 * `formState.errors.root.message`. A feature's wording for the error's code wins in both places.
 */
export function applyServerError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  featureMessages: ErrorMessages = {},
) {
  const message = getErrorMessage(error, featureMessages);
  const hasFeatureMessage = isApiError(error) && error.code in featureMessages;
  const fieldErrors = (isApiError(error) ? (error.fieldErrors ?? []) : [])
    // An error in an array's item, such as `goals.0`, is shown on the array's field.
    .map(({ field, code }) => ({ name: field.replace(/\..*/, '') as Path<Values>, code }))
    .filter(({ name }) => name in form.getValues());

  if (fieldErrors.length === 0) form.setError('root', { message });
  fieldErrors.forEach(({ name, code }, index) => {
    const fieldMessage = FIELD_MESSAGES[code] ?? 'This value isn’t valid.';
    form.setError(
      name,
      { message: hasFeatureMessage ? message : fieldMessage },
      { shouldFocus: index === 0 },
    );
  });
}
