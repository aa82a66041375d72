import { useCallback, useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getConversationDetails, selectConversation } from '../../store/chat/conversationsSlice';
import { loadConversation } from '../../store/chat/conversationThunks';
import { useAppSelector } from '../../store/hooks';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { useChatRequest } from '../chats/useChatRequest';
import { ConversationPlaceholder } from './ConversationPlaceholder';
import { ConversationView } from './ConversationView';

export function ConversationScreen({ route }: AppScreenProps<'Conversation'>) {
  // A notification can change the parameter of an open screen, and no state may carry over.
  const { conversationId } = route.params;
  return <ConversationLoader key={conversationId} conversationId={conversationId} />;
}

function ConversationLoader({ conversationId }: { conversationId: string }) {
  const isOnline = useIsOnline();
  const conversation = useAppSelector((state) => {
    const heldConversation = selectConversation(state, conversationId);
    return heldConversation && getConversationDetails(heldConversation);
  }, shallowEqual);
  const { status, error, sendRequest } = useChatRequest();
  const fetchConversation = useCallback(
    () => sendRequest(loadConversation(conversationId)),
    [conversationId, sendRequest],
  );

  // This runs again when the network returns, and when the store drops the conversation, whose
  // refetch then gives the not-found error.
  const wasDropped = status === 'settled' && !conversation && !error;
  useEffect(() => void fetchConversation(), [fetchConversation, isOnline]);
  useEffect(() => {
    if (wasDropped) void fetchConversation();
  }, [fetchConversation, wasDropped]);

  if (!conversation) {
    return (
      <Screen header={<StackHeader title="Chat" />}>
        <ConversationPlaceholder error={error} onRetry={fetchConversation} />
      </Screen>
    );
  }
  return (
    <ConversationView
      conversation={conversation}
      isFetchSettled={status === 'settled'}
      error={error}
      onRetry={fetchConversation}
    />
  );
}
