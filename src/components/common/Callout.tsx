import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/palettes';
import { radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'>;
}

/** An inline message on a tint, such as the error of a form. Screen readers announce it. */
export function Callout({ message, title, tone = 'danger', icon, action }: CalloutProps) {
  const palette = usePalette();
  const defaultIcon = tone === 'danger' ? 'alert-circle' : 'information-circle';

  useAnnouncement(title ? `${title}. ${message}` : message);

  return (
    <View role="alert" style={[styles.callout, { backgroundColor: palette.tints[tone] }]}>
      <View style={styles.row}>
        <Icon name={icon ?? defaultIcon} color={tone} isInline />
        <View style={styles.text}>
          {title && (
            <AppText variant="small" weight="semibold" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="small" color={title ? 'text' : tone}>
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <Button
          {...action}
          variant="plain"
          size="compact"
          style={{ backgroundColor: palette.surface }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: spacing.md, padding: spacing.md, borderRadius: radii.control },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
