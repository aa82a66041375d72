import Ionicons from '@expo/vector-icons/Ionicons';

import type { ForegroundColor } from '../../constants/palettes';
import { usePalette } from '../../contexts/PaletteContext';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Less than the limit for text, so that the text keeps most of the line. */
const MAX_INLINE_SCALE = 1.75;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  /** Grows with the system's font size, for an icon that is part of a line of text. */
  isInline?: boolean;
}

/** A decorative glyph, hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'secondaryText', isInline = false }: IconProps) {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_INLINE_SCALE}
    />
  );
}
