import { useController, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { playHaptic } from '../../utils/haptics';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import type { FieldProps } from './FieldFrame';

/** The size of a long press's step, which makes a wide range quick to cross. */
const LARGE_STEP = 5;

interface StepperFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'hint'
> {
  minimum: number;
  maximum: number;
  formatValue?: (value: number) => string;
}

export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  minimum,
  maximum,
  formatValue = String,
}: StepperFieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  const value: number = field.value;

  function changeValue(delta: number) {
    const nextValue = Math.min(Math.max(value + delta, minimum), maximum);
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    field.onChange(nextValue);
  }

  return (
    <View style={styles.row}>
      <AppText variant="small" weight="semibold" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          variant="tinted"
          disabled={value <= minimum}
          onPress={() => changeValue(-1)}
          onLongPress={() => changeValue(-LARGE_STEP)}
        />
        <AppText weight="semibold" align="center" isTabular style={styles.value}>
          {formatValue(value)}
        </AppText>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          variant="tinted"
          disabled={value >= maximum}
          onPress={() => changeValue(1)}
          onLongPress={() => changeValue(LARGE_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { minWidth: 72 },
});
