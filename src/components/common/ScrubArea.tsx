import { useState, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Movement below this distance is left to the scroll view around the area. */
const ACTIVATION_DISTANCE = 6;

const accessibilityActions = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubAreaProps extends PropsWithChildren, Pick<ViewProps, 'style'> {
  label: string;
  /** What screen readers announce for `index`. */
  valueText: string;
  index: number;
  maxIndex: number;
  onIndexChange: (index: number) => void;
  disabled?: boolean;
}

/** Maps taps, horizontal drags and screen-reader adjustments to an integer from 0 to `maxIndex`. */
export function ScrubArea({
  label,
  valueText,
  index,
  maxIndex,
  onIndexChange,
  disabled = false,
  ...viewProps
}: ScrubAreaProps) {
  const [width, setWidth] = useState(1);

  function changeIndex(position: number) {
    const nextIndex = Math.min(Math.max(Math.round(position), 0), maxIndex);
    if (!disabled && nextIndex !== index) {
      onIndexChange(nextIndex);
    }
  }

  const handleTouch = ({ x }: { x: number }) => changeIndex((x / width) * maxIndex);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(ACTIVATION_DISTANCE).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...viewProps}
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={disabled}
        aria-valuemin={0}
        aria-valuemax={maxIndex}
        aria-valuenow={Math.round(index)}
        aria-valuetext={valueText}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={({ nativeEvent }) =>
          changeIndex(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      />
    </GestureDetector>
  );
}
