import { ValuationCreateScreen } from '../../screens/valuations/ValuationCreateScreen';
import { ValuationDetailScreen } from '../../screens/valuations/ValuationDetailScreen';
import { ValuationRerunScreen } from '../../screens/valuations/ValuationRerunScreen';
import { AppStack } from '../AppStack';

export const valuationScreens = (
  <AppStack.Group>
    <AppStack.Screen name="ValuationCreate" getComponent={() => ValuationCreateScreen} />
    <AppStack.Screen name="ValuationDetail" getComponent={() => ValuationDetailScreen} />
    <AppStack.Screen name="ValuationRerun" getComponent={() => ValuationRerunScreen} />
  </AppStack.Group>
);
