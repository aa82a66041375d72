import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii, sizes, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Wraps SkeletonBlocks, pulses them together and announces them as one loading indicator. */
export function Skeleton({ children }: PropsWithChildren) {
  const prefersReducedMotion = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, !prefersReducedMotion && pulseAnimation]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radii.full,
}: SkeletonBlockProps) {
  const palette = usePalette();
  return <View style={{ width, height, borderRadius, backgroundColor: palette.border }} />;
}

/** Reserves the space of a compact Button that appears once a list has loaded. */
export function ButtonSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={sizes.touchTarget} borderRadius={radii.control} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
