import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { usePalette } from '../../contexts/PaletteContext';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 0 };

/** The header's background. It is horizontal so that a SummaryBand continues it without a seam. */
export function HeaderGradient(viewProps: ViewProps) {
  const palette = usePalette();
  return <LinearGradient {...viewProps} colors={palette.headerGradient} start={START} end={END} />;
}
