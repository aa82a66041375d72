import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import type { ValuationCurrencyTotal } from '../../services/generated/schema';
import { formatCount, formatFractionAsPercent } from '../../utils/formatting';
import { formatMoney } from '../../utils/money';
import { CATEGORY_STYLES, formatRange } from './valuationText';

/** A bar split by category, with a legend in the same order. */
function CategoryShares({ total }: { total: ValuationCurrencyTotal }) {
  const palette = usePalette();
  const shares = total.categories
    .filter(({ mid }) => Number(mid) > 0)
    .map(({ category, mid }) => ({
      label: CATEGORY_STYLES[category].label,
      color: palette[CATEGORY_STYLES[category].tone],
      share: Number(mid) / Number(total.mid),
    }));

  if (shares.length < 2) return null;

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ label, color, share }) => (
          <View key={label} style={[styles.segment, { flex: share, backgroundColor: color }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ label, color, share }) => (
          <View key={label} style={styles.legendEntry}>
            <View style={[styles.segment, { backgroundColor: color }]} />
            <AppText variant="caption" color="secondaryText">
              {label} {formatFractionAsPercent(share)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

interface TotalsCardProps {
  mainTotal: ValuationCurrencyTotal;
  /** Listed separately, since nothing is converted. */
  otherTotals: ValuationCurrencyTotal[];
}

export function TotalsCard({ mainTotal, otherTotals }: TotalsCardProps) {
  const { currency } = mainTotal;

  return (
    <Card>
      <View>
        <AppText variant="small" color="secondaryText">
          {otherTotals.length > 0 ? `Estimated value in ${currency}` : 'Total estimated value'}
        </AppText>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(mainTotal.mid, currency)}
        </AppText>
      </View>
      <CategoryShares total={mainTotal} />
      <AppText variant="small" color="secondaryText">
        Range {formatRange(mainTotal, currency)} · estimate only
      </AppText>
      {otherTotals.length > 0 && <Divider />}
      {otherTotals.map((total) => (
        <View key={total.currency} accessible style={styles.otherTotal}>
          <AppText variant="small" color="secondaryText">
            {formatCount(total.valuationCount, 'asset')} in {total.currency}
          </AppText>
          <AppText weight="semibold" isTabular>
            {formatMoney(total.mid, total.currency)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 10, height: 10, borderRadius: radii.full },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  otherTotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
