import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { sizes, spacing } from '../../constants/tokens';
import type { PlanStep } from '../../services/generated/schema';

interface StepRowProps {
  step: PlanStep;
  detailLineCount?: number;
  onToggle: () => void;
}

export function StepRow({ step, detailLineCount, onToggle }: StepRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={step.isDone}
      onPress={() => onToggle()}
      style={styles.row}
    >
      <Icon
        name={step.isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={step.isDone ? 'success' : 'secondaryText'}
        isInline
      />
      <View style={styles.text}>
        <AppText weight="semibold">{step.title}</AppText>
        <AppText variant="small" color="secondaryText" numberOfLines={detailLineCount}>
          {step.detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, paddingTop: 2 },
});
