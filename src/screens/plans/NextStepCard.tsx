import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Pill } from '../../components/common/Pill';
import { spacing } from '../../constants/tokens';
import { useSnackbar } from '../../contexts/SnackbarContext';
import type { Plan, PlanStep } from '../../services/generated/schema';
import { StepRow } from './StepRow';
import { usePlanActions } from './usePlanActions';

export function NextStepCard({ plan, step }: { plan: Plan; step: PlanStep }) {
  const showSnackbar = useSnackbar();
  const { setStepDone } = usePlanActions();

  // The following step takes this one's position at once, so a mistaken tap needs an undo.
  async function completeStep() {
    if (await setStepDone(plan, step, true)) {
      showSnackbar({
        kind: 'success',
        message: `Done: ${step.title}`,
        action: { label: 'Undo', onPress: () => setStepDone(plan, step, false) },
      });
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="small" color="secondaryText">
          Your next step
        </AppText>
        <View style={styles.planName}>
          <Pill label={plan.title} />
        </View>
      </View>
      <StepRow step={step} detailLineCount={2} onToggle={completeStep} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  planName: { maxWidth: '55%' },
});
