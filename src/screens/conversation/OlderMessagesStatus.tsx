import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { sizes } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';

interface OlderMessagesStatusProps {
  hasOlderMessages: boolean;
  hasFailed: boolean;
  onRetry: () => unknown;
}

/** The top of the list. Its height is constant, so a change of state moves no message. */
export function OlderMessagesStatus(props: OlderMessagesStatusProps) {
  const { hasOlderMessages, hasFailed, onRetry } = props;
  const palette = usePalette();

  return (
    <View style={styles.frame}>
      {hasOlderMessages && hasFailed && (
        <Button
          label="Load earlier messages"
          icon="refresh"
          variant="plain"
          size="compact"
          onPress={onRetry}
        />
      )}
      {hasOlderMessages && !hasFailed && (
        <ActivityIndicator aria-label="Loading earlier messages" color={palette.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
