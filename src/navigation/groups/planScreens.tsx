import { PlanCreateScreen } from '../../screens/plans/PlanCreateScreen';
import { PlanDetailScreen } from '../../screens/plans/PlanDetailScreen';
import { AppStack, EDGE_SWIPE_OPTIONS } from '../AppStack';

export const planScreens = (
  <AppStack.Group>
    <AppStack.Screen name="PlanCreate" getComponent={() => PlanCreateScreen} />
    <AppStack.Screen
      name="PlanDetail"
      getComponent={() => PlanDetailScreen}
      options={EDGE_SWIPE_OPTIONS}
    />
  </AppStack.Group>
);
