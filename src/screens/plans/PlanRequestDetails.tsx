import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Icon } from '../../components/common/Icon';
import { SectionHeading } from '../../components/common/SectionHeading';
import { spacing } from '../../constants/tokens';
import type { Plan } from '../../services/generated/schema';

export function PlanRequestDetails({ plan }: { plan: Plan }) {
  return (
    <>
      <SectionHeading title="What you told us" />
      <Card>
        <AppText selectable variant="small" color="secondaryText">
          {plan.scenario}
        </AppText>
        <Divider />
        {plan.goals.map((goal, index) => (
          <View key={index} style={styles.goal}>
            <Icon name="flag-outline" size={18} color="accent" isInline />
            <AppText variant="small" weight="medium" style={styles.goalText}>
              {goal}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  goal: { flexDirection: 'row', gap: spacing.sm },
  goalText: { flex: 1 },
});
