import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';

interface UploadProgressProps {
  /** The name that screen readers announce. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function UploadProgress({ label, progress, onCancel }: UploadProgressProps) {
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="small" color="secondaryText" isTabular>
          Uploading {Math.round(progress * 100)}%
        </AppText>
        <ProgressBar label={label} progress={progress} />
      </View>
      <Button variant="plain" size="compact" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs },
});
