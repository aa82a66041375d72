import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { useBottomInset } from '../../hooks/useBottomInset';

export function ScreenFooter(viewProps: Pick<ViewProps, 'children' | 'onLayout'>) {
  const palette = usePalette();
  const bottomInset = useBottomInset();

  return (
    <View
      {...viewProps}
      style={[
        styles.footer,
        {
          backgroundColor: palette.surface,
          borderColor: palette.border,
          paddingBottom: bottomInset + spacing.md,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
