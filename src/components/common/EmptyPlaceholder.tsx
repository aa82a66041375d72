import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '../../constants/palettes';
import { radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

/** In a shorter window the picture shrinks, so that the action shows without scrolling. */
const MIN_SPACIOUS_HEIGHT = 700;
const MESSAGE_WIDTH = 310;

interface EmptyPlaceholderProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  /** A second, smaller icon at the picture's lower right. */
  badge?: { icon: IconName; tone: Tone };
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** A picture, an explanation and the next action, centred in the available space. */
export function EmptyPlaceholder({
  icon,
  tone = 'accent',
  badge,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyPlaceholderProps) {
  const palette = usePalette();
  const { height, fontScale } = useWindowDimensions();
  const isSpacious = height / fontScale >= MIN_SPACIOUS_HEIGHT;

  return (
    <View style={[styles.container, isSpacious && styles.spacious]}>
      <View style={styles.picture}>
        <IconCircle icon={icon} tone={tone} size={isSpacious ? 128 : 80} />
        {badge && (
          <View style={[styles.badge, { backgroundColor: palette.background }]}>
            <IconCircle icon={badge.icon} tone={badge.tone} size={isSpacious ? 44 : 30} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={{ maxWidth: MESSAGE_WIDTH * fontScale }}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  spacious: { paddingTop: spacing.xl, paddingBottom: spacing.xl },
  picture: { marginBottom: spacing.md },
  badge: { position: 'absolute', right: -10, bottom: -4, padding: 3, borderRadius: radii.full },
  action: { minWidth: 160, marginTop: spacing.lg, paddingHorizontal: 20 },
});
