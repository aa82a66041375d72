import { HelpArticleScreen } from '../../screens/help/HelpArticleScreen';
import { HelpCenterScreen } from '../../screens/help/HelpCenterScreen';
import { SupportTicketCreateScreen } from '../../screens/help/SupportTicketCreateScreen';
import { AppStack } from '../AppStack';

export const helpScreens = (
  <AppStack.Group>
    <AppStack.Screen name="HelpCenter" component={HelpCenterScreen} />
    <AppStack.Screen name="HelpArticle" component={HelpArticleScreen} />
    <AppStack.Screen name="SupportTicketCreate" component={SupportTicketCreateScreen} />
  </AppStack.Group>
);
