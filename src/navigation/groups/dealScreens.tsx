import { DealAttachmentScreen } from '../../screens/deals/DealAttachmentScreen';
import { DealCreateScreen } from '../../screens/deals/DealCreateScreen';
import { DealDetailScreen } from '../../screens/deals/DealDetailScreen';
import { DealEditScreen } from '../../screens/deals/DealEditScreen';
import { DealInterestsScreen } from '../../screens/deals/DealInterestsScreen';
import { AppStack, EDGE_SWIPE_OPTIONS } from '../AppStack';

export const dealScreens = (
  <AppStack.Group>
    <AppStack.Screen
      name="DealAttachment"
      getComponent={() => DealAttachmentScreen}
      options={EDGE_SWIPE_OPTIONS}
    />
    <AppStack.Screen name="DealCreate" getComponent={() => DealCreateScreen} />
    <AppStack.Screen name="DealDetail" getComponent={() => DealDetailScreen} />
    <AppStack.Screen name="DealEdit" getComponent={() => DealEditScreen} />
    <AppStack.Screen name="DealInterests" getComponent={() => DealInterestsScreen} />
  </AppStack.Group>
);
