import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/tokens';
import { Card } from '../common/Card';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { RowGroup } from './RowGroup';

interface ListSkeletonProps {
  rowCount?: number;
  /** As in PagedList. */
  layout?: 'rows' | 'cards';
}

export function ListSkeleton({ rowCount = 5, layout = 'rows' }: ListSkeletonProps) {
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={[styles.row, layout === 'rows' && styles.padded]}>
      <SkeletonBlock width={44} height={44} />
      <View style={styles.lines}>
        <SkeletonBlock width={index % 2 === 0 ? '55%' : '70%'} />
        <SkeletonBlock width="40%" height={10} />
      </View>
    </View>
  ));

  return (
    <Skeleton>
      {layout === 'rows' ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        rows.map((row) => (
          <Card key={row.key}>
            {row}
            <SkeletonBlock height={44} borderRadius={radii.control} />
          </Card>
        ))
      )}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
