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
      component={DealAttachmentScreen}
      options={EDGE_SWIPE_OPTIONS}
    />
    <AppStack.Screen name="DealCreate" component={DealCreateScreen} />
    <AppStack.Screen name="DealDetail" component={DealDetailScreen} />
    <AppStack.Screen name="DealEdit" component={DealEditScreen} />
    <AppStack.Screen name="DealInterests" component={DealInterestsScreen} />
  </AppStack.Group>
);
