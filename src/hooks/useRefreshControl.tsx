import { RefreshControl, StyleSheet } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { useIsOnline } from './useIsOnline';
import { usePendingAction } from './usePendingAction';

/** Returns a scroll view's `refreshControl`, which spins until `onRefresh` has settled. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined, hasSummary: boolean) {
  const palette = usePalette();
  const isOverSummaryBand = useIsOnline() && hasSummary;
  const { isPending, runAction } = usePendingAction(async () => onRefresh?.());

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isPending}
        onRefresh={runAction}
        tintColor={isOverSummaryBand ? palette.onFilled : palette.secondaryText}
        colors={[palette.accent]}
        progressBackgroundColor={palette.surface}
        style={styles.aboveSummaryBand}
      />
    )
  );
}

const styles = StyleSheet.create({
  aboveSummaryBand: { zIndex: 1 },
});
