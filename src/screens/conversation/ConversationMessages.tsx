import type { Ref } from 'react';

import type { ApiError } from '../../services/apiError';
import type { ConversationDetails } from '../../store/chat/conversationsSlice';
import { selectHistory } from '../../store/chat/historiesSlice';
import { useAppSelector } from '../../store/hooks';
import { ConversationPlaceholder } from './ConversationPlaceholder';
import { MessageList, type MessageListHandle } from './MessageList';
import { useTimeline } from './useTimeline';

export interface ConversationProps {
  conversation: ConversationDetails;
  isFetchSettled: boolean;
  error?: ApiError;
  onRetry: () => Promise<void>;
}

export function ConversationMessages(
  props: ConversationProps & { listRef: Ref<MessageListHandle> },
) {
  const { conversation, isFetchSettled, error, onRetry, listRef } = props;
  const history = useAppSelector((state) => selectHistory(state, conversation.id));
  const { timeline, unreadStart } = useTimeline(conversation, history, isFetchSettled);

  if (timeline.messages.length === 0) {
    return (
      <ConversationPlaceholder isEmpty={history !== undefined} error={error} onRetry={onRetry} />
    );
  }
  return (
    <MessageList
      ref={listRef}
      conversation={conversation}
      timeline={timeline}
      startSequenceNumber={history?.startSequenceNumber ?? 0}
      unreadStart={unreadStart}
    />
  );
}
