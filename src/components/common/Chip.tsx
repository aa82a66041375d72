import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a choice. Without it, the chip is a button. */
  isSelected?: boolean;
  isTinted?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isTinted = false,
  icon,
  trailingIcon,
  role = isSelected === undefined ? 'button' : 'radio',
  'aria-label': accessibleLabel = label,
}: ChipProps) {
  const palette = usePalette();
  const unselectedColor = isTinted ? 'accent' : 'text';
  const color = isSelected ? 'onFilled' : unselectedColor;

  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: palette.surface, borderColor: palette.border },
          isTinted && { backgroundColor: palette.tints.accent, borderColor: palette.tints.accent },
          isSelected && { backgroundColor: palette.filled, borderColor: palette.filled },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} isInline />}
        <AppText variant="small" weight="medium" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} isInline />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: 18,
  },
  label: { flexShrink: 1 },
});
