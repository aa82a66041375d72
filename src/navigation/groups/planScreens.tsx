import { PlanCreateScreen } from '../../screens/plans/PlanCreateScreen';
import { PlanDetailScreen } from '../../screens/plans/PlanDetailScreen';
import { AppStack } from '../AppStack';

export const planScreens = (
  <AppStack.Group>
    <AppStack.Screen name="PlanCreate" component={PlanCreateScreen} />
    <AppStack.Screen
      name="PlanDetail"
      component={PlanDetailScreen}
      // The chart and the slider take horizontal drags, so only the screen's edge swipes back.
      options={{ fullScreenGestureEnabled: false }}
    />
  </AppStack.Group>
);
