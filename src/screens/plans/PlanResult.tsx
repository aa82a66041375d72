import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { SectionHeading } from '../../components/common/SectionHeading';
import { RowGroup } from '../../components/lists/RowGroup';
import { spacing } from '../../constants/tokens';
import type { Plan } from '../../services/generated/schema';
import { countDoneSteps } from './planText';
import { StepRow } from './StepRow';
import { usePlanActions } from './usePlanActions';

/** The steps and assumptions of a plan's latest result. */
export function PlanResult({ plan }: { plan: Plan }) {
  const { setStepDone } = usePlanActions();

  return (
    <>
      <SectionHeading
        title="Steps"
        trailing={
          <AppText variant="small" weight="semibold" color="accent">
            {countDoneSteps(plan)} of {plan.steps.length} done
          </AppText>
        }
      />
      <RowGroup>
        {plan.steps.map((step) => (
          <StepRow
            key={step.order}
            step={step}
            onToggle={() => setStepDone(plan, step, !step.isDone)}
          />
        ))}
      </RowGroup>
      {plan.assumptions.length > 0 && (
        <>
          <SectionHeading title="Assumptions" />
          <Card>
            {plan.assumptions.map((assumption, index) => (
              <View key={index} style={styles.assumption}>
                <AppText aria-hidden variant="small" color="accent">
                  •
                </AppText>
                <AppText variant="small" color="secondaryText" style={styles.assumptionText}>
                  {assumption}
                </AppText>
              </View>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  assumption: { flexDirection: 'row', gap: spacing.sm },
  assumptionText: { flex: 1 },
});
