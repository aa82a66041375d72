import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { OptionSheet, type SelectOption } from '../modals/OptionSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly SelectOption<string | number | null>[];
  placeholder?: string;
  /** Makes the sheet searchable. */
  searchPlaceholder?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  placeholder = 'Choose',
  searchPlaceholder,
}: SelectFieldProps<Values, Output>) {
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  const text = selectedOption?.label ?? placeholder;

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[
          styles.control,
          {
            backgroundColor: palette.surface,
            borderColor: fieldState.error ? palette.danger : palette.border,
          },
        ]}
      >
        {selectedOption?.icon && <Icon name={selectedOption.icon} color="accent" isInline />}
        <AppText
          color={selectedOption ? 'text' : 'secondaryText'}
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} isInline />
      </Touchable>
      {isOpen && (
        <OptionSheet<string | number | null>
          title={label}
          options={options}
          value={field.value}
          searchPlaceholder={searchPlaceholder}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
