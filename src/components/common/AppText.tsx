import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ForegroundColor } from '../../constants/palettes';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ForegroundColor;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for amounts in columns. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textVariants[variant],
        { color: palette[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
