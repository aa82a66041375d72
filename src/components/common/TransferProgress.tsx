import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface TransferProgressProps {
  /** Precedes the percentage, as in `Uploading 40%`. */
  activity: string;
  /** The name that screen readers announce. */
  label?: string;
  /** From 0 to 1. */
  progress: number;
}

export function TransferProgress({ activity, label = activity, progress }: TransferProgressProps) {
  return (
    <View style={styles.container}>
      <AppText variant="small" color="secondaryText" isTabular>
        {activity} {Math.round(progress * 100)}%
      </AppText>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
