import { ValuationCreateScreen } from '../../screens/valuations/ValuationCreateScreen';
import { ValuationDetailScreen } from '../../screens/valuations/ValuationDetailScreen';
import { ValuationRerunScreen } from '../../screens/valuations/ValuationRerunScreen';
import { AppStack } from '../AppStack';

export const valuationScreens = (
  <AppStack.Group>
    <AppStack.Screen name="ValuationCreate" component={ValuationCreateScreen} />
    <AppStack.Screen name="ValuationDetail" component={ValuationDetailScreen} />
    <AppStack.Screen name="ValuationRerun" component={ValuationRerunScreen} />
  </AppStack.Group>
);
