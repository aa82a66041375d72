import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { RowGroup } from './RowGroup';

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={44} height={44} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 === 0 ? '55%' : '70%'} />
              <SkeletonBlock width="40%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
