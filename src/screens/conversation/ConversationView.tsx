import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { NoticeLine } from '../../components/common/NoticeLine';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { usePalette } from '../../contexts/PaletteContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { ApiError } from '../../services/apiError';
import type { Conversation } from '../../services/generated/schema';
import { selectHistory } from '../../store/chat/historiesSlice';
import { useAppSelector } from '../../store/hooks';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { ConversationPlaceholder } from './ConversationPlaceholder';
import { MessageList, type MessageListHandle } from './MessageList';
import { useTimeline } from './useTimeline';

interface ConversationViewProps {
  conversation: Conversation;
  isFetchSettled: boolean;
  error?: ApiError;
  onRetry: () => Promise<void>;
}

function getReadOnlyReason({ peer }: Conversation): string {
  return peer
    ? `You and ${peer.displayName} are no longer connected. You can read this chat, but not send messages.`
    : 'This account was deleted. You can read this chat, but not send messages.';
}

export function ConversationView(props: ConversationViewProps) {
  const { conversation, isFetchSettled, error, onRetry } = props;
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const listRef = useRef<MessageListHandle>(null);
  const history = useAppSelector((state) => selectHistory(state, conversation.id));
  const { items, unreadStart } = useTimeline(conversation, history, isFetchSettled);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the footer's own safe-area padding.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: palette.surface }]}
    >
      <Screen header={<ConversationHeader conversation={conversation} />}>
        {items.length > 0 ? (
          <MessageList
            ref={listRef}
            conversation={conversation}
            history={history}
            items={items}
            unreadStart={unreadStart}
          />
        ) : (
          <ConversationPlaceholder
            isEmpty={history !== undefined}
            error={error}
            onRetry={onRetry}
          />
        )}
        {conversation.canPost ? (
          <Composer
            conversationId={conversation.id}
            groupId={conversation.groupId}
            onSend={() => listRef.current?.scrollToLatest()}
          />
        ) : (
          <ScreenFooter>
            <NoticeLine icon="lock-closed-outline" text={getReadOnlyReason(conversation)} />
          </ScreenFooter>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
