import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/common/SegmentedControl';
import { spacing } from '../../constants/tokens';

/** A SegmentedControl that stays above the list that it switches. */
export function SegmentBar<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
) {
  return (
    <View style={styles.bar}>
      <SegmentedControl {...props} isChrome />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.lg, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
});
