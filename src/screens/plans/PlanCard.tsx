import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconCircle } from '../../components/common/IconCircle';
import { IndeterminateBar } from '../../components/common/IndeterminateBar';
import { Pill } from '../../components/common/Pill';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Touchable } from '../../components/common/Touchable';
import { RowButton } from '../../components/lists/RowButton';
import { spacing } from '../../constants/tokens';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Plan } from '../../services/generated/schema';
import { formatCount, formatFractionAsPercent } from '../../utils/formatting';
import { formatMoney } from '../../utils/money';
import { countDoneSteps, formatPlanSubtitle, getChanceTone } from './planText';
import { usePlanActions } from './usePlanActions';

const STATUS_STYLES = {
  ready: { icon: 'flag', tone: 'accent', message: undefined },
  pending: { icon: 'sparkles', tone: 'highlight', message: 'Writing your plan…' },
  failed: { icon: 'alert-circle', tone: 'danger', message: 'We couldn’t finish this plan' },
} as const;

function StepProgress({ plan }: { plan: Plan }) {
  const doneCount = countDoneSteps(plan);
  const isComplete = doneCount === plan.steps.length;

  return (
    <>
      <ProgressBar
        label="Steps done"
        progress={doneCount / plan.steps.length}
        tone={isComplete ? 'success' : 'accent'}
      />
      <View style={styles.captions}>
        <AppText variant="caption" color="secondaryText">
          {doneCount} of {formatCount(plan.steps.length, 'step')} done
        </AppText>
        {plan.targetAmount && plan.currency && (
          <AppText variant="caption" color="secondaryText">
            Goal {formatMoney(plan.targetAmount, plan.currency)}
          </AppText>
        )}
      </View>
    </>
  );
}

export const PlanCard = memo(function PlanCard({ plan }: { plan: Plan }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { retryPlan, showPlanMenu } = usePlanActions();
  const { icon, tone, message } = STATUS_STYLES[plan.status];
  const probability = plan.projection?.successProbability;

  return (
    <Card style={!hasLargeText && styles.row}>
      <Touchable
        onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        onLongPress={() => showPlanMenu(plan)}
        style={[styles.content, !hasLargeText && styles.fill]}
      >
        <View style={styles.row}>
          <IconCircle icon={icon} tone={tone} />
          <View style={styles.heading}>
            <View style={styles.text}>
              <AppText weight="semibold" numberOfLines={2}>
                {plan.title}
              </AppText>
              <AppText variant="small" color="secondaryText">
                {message ?? formatPlanSubtitle(plan)}
              </AppText>
            </View>
            {plan.status === 'pending' && <Pill label="In progress" tone="highlight" />}
            {plan.status === 'ready' && probability !== undefined && (
              <Pill
                label={`${formatFractionAsPercent(probability)} chance`}
                tone={getChanceTone(probability)}
              />
            )}
          </View>
        </View>
        {plan.status === 'pending' && <IndeterminateBar />}
        {plan.status === 'ready' && <StepProgress plan={plan} />}
      </Touchable>
      {plan.status === 'failed' && (
        <RowButton
          key={plan.id}
          label="Retry"
          subject={plan.title}
          onPress={() => retryPlan(plan)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { gap: spacing.md },
  fill: { flex: 1 },
  // The pill wraps under the text where it would leave the text less than its basis.
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
