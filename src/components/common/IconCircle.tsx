import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/palettes';
import { radii } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 44 }: IconCircleProps) {
  const palette = usePalette();

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: palette.tints[tone] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
