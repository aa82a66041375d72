import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useHasLargeText } from '../../hooks/useHasLargeText';

/** Lays out buttons side by side in equal widths, or in a column when text is large. */
export function ButtonRow({ children }: PropsWithChildren) {
  if (useHasLargeText()) {
    return <View style={styles.column}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  cell: { flex: 1 },
});
