import { StyleSheet, View, type ViewProps } from 'react-native';

import { elevations, radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';

/** A padded surface whose children are 12 points apart. */
export function Card({ style, ...viewProps }: ViewProps) {
  const palette = usePalette();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: palette.surface, borderColor: palette.border },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: elevations.card,
  },
});
