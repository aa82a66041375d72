import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { formatRecentTimestamp } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function OfflineBanner({ lastUpdatedAt }: { lastUpdatedAt?: number }) {
  const palette = usePalette();

  return (
    <View role="status" style={[styles.banner, { backgroundColor: palette.tints.warning }]}>
      <Icon name="cloud-offline-outline" color="warning" isInline />
      <AppText variant="small" weight="medium" color="warning" style={styles.text}>
        You’re offline.
        {lastUpdatedAt ? ` Last updated ${formatRecentTimestamp(lastUpdatedAt)}.` : ''}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
