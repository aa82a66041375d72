import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { hasUsableDecimalKeypad, parseAmountText } from '../../utils/amountParsing';
import { formatMoney } from '../../utils/money';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { FramedInput } from './FramedInput';

interface AmountFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  currency: string;
}

/**
 * An amount whose form value is the text as typed. The parsed amount is shown under the input
 * during editing and inside it afterwards, so that a misread is visible.
 */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  currency,
}: AmountFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isEditing, setIsEditing] = useState(false);
  const text: string = value ?? '';
  const { amount, errorMessage: parseErrorMessage } = parseAmountText(text, currency);
  const formattedAmount = amount && formatMoney(amount, currency);
  // Partial input such as "1,2" is not an error until the member leaves the field.
  const errorMessage = error?.message ?? (isEditing ? undefined : parseErrorMessage);

  function handleBlur() {
    setIsEditing(false);
    onBlur();
  }

  return (
    <FieldFrame
      label={label}
      hint={isEditing ? (formattedAmount ?? hint) : hint}
      errorMessage={errorMessage}
    >
      <FramedInput
        ref={ref}
        aria-label={label}
        inputMode={hasUsableDecimalKeypad() ? 'decimal' : 'text'}
        placeholder={formatMoney(0, currency)}
        selectTextOnFocus
        value={isEditing ? text : (formattedAmount ?? text)}
        hasError={errorMessage !== undefined}
        onChangeText={onChange}
        onFocus={() => setIsEditing(true)}
        onBlur={handleBlur}
      />
    </FieldFrame>
  );
}
