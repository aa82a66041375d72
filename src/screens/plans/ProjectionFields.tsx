import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { AmountField } from '../../components/forms/AmountField';
import { CurrencyField } from '../../components/forms/CurrencyField';
import { spacing } from '../../constants/tokens';
import type { PlanFormValues } from './planForm';

export function ProjectionFields({ control }: { control: Control<PlanFormValues> }) {
  const currency = useWatch({ control, name: 'currency' });
  const amountProps = { control, currency };

  return (
    <Card>
      <View>
        <AppText role="heading" weight="semibold">
          Add numbers for a projection
        </AppText>
        <AppText variant="small" color="secondaryText">
          Optional. See your chance of reaching the goal.
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.cell}>
          <AmountField {...amountProps} name="initialBalance" label="Saved so far" />
        </View>
        <View style={styles.cell}>
          <AmountField {...amountProps} name="monthlyContribution" label="Each month" />
        </View>
      </View>
      <AmountField {...amountProps} name="targetAmount" label="Goal amount" />
      <CurrencyField control={control} name="currency" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: 140 },
});
