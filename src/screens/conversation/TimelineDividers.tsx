import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { spacing } from '../../constants/tokens';
import { useDateRollover } from '../../contexts/CalendarDateContext';
import { usePalette } from '../../contexts/PaletteContext';
import { formatRelativeDay } from '../../utils/dates';

export function DaySeparator({ time }: { time: number }) {
  useDateRollover();

  return (
    <AppText
      variant="caption"
      weight="medium"
      color="secondaryText"
      align="center"
      style={styles.day}
    >
      {formatRelativeDay(time)}
    </AppText>
  );
}

export function UnreadDivider() {
  const lineStyle = [styles.line, { backgroundColor: usePalette().accent }];

  return (
    <View style={styles.unread}>
      <View style={lineStyle} />
      <AppText variant="caption" weight="semibold" color="accent">
        New messages
      </AppText>
      <View style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  line: { flex: 1, height: 1, opacity: 0.35 },
});
