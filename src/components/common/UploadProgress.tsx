import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { Button } from './Button';
import { TransferProgress } from './TransferProgress';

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
        <TransferProgress activity="Uploading" label={label} progress={progress} />
      </View>
      <Button variant="plain" size="compact" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
});
