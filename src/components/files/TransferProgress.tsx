import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

interface TransferProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

/** A labelled bar with its percentage, for an upload or a download. */
export function TransferProgress({ label, progress }: TransferProgressProps) {
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="small" weight="medium">
          {label}
        </AppText>
        <AppText variant="small" color="secondaryText" isTabular>
          {Math.round(progress * 100)}%
        </AppText>
      </View>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
