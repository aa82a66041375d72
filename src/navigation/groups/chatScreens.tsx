import { DirectChatCreateScreen } from '../../screens/chats/DirectChatCreateScreen';
import { ConversationScreen } from '../../screens/conversation/ConversationScreen';
import { AppStack } from '../AppStack';

export const chatScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Conversation" component={ConversationScreen} />
    <AppStack.Screen name="DirectChatCreate" component={DirectChatCreateScreen} />
  </AppStack.Group>
);
