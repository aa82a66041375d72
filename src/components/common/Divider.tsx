import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/PaletteContext';

export function Divider() {
  const palette = usePalette();
  return <View style={[styles.divider, { backgroundColor: palette.border }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
