import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { NoticeLine } from '../../components/common/NoticeLine';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Slider } from '../../components/common/Slider';
import { spacing } from '../../constants/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatMoney } from '../../utils/money';
import type { ProjectedPlan, useWhatIfProjection } from './useWhatIfProjection';

const SLIDER_LABEL = 'What if I save each month';

interface WhatIfControlsProps {
  plan: ProjectedPlan;
  whatIf: ReturnType<typeof useWhatIfProjection>;
}

function describeRequiredContribution(amount: string, currency: string): string {
  return Number(amount) === 0
    ? 'Your savings so far already give at least an 80% chance.'
    : `${formatMoney(Math.ceil(Number(amount)), currency)} a month gives an 80% chance of your goal.`;
}

export function WhatIfControls({ plan, whatIf }: WhatIfControlsProps) {
  const isOnline = useIsOnline();
  const { requiredMonthlyContribution } = plan.projection;
  const contributionText = formatMoney(whatIf.contribution, plan.currency);
  const plannedText = formatMoney(plan.monthlyContribution, plan.currency);

  return (
    <View style={styles.container}>
      <View>
        <View aria-hidden style={styles.labelRow}>
          <AppText variant="small" color="secondaryText">
            {SLIDER_LABEL}
          </AppText>
          <AppText
            weight="bold"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.amount}
          >
            {contributionText}
          </AppText>
        </View>
        <Slider
          {...whatIf.sliderRange}
          label={SLIDER_LABEL}
          value={whatIf.contribution}
          valueText={contributionText}
          disabled={!isOnline}
          onChange={whatIf.setContribution}
        />
      </View>
      {requiredMonthlyContribution !== undefined && (
        <NoticeLine
          icon="flag"
          tone="success"
          text={describeRequiredContribution(requiredMonthlyContribution, plan.currency)}
        />
      )}
      <OfflineNotice text="Trying other amounts needs an internet connection." />
      {whatIf.hasFailed && (
        <NoticeLine
          icon="alert-circle"
          tone="danger"
          text={`We couldn’t work out that amount. The chart shows ${plannedText} a month.`}
        />
      )}
      {whatIf.isChanged && (
        <Button
          label={`Reset to ${plannedText}`}
          variant="secondary"
          size="compact"
          onPress={whatIf.resetContribution}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  amount: { maxWidth: '100%' },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
