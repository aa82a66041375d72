import { DirectChatCreateScreen } from '../../screens/chats/DirectChatCreateScreen';
import { ConversationScreen } from '../../screens/conversation/ConversationScreen';
import { AppStack } from '../AppStack';

export const chatScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Conversation" getComponent={() => ConversationScreen} />
    <AppStack.Screen name="DirectChatCreate" getComponent={() => DirectChatCreateScreen} />
  </AppStack.Group>
);
