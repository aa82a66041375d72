import { StyleSheet, View } from 'react-native';

import { elevations, radii, sizes, spacing } from '../../constants/tokens';
import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { playHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The name of the group, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Where large text would stack the segments, limits their font scale instead. */
  isChrome?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isChrome = false,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const hasManySegments = options.length > 2;
  const isStacked = hasManySegments && hasLargeText && !isChrome;
  // In both themes the selected segment is lighter than the track.
  const selectedStyle = {
    backgroundColor: palette.isDark ? palette.border : palette.surface,
    boxShadow: elevations.raised,
  };

  function handlePress(nextValue: Value) {
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isStacked && styles.row,
        { backgroundColor: palette.isDark ? palette.surface : palette.muted },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => handlePress(option.value)}
            style={[styles.target, !isNarrow && styles.equalTarget]}
          >
            <View
              style={[
                styles.segment,
                isNarrow && styles.paddedSegment,
                isSelected && selectedStyle,
              ]}
            >
              <AppText
                variant="small"
                weight="semibold"
                color={isSelected ? 'text' : 'secondaryText'}
                align="center"
                maxFontSizeMultiplier={
                  hasManySegments && isChrome ? MAX_CHROME_FONT_SCALE : MAX_FONT_SCALE
                }
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: spacing.xs, borderRadius: radii.control },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  equalTarget: { flexBasis: 0 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.control - 3 },
  paddedSegment: { paddingHorizontal: spacing.sm },
});
