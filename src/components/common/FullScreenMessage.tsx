import { StatusBar } from 'expo-status-bar';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { EmptyPlaceholder } from './EmptyPlaceholder';

/** An opaque screen with one message, for states outside the navigator. */
export function FullScreenMessage(props: ComponentProps<typeof EmptyPlaceholder>) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <EmptyPlaceholder {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
