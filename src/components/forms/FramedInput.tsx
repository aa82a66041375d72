import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from '../common/AppText';
import { AppTextInput, type AppTextInputProps } from '../common/AppTextInput';

export interface FramedInputProps extends Omit<AppTextInputProps, 'style'> {
  hasError?: boolean;
  /** Fixed text before the value, such as `@`. */
  prefix?: string;
  trailing?: ReactNode;
}

/** A text input with a border that shows its focus and error states. */
export function FramedInput({
  hasError = false,
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: FramedInputProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accent : palette.border;

  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: palette.surface,
          borderColor: hasError ? palette.danger : validBorderColor,
        },
      ]}
    >
      {prefix && (
        <AppText aria-hidden color="secondaryText">
          {prefix}
        </AppText>
      )}
      <AppTextInput
        submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  input: { flex: 1, minHeight: sizes.input - 2, paddingRight: 14 },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
