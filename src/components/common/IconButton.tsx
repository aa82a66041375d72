import { StyleSheet, View } from 'react-native';

import type { ForegroundColor, Palette } from '../../constants/palettes';
import { radii, sizes } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tinted' | 'filled' | 'danger' | 'header' | 'headerPlain';

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  variant?: IconButtonVariant;
  badgeCount?: number;
  disabled?: boolean;
}

function getVariantColors(palette: Palette): Record<IconButtonVariant, [string, ForegroundColor]> {
  return {
    plain: ['transparent', 'secondaryText'],
    tinted: [palette.tints.accent, 'accent'],
    filled: [palette.filled, 'onFilled'],
    danger: [palette.tints.danger, 'danger'],
    header: [palette.headerControl, 'onFilled'],
    headerPlain: ['transparent', 'onFilled'],
  };
}

export function IconButton({
  icon,
  label,
  onPress,
  onLongPress,
  variant = 'plain',
  badgeCount = 0,
  disabled,
}: IconButtonProps) {
  const [backgroundColor, color] = getVariantColors(usePalette())[variant];

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      disabled={disabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size={variant === 'headerPlain' ? 24 : 22} color={color} />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={badgeCount} isAlert />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  badge: { position: 'absolute', top: -2, right: -2 },
});
