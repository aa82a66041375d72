import { StyleSheet, View } from 'react-native';

import { elevations, opacities, radii, sizes } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { ScrubArea } from './ScrubArea';

const THUMB_SIZE = 26;

interface SliderProps {
  label: string;
  value: number;
  /** What screen readers announce for `value`. */
  valueText: string;
  /** A multiple of `step`. The minimum is 0. */
  maximum: number;
  step: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function Slider({ value, maximum, step, onChange, ...scrubProps }: SliderProps) {
  const palette = usePalette();
  const fraction = Math.min(value / maximum, 1);

  return (
    <ScrubArea
      {...scrubProps}
      index={value / step}
      maxIndex={Math.round(maximum / step)}
      onIndexChange={(index) => onChange(index * step)}
      style={[styles.area, scrubProps.disabled && styles.disabled]}
    >
      <View style={[styles.track, { backgroundColor: palette.border }]}>
        <View
          style={[styles.track, { width: `${fraction * 100}%`, backgroundColor: palette.accent }]}
        />
      </View>
      <View
        style={[
          styles.thumb,
          {
            left: `${fraction * 100}%`,
            marginLeft: -fraction * THUMB_SIZE,
            backgroundColor: palette.onFilled,
          },
        ]}
      />
    </ScrubArea>
  );
}

const styles = StyleSheet.create({
  area: { height: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: opacities.disabled },
  track: { height: 8, borderRadius: radii.full },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    boxShadow: elevations.raised,
  },
});
