import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';

interface ChipRowProps extends PropsWithChildren {
  /** Wraps onto more lines. Otherwise the row scrolls, through the screen's horizontal padding. */
  wraps?: boolean;
}

export function ChipRow({ wraps = false, children }: ChipRowProps) {
  if (wraps) {
    return <View style={styles.wrapping}>{children}</View>;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
