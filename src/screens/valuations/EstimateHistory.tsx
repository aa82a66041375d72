import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Pill } from '../../components/common/Pill';
import { SectionHeading } from '../../components/common/SectionHeading';
import { RowGroup } from '../../components/lists/RowGroup';
import { spacing } from '../../constants/tokens';
import type { Valuation } from '../../services/generated/schema';
import { formatFullDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatRange } from './valuationText';

export function EstimateHistory({ history, currency }: Pick<Valuation, 'history' | 'currency'>) {
  return (
    <>
      <SectionHeading title="History" />
      <RowGroup>
        {history.map((estimate, index) => (
          <View key={estimate.estimatedAt} accessible style={styles.row}>
            <View style={styles.text}>
              <AppText variant="small" weight="medium">
                {formatFullDate(estimate.estimatedAt)}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {formatRange(estimate, currency)}
              </AppText>
            </View>
            <View style={styles.amount}>
              {index === 0 && history.length > 1 && <Pill label="Latest" />}
              <AppText weight="semibold" isTabular>
                {formatMoney(estimate.mid, currency)}
              </AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexBasis: 96 },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
