import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';

const MARKER_SIZE = 18;
/** The alpha of the bar's ends, as the last two digits of a hex colour. */
const END_ALPHA = '59';

interface RangeBarProps {
  low: number;
  mid: number;
  high: number;
  /** The spoken summary. */
  label: string;
}

/** A bar from `low` to `high` that is strongest at `mid`, where it has a marker. */
export function RangeBar({ low, mid, high, label }: RangeBarProps) {
  const { accent, surface } = usePalette();
  const position = high > low ? (mid - low) / (high - low) : 0.5;

  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <LinearGradient
        colors={[accent + END_ALPHA, accent, accent + END_ALPHA]}
        locations={[0, position, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.bar}
      />
      <View style={{ flexGrow: position * 100 }} />
      <View style={[styles.marker, { backgroundColor: surface, borderColor: accent }]} />
      <View style={{ flexGrow: (1 - position) * 100 }} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  bar: { position: 'absolute', left: 0, right: 0, height: 8, borderRadius: radii.full },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 4, borderRadius: radii.full },
});
