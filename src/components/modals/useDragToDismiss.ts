import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '../../constants/tokens';

/** Movement below this distance is left to the buttons in the dragged area. */
const ACTIVATION_DISTANCE = 8;
const DISMISSAL_DISTANCE = 96;
/** A release counts the distance that its velocity covers in this time, so a short flick dismisses. */
const PROJECTION_SECONDS = 0.15;

/** Returns a downward drag that calls `onDismiss`, and the style of the view that follows it. */
export function useDragToDismiss(onDismiss: () => unknown) {
  const offset = useSharedValue(0);

  function resetOffset() {
    'worklet';
    // withTiming skips the animation under Reduce Motion.
    offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
  }

  // The view stays mounted if the member chooses to keep unsaved input.
  async function dismissView() {
    await onDismiss();
    resetOffset();
  }

  const dragGesture = Gesture.Pan()
    .withTestId('drag-to-dismiss')
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const projectedDistance = translationY + velocityY * PROJECTION_SECONDS;
      if (isCompleted && projectedDistance > DISMISSAL_DISTANCE) scheduleOnRN(dismissView);
      else resetOffset();
    });

  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dragGesture, dragStyle };
}
