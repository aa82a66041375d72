import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CellContainer } from '../../components/lists/CellContainer';
import { LIST_DRAW_DISTANCE } from '../../constants/tokens';
import type { ConversationDetails } from '../../store/chat/conversationsSlice';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageImageViewer } from './MessageImageViewer';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { ReadMarkerTracker } from './ReadMarkerTracker';
import {
  getMessageKey,
  getRowContent,
  isStored,
  type Timeline,
  type TimelineMessage,
} from './timeline';
import { TimelineRow } from './TimelineRow';
import { TypingLine } from './TypingLine';
import { END_THRESHOLD, useListEnd } from './useListEnd';
import { useMessageSeek } from './useMessageSeek';
import { useOlderMessages } from './useOlderMessages';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

/** FlashList opens at the top of the last row, which may be taller than the screen. */
const BEYOND_END = { viewOffset: 1_000_000 };

/** A jump leaves spare rows in the recycling pool, and each older page renders all of them. */
const MAX_POOLED_ROW_COUNT = 4;

export interface MessageListHandle {
  scrollToLatest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  conversation: ConversationDetails;
  timeline: Timeline;
  startSequenceNumber: number;
  unreadStart?: number;
}

/** Rows of one type share a height estimate and a recycling pool. */
function getItemType(message: TimelineMessage): string {
  if (isStored(message) && message.dealId) return 'deal';
  return message.image ? 'image' : 'text';
}

export const MessageList = memo(function MessageList(props: MessageListProps) {
  const { ref, conversation, timeline, startSequenceNumber, unreadStart } = props;
  const { messages, currentUserId, firstUnreadId, hasOlderMessages } = timeline;
  const listRef = useRef<FlashListRef<TimelineMessage>>(null);
  const [isListReady, setIsListReady] = useState(false);
  const { isAtEnd, scrollToLatest, handleScroll, handleLayout } = useListEnd(listRef);
  const [viewedItemKey, setViewedItemKey] = useState<string>();
  const [initialIndex] = useState(() =>
    messages.findIndex((message) => isStored(message) && message.id === firstUnreadId),
  );

  const { hasFailed, loadOlderMessages } = useOlderMessages(conversation.id, startSequenceNumber);
  const { seekMessage, handleStartReached } = useMessageSeek({
    listRef,
    isListReady,
    messages,
    startSequenceNumber,
    initialSequenceNumber: unreadStart,
    loadOlderMessages,
  });
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<TimelineMessage>) => (
      <TimelineRow
        {...getRowContent(timeline, item, index)}
        conversation={conversation}
        currentUserId={timeline.currentUserId}
        onImagePress={setViewedItemKey}
        onQuotePress={seekMessage}
      />
    ),
    [conversation, seekMessage, timeline],
  );
  const header = useMemo(
    () => (
      <OlderMessagesStatus
        hasOlderMessages={hasOlderMessages}
        hasFailed={hasFailed}
        onRetry={loadOlderMessages}
      />
    ),
    [hasFailed, hasOlderMessages, loadOlderMessages],
  );
  const footer = useMemo(() => <TypingLine conversation={conversation} />, [conversation]);

  const getItemKey = (message: TimelineMessage) => getMessageKey(message, currentUserId);
  const viewedMessage =
    viewedItemKey && messages.find((message) => getItemKey(message) === viewedItemKey);

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={messages}
        drawDistance={LIST_DRAW_DISTANCE}
        maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
        renderItem={renderItem}
        CellRendererComponent={CellContainer}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        initialScrollIndex={initialIndex < 0 ? messages.length - 1 : initialIndex}
        initialScrollIndexParams={initialIndex < 0 ? BEYOND_END : undefined}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onLoad={() => setIsListReady(true)}
        onScroll={handleScroll}
        onStartReached={handleStartReached}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={footer}
        ListHeaderComponent={header}
      />
      {isAtEnd ? (
        <ReadMarkerTracker conversationId={conversation.id} />
      ) : (
        <JumpToLatestButton conversationId={conversation.id} onPress={scrollToLatest} />
      )}
      {viewedMessage && (
        <MessageImageViewer message={viewedMessage} onClose={() => setViewedItemKey(undefined)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
