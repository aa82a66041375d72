import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Tone } from '../../constants/palettes';
import { elevations, radii, spacing, TRANSITION_DURATION_MS } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { playHaptic } from '../../utils/haptics';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Touchable } from '../common/Touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A settings row that is a switch as a whole, so that its touch target is the full row. */
export function SwitchRow({
  title,
  description,
  icon,
  tone,
  value,
  onValueChange,
  disabled,
}: SwitchRowProps) {
  const palette = usePalette();

  function handlePress() {
    playHaptic('selection');
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={handlePress}
      style={styles.row}
    >
      {icon && <IconCircle icon={icon} tone={tone} size={40} />}
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        {description && (
          <AppText variant="small" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: value ? palette.filled : palette.border }]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: palette.onFilled,
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: TRANSITION_DURATION_MS,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    boxShadow: elevations.raised,
  },
});
