import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { NoticeLine } from '../../components/common/NoticeLine';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { usePalette } from '../../contexts/PaletteContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { ConversationDetails } from '../../store/chat/conversationsSlice';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { ConversationMessages, type ConversationProps } from './ConversationMessages';
import type { MessageListHandle } from './MessageList';

function getReadOnlyReason({ peer }: ConversationDetails): string {
  return peer
    ? `You and ${peer.displayName} are no longer connected. You can read this chat, but not send messages.`
    : 'This account was deleted. You can read this chat, but not send messages.';
}

/** The frame around the messages. A message or a read marker does not render it again. */
export function ConversationView(props: ConversationProps) {
  const { conversation } = props;
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const listRef = useRef<MessageListHandle>(null);
  const scrollToLatest = useCallback(() => listRef.current?.scrollToLatest(), []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the footer's own safe-area padding.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: palette.surface }]}
    >
      <Screen header={<ConversationHeader conversation={conversation} />}>
        <ConversationMessages {...props} listRef={listRef} />
        {conversation.canPost ? (
          <Composer
            conversationId={conversation.id}
            groupId={conversation.groupId}
            onSend={scrollToLatest}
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
