import Ionicons from '@expo/vector-icons/Ionicons';

import type { ForegroundColor } from '../../constants/palettes';
import { usePalette } from '../../contexts/PaletteContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative glyph, hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
