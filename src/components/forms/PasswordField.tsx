import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  /** Asks the password manager to suggest a password instead of filling one in. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...fieldProps
}: PasswordFieldProps<Values, Output>) {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...fieldProps}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
