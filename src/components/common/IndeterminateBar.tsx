import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';

const sweepAnimation = {
  animationName: { from: { left: '-35%' }, to: { left: '100%' } },
  animationDuration: 1400,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

/** Shows that work of unknown duration is under way. The text beside it names that work. */
export function IndeterminateBar() {
  const palette = usePalette();
  const prefersReducedMotion = useReducedMotion();

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.border }]}>
      {!prefersReducedMotion && (
        <Animated.View
          style={[styles.segment, { backgroundColor: palette.highlight }, sweepAnimation]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.full },
  segment: { position: 'absolute', width: '35%', height: '100%', borderRadius: radii.full },
});
