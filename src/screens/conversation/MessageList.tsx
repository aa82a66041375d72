import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIST_DRAW_DISTANCE } from '../../constants/tokens';
import { useCurrentUser } from '../../hooks/useSession';
import type { Conversation } from '../../services/generated/schema';
import type { MessageHistory } from '../../store/chat/historiesSlice';
import { GroupFooter } from './GroupFooter';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageImageViewer } from './MessageImageViewer';
import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { isStored, type TimelineItem } from './timeline';
import { DaySeparator, UnreadDivider } from './TimelineDividers';
import { TypingLine } from './TypingLine';
import { END_THRESHOLD, useListEnd } from './useListEnd';
import { useMessageSeek } from './useMessageSeek';
import { useOlderMessages } from './useOlderMessages';
import { useReadMarker } from './useReadMarker';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

export interface MessageListHandle {
  scrollToLatest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  conversation: Conversation;
  history?: MessageHistory;
  items: TimelineItem[];
  unreadStart?: number;
}

const getItemKey = (item: TimelineItem) => item.key;
const getItemType = (item: TimelineItem) => item.type;

export function MessageList({ ref, conversation, history, items, unreadStart }: MessageListProps) {
  const { blockedUserIds, canPost, group } = conversation;
  const currentUser = useCurrentUser();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [isListReady, setIsListReady] = useState(false);
  const { isAtEnd, scrollToLatest, handleScroll, handleLayout } = useListEnd(listRef);
  const [viewedItemKey, setViewedItemKey] = useState<string>();
  const [initialIndex] = useState(() => items.findIndex(({ type }) => type === 'unread'));

  const startSequenceNumber = history?.startSequenceNumber ?? 0;
  const hasOlderMessages = startSequenceNumber > 0;
  const { hasFailed, loadOlderMessages } = useOlderMessages(conversation.id, hasOlderMessages);
  const seekMessage = useMessageSeek({
    listRef,
    isListReady,
    items,
    startSequenceNumber,
    initialSequenceNumber: unreadStart,
    loadOlderMessages,
  });
  useReadMarker(conversation, history, isAtEnd);
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  function renderItem({ item }: ListRenderItemInfo<TimelineItem>) {
    if (item.type === 'day') return <DaySeparator time={item.time} />;
    if (item.type === 'unread') return <UnreadDivider />;
    if (item.type === 'footer') return <GroupFooter item={item} isInGroup={Boolean(group)} />;

    const { message } = item;
    const isBlocked = (userId = '') => blockedUserIds.includes(userId);
    return (
      <MessageRow
        itemKey={item.key}
        message={message}
        isOwn={item.isOwn}
        isGroupStart={item.isGroupStart}
        groupId={conversation.groupId}
        isSenderBlocked={isStored(message) && isBlocked(message.senderId)}
        isQuotedSenderBlocked={isBlocked(message.replyTo?.sender?.id)}
        canPost={canPost}
        canDelete={item.isOwn || group?.ownerId === currentUser.id}
        onImagePress={setViewedItemKey}
        onQuotePress={seekMessage}
      />
    );
  }

  const viewedItem = viewedItemKey && items.find(({ key }) => key === viewedItemKey);

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={items}
        drawDistance={LIST_DRAW_DISTANCE}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        initialScrollIndex={initialIndex < 0 ? undefined : initialIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onLoad={() => setIsListReady(true)}
        onScroll={handleScroll}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={<TypingLine conversation={conversation} />}
        ListHeaderComponent={
          <OlderMessagesStatus
            hasOlderMessages={hasOlderMessages}
            hasFailed={hasFailed}
            onRetry={loadOlderMessages}
          />
        }
      />
      {!isAtEnd && (
        <JumpToLatestButton unreadCount={conversation.unreadCount} onPress={scrollToLatest} />
      )}
      {viewedItem && viewedItem.type === 'message' && (
        <MessageImageViewer
          message={viewedItem.message}
          onClose={() => setViewedItemKey(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
