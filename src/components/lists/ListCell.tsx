import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { SectionHeading } from '../common/SectionHeading';
import { GroupedRow } from './GroupedRow';

/** `rows` joins the items into one card; `cards` spaces out items that draw their own. */
export type ListLayout = 'rows' | 'cards';

interface ListCellProps<Item> {
  item: Item;
  renderItem: (item: Item) => ReactElement;
  layout: ListLayout;
  sectionTitle: string | undefined;
  /** The item's position in its section. */
  isFirst: boolean;
  isLast: boolean;
}

function UnmemoizedListCell<Item>(props: ListCellProps<Item>) {
  const { item, renderItem, layout, sectionTitle, isFirst, isLast } = props;

  return (
    <View style={[styles.cell, (isLast || layout === 'cards') && styles.spaced]}>
      {isFirst && sectionTitle !== undefined && (
        <View style={styles.spaced}>
          <SectionHeading title={sectionTitle} />
        </View>
      )}
      {layout === 'cards' ? (
        renderItem(item)
      ) : (
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          {renderItem(item)}
        </GroupedRow>
      )}
    </View>
  );
}

/** One item of a PagedList. The assertion restores the type parameter, which `memo` drops. */
export const ListCell = memo(UnmemoizedListCell) as typeof UnmemoizedListCell;

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.lg },
  spaced: { paddingBottom: spacing.md },
});
