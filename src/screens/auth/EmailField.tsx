import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../components/forms/TextField';

export function EmailField<Values extends FieldValues, Output>(
  fieldProps: Omit<TextFieldProps<Values, Output>, 'label'>,
) {
  return (
    <TextField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS saves and fills a password together with the field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
