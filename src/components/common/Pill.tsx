import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/palettes';
import { radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from './AppText';

interface PillProps {
  label: string;
  tone?: Tone;
}

/** A short status label on a tint. */
export function Pill({ label, tone = 'accent' }: PillProps) {
  const palette = usePalette();

  return (
    <View style={[styles.pill, { backgroundColor: palette.tints[tone] }]}>
      <AppText variant="caption" weight="semibold" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
