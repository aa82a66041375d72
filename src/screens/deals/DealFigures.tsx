import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Deal } from '../../services/generated/schema';
import { listDealFigures } from './dealText';

/** A deal's minimum, target return and closing date: in columns, or a line each when narrow. */
export function DealFigures({ deal }: { deal: Deal }) {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const figures = listDealFigures(deal);

  if (figures.length === 0) return null;

  return (
    <View
      style={[
        styles.figures,
        isNarrow ? styles.lines : styles.columns,
        { backgroundColor: palette.muted },
      ]}
    >
      {figures.map(({ label, value }) => (
        <View key={label} style={isNarrow && !hasLargeText ? styles.line : styles.column}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText
            weight="semibold"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.column}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { paddingVertical: 10, paddingHorizontal: spacing.md, borderRadius: radii.control },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  column: { maxWidth: '100%' },
  lines: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
