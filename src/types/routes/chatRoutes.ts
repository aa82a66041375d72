export type ChatRoutes = {
  Conversation: { conversationId: string };
  DirectChatCreate: undefined;
};
