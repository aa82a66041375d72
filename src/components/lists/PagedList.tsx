import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LIST_DRAW_DISTANCE, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getErrorMessage } from '../../services/apiError';
import { Callout } from '../common/Callout';
import { ErrorPlaceholder } from '../common/ErrorPlaceholder';
import { SummaryBand } from '../layout/SummaryBand';
import { CellContainer } from './CellContainer';
import { ListCell, type ListLayout } from './ListCell';
import { ListSkeleton } from './ListSkeleton';

/** The part of an RTK Query result that a list uses. The paging members are optional. */
interface ListQuery {
  data?: unknown;
  error?: unknown;
  refetch: () => unknown;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface PagedListProps<Item> {
  query: ListQuery;
  items: readonly Item[];
  /** In a long list, keep its identity stable, so that a page's arrival renders no loaded row. */
  renderItem: (item: Item) => ReactElement;
  keyExtractor: (item: Item) => string;
  /** Shown when the query has succeeded without items. */
  empty: ReactNode;
  layout?: ListLayout;
  /** Consecutive items with one title form a section under that heading. */
  getSectionTitle?: (item: Item) => string;
  /** A Card that overlaps the screen's header. */
  summary?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces `query.refetch` for pull to refresh, where the screen has several queries. */
  onRefresh?: () => unknown;
}

// A new first item must come into view, which FlashList's default scroll anchoring prevents.
const SCROLL_ANCHORING = { disabled: true };

/** A jump through a long list mounts extra rows, which would otherwise stay for recycling. */
const MAX_RECYCLED_ROW_COUNT = 10;

/** A virtualized list with pull to refresh, paging, and its loading, error and empty states. */
export function PagedList<Item>({
  query,
  items,
  renderItem,
  keyExtractor,
  empty,
  layout = 'rows',
  getSectionTitle,
  summary,
  header,
  footer,
  onRefresh = query.refetch,
}: PagedListProps<Item>) {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh, Boolean(summary));
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  const retryQuery = async () => query.refetch();
  const hasStaleData = isOnline && query.data !== undefined && query.error !== undefined;

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage?.();
    }
  }

  const renderCell = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => {
      const sectionTitle = getSectionTitle?.(item);
      const isOutsideSection = (neighbor: Item | undefined) =>
        neighbor === undefined || getSectionTitle?.(neighbor) !== sectionTitle;

      return (
        <ListCell
          item={item}
          renderItem={renderItem}
          layout={layout}
          sectionTitle={sectionTitle}
          isFirst={isOutsideSection(items[index - 1])}
          isLast={isOutsideSection(items[index + 1])}
        />
      );
    },
    [getSectionTitle, items, layout, renderItem],
  );

  function renderPlaceholder() {
    if (query.data !== undefined) {
      return empty;
    }
    return query.error ? (
      <ErrorPlaceholder message={getErrorMessage(query.error)} onRetry={retryQuery} />
    ) : (
      <ListSkeleton layout={layout} />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      drawDistance={LIST_DRAW_DISTANCE}
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
      renderItem={renderCell}
      CellRendererComponent={CellContainer}
      keyExtractor={keyExtractor}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={items.length === 0 ? styles.grow : undefined}
      ListHeaderComponent={
        <View style={[styles.header, Boolean(summary || header || hasStaleData) && styles.spaced]}>
          {summary && <SummaryBand>{summary}</SummaryBand>}
          {hasStaleData && (
            <Callout
              tone="warning"
              message={getErrorMessage(query.error)}
              action={{ label: 'Retry', onPress: retryQuery }}
            />
          )}
          {header}
        </View>
      }
      ListEmptyComponent={<View style={[styles.padded, styles.grow]}>{renderPlaceholder()}</View>}
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.lg }]}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading more" color={palette.accent} />
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  padded: { paddingHorizontal: spacing.lg },
  spaced: { paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
