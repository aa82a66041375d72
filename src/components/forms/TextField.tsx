import { useController, type FieldValues } from 'react-hook-form';

import { formatDecimal } from '../../utils/formatting';
import { countCharacters } from '../../utils/textLength';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { FramedInput, type FramedInputProps } from './FramedInput';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Omit<FramedInputProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'hasError'> {
  /** Shows a counter of code points. Longer text is left to validation, so a paste is never cut. */
  characterLimit?: number;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  characterLimit,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? '';
  const counter =
    characterLimit === undefined
      ? undefined
      : `${formatDecimal(countCharacters(text))} / ${formatDecimal(characterLimit)}`;

  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message} counter={counter}>
      <FramedInput
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={text}
        hasError={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </FieldFrame>
  );
}
