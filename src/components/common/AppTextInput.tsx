import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, textVariants } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A TextInput in the app's font and colours. The caller draws the frame and the focus state. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const palette = usePalette();

  return (
    <TextInput
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.accent}
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, { color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    // No lineHeight: on iOS it misaligns the text of a single-line input.
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
