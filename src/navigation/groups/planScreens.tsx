import { PlanCreateScreen } from '../../screens/plans/PlanCreateScreen';
import { PlanDetailScreen } from '../../screens/plans/PlanDetailScreen';
import { AppStack, EDGE_SWIPE_OPTIONS } from '../AppStack';

export const planScreens = (
  <AppStack.Group>
    <AppStack.Screen name="PlanCreate" component={PlanCreateScreen} />
    <AppStack.Screen name="PlanDetail" component={PlanDetailScreen} options={EDGE_SWIPE_OPTIONS} />
  </AppStack.Group>
);
