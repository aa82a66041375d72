import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/palettes';
import { spacing } from '../../constants/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeLineProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

/** Small print with an icon: a disclaimer, or the reason that an action is disabled. */
export function NoticeLine({
  text,
  icon = 'information-circle-outline',
  tone = 'neutral',
}: NoticeLineProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={tone} isInline />
      <AppText variant="caption" color={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
