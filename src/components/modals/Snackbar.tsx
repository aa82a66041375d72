import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { elevations, radii, sizes, spacing, TRANSITION_DURATION_MS } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Clears the tab bar, a pinned footer and the message composer. */
const BOTTOM_OFFSET = 84;

const KIND_ICONS = { success: 'checkmark-circle', error: 'alert-circle' } as const;

export interface SnackbarOptions {
  message: string;
  /** Adds an icon and a haptic. */
  kind?: keyof typeof KIND_ICONS;
  action?: { label: string; onPress: () => unknown };
}

interface SnackbarProps extends SnackbarOptions {
  onDismiss: () => void;
}

export function Snackbar({ message, kind, action, onDismiss }: SnackbarProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  useAnnouncement(message);

  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.container,
        !action && styles.passive,
        { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
        style={[styles.snackbar, { backgroundColor: palette.inverseSurface }]}
      >
        {kind && <Icon name={KIND_ICONS[kind]} color="onFilled" />}
        <AppText variant="small" weight="medium" color="onFilled" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <AppText variant="small" weight="bold" color="onFilled">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    boxShadow: elevations.raised,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
