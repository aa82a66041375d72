import { useController, type FieldValues } from 'react-hook-form';

import { SegmentedControl } from '../common/SegmentedControl';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SegmentedFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** The selected option's `description` is shown as the hint. */
  options: readonly { value: string; label: string; description?: string }[];
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: SegmentedFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const description = options.find((option) => option.value === field.value)?.description;

  return (
    <FieldFrame label={label} hint={hint ?? description} errorMessage={fieldState.error?.message}>
      <SegmentedControl<string>
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
