import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ForegroundColor, Palette } from '../../constants/palettes';
import { radii, sizes, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { usePendingAction } from '../../hooks/usePendingAction';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'header' | 'danger' | 'dangerSecondary';

export interface ButtonProps {
  label: string;
  /** While a returned promise is unsettled, the button shows progress and ignores presses. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(palette: Palette): Record<ButtonVariant, [string, ForegroundColor]> {
  return {
    primary: [palette.filled, 'onFilled'],
    secondary: [palette.tints.accent, 'accent'],
    plain: ['transparent', 'accent'],
    header: ['transparent', 'onFilled'],
    danger: [palette.filledDanger, 'onFilled'],
    dangerSecondary: [palette.tints.danger, 'danger'],
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  disabled = false,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const { isPending, runAction } = usePendingAction(onPress);
  const [backgroundColor, color] = getVariantColors(palette)[variant];
  const showsProgress = isBusy || isPending;

  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={showsProgress}
      disabled={disabled || showsProgress}
      onPress={runAction}
      style={[styles.base, styles[size], { backgroundColor }, showsProgress && styles.busy, style]}
    >
      {showsProgress && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!showsProgress && icon && <Icon name={icon} color={color} isInline />}
      <AppText
        variant={size === 'compact' ? 'small' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
