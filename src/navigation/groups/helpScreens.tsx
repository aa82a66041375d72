import { HelpArticleScreen } from '../../screens/help/HelpArticleScreen';
import { HelpCenterScreen } from '../../screens/help/HelpCenterScreen';
import { SupportTicketCreateScreen } from '../../screens/help/SupportTicketCreateScreen';
import { AppStack } from '../AppStack';

export const helpScreens = (
  <AppStack.Group>
    <AppStack.Screen name="HelpCenter" getComponent={() => HelpCenterScreen} />
    <AppStack.Screen name="HelpArticle" getComponent={() => HelpArticleScreen} />
    <AppStack.Screen name="SupportTicketCreate" getComponent={() => SupportTicketCreateScreen} />
  </AppStack.Group>
);
