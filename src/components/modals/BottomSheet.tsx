import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeOutDown, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, TRANSITION_DURATION_MS } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { useHideSnackbar } from '../../contexts/SnackbarContext';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Overlay } from './Overlay';
import { useDragToDismiss } from './useDragToDismiss';

const HANDLE_WIDTH = 36;

// An `entering` animation can mount the view hidden, and a hidden input cannot take the focus.
const openingAnimation = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: spacing.xxl }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: TRANSITION_DURATION_MS,
  animationTimingFunction: 'ease-out',
} as const;

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  /** Returns a promise if it asks before closing. */
  onClose: () => unknown;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and does not scroll, for content that has its own list. */
  isFullHeight?: boolean;
}

/** A sheet that is open for as long as it is mounted. Its header drags, and its content scrolls. */
export function BottomSheet({
  title,
  onClose,
  footer,
  isFullHeight = false,
  children,
}: BottomSheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const prefersReducedMotion = useReducedMotion();
  const hideSnackbar = useHideSnackbar();
  const { dragGesture, dragStyle } = useDragToDismiss(onClose);

  // An earlier snackbar would cover the sheet's controls.
  useEffect(() => hideSnackbar(), [hideSnackbar]);

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        {/* The drag has its own view, because the sheet's animations replace its transform. */}
        <Animated.View style={[styles.draggedView, isFullHeight && styles.fill, dragStyle]}>
          <Animated.View
            exiting={FadeOutDown.duration(TRANSITION_DURATION_MS)}
            style={[
              styles.sheet,
              !prefersReducedMotion && openingAnimation,
              isFullHeight && styles.fill,
              { backgroundColor: palette.surface, paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={[styles.handle, { backgroundColor: palette.border }]} />
                <AppText role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View style={[styles.content, styles.fill]}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  draggedView: { flexShrink: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    left: '50%',
    width: HANDLE_WIDTH,
    height: spacing.xs,
    marginLeft: -HANDLE_WIDTH / 2,
    borderRadius: radii.full,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
