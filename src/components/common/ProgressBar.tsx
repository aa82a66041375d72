import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/palettes';
import { radii } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';

interface ProgressBarProps {
  /** The completed fraction, from 0 to 1. */
  progress: number;
  /** The name that screen readers announce. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps) {
  const palette = usePalette();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: palette.border }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.full },
  fill: { height: '100%', borderRadius: radii.full },
});
