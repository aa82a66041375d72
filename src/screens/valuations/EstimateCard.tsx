import { StyleSheet, View } from 'react-native';

import { RangeBar } from '../../components/charts/RangeBar';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { NoticeLine } from '../../components/common/NoticeLine';
import { Pill } from '../../components/common/Pill';
import { spacing } from '../../constants/tokens';
import type { ValuationEstimate } from '../../services/generated/schema';
import { formatMoney } from '../../utils/money';
import { CONFIDENCE_STYLES, ESTIMATE_NOTICE, formatRange } from './valuationText';

interface RangeEndProps {
  label: string;
  amount: string;
  align?: 'right';
}

function RangeEnd({ label, amount, align }: RangeEndProps) {
  return (
    <View accessible style={styles.rangeEnd}>
      <AppText variant="caption" color="secondaryText" align={align}>
        {label}
      </AppText>
      <AppText weight="semibold" align={align} isTabular>
        {amount}
      </AppText>
    </View>
  );
}

interface EstimateCardProps {
  estimate: ValuationEstimate;
  currency: string;
}

export function EstimateCard({ estimate, currency }: EstimateCardProps) {
  const { low, mid, high, confidence } = estimate;

  return (
    <Card>
      <View>
        <View style={styles.row}>
          <AppText variant="small" color="secondaryText">
            Estimated value
          </AppText>
          <Pill {...CONFIDENCE_STYLES[confidence]} />
        </View>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(mid, currency)}
        </AppText>
      </View>
      <RangeBar
        low={Number(low)}
        mid={Number(mid)}
        high={Number(high)}
        label={`From ${formatRange(estimate, currency)}, most likely ${formatMoney(mid, currency)}`}
      />
      <View style={styles.row}>
        <RangeEnd label="Low" amount={formatMoney(low, currency)} />
        <RangeEnd label="High" amount={formatMoney(high, currency)} align="right" />
      </View>
      <NoticeLine text={ESTIMATE_NOTICE} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  rangeEnd: { flexGrow: 1 },
});
