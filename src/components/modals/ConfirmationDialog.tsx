import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, TRANSITION_DURATION_MS } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Overlay } from './Overlay';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** `null` omits the cancel button, for a dialog that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps extends ConfirmationOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onResult,
}: ConfirmationDialogProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Overlay role="alertdialog" label={title} onClose={() => onResult(false)}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={[styles.dialog, { backgroundColor: palette.surface }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onResult(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="secondary" onPress={() => onResult(false)} />
          )}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    gap: spacing.sm,
    width: '100%',
    maxWidth: 360,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
});
