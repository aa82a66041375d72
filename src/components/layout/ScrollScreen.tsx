import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Screen, type ScreenProps } from './Screen';
import { SummaryBand } from './SummaryBand';

interface ScrollScreenProps extends ScreenProps {
  /** A Card that overlaps the header. */
  summary?: ReactNode;
  onRefresh?: () => unknown;
}

/** A screen of padded, scrolling content whose children are 12 points apart. */
export function ScrollScreen({ summary, onRefresh, children, ...screenProps }: ScrollScreenProps) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh, Boolean(summary));
  const paddingBottom = spacing.xl + (screenProps.footer ? 0 : bottomInset);

  return (
    <Screen {...screenProps}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {summary && <SummaryBand>{summary}</SummaryBand>}
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
