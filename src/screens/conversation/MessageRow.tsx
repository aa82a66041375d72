import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { spacing } from '../../constants/tokens';
import type { MessageQuote } from '../../services/generated/schema';
import { BLOCKED_MESSAGE_TEXT, DELETED_MESSAGE_TEXT, getMemberName } from '../chats/chatText';
import { DealMessageCard } from '../deals/DealMessageCard';
import { MessageBubble } from './MessageBubble';
import { PlaceholderBubble } from './PlaceholderBubble';
import { SenderAvatar } from './SenderAvatar';
import { isPhotoMissing, isStored, type TimelineMessage } from './timeline';
import { useMessageActions } from './useMessageActions';

/** Every prop is a primitive or has a stable identity, so that the row renders only on a change. */
interface MessageRowProps {
  itemKey: string;
  message: TimelineMessage;
  isOwn: boolean;
  isGroupStart: boolean;
  /** Unset in a direct conversation. */
  groupId?: string;
  isSenderBlocked: boolean;
  isQuotedSenderBlocked: boolean;
  canPost: boolean;
  canDelete: boolean;
  onImagePress: (itemKey: string) => void;
  onQuotePress: (quote: MessageQuote) => void;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { itemKey, message, isOwn, isGroupStart, groupId, canPost, canDelete } = props;
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemKey]);
  const { canRetry, confirmDeletion, retryMessage, showActions } = useMessageActions(message, {
    canPost,
    canDelete,
    canReport: !isOwn,
  });

  const isCollapsed = props.isSenderBlocked && !isRevealed;
  const hasSenderColumn = groupId !== undefined && !isOwn;
  const dealId = isStored(message) ? message.dealId : undefined;
  const showsSender = hasSenderColumn && isGroupStart && !isCollapsed;
  const attributedMessage = showsSender && isStored(message) ? message : undefined;

  function renderContent() {
    if (isStored(message) && message.isDeleted) {
      return <PlaceholderBubble icon="trash-outline" text={DELETED_MESSAGE_TEXT} />;
    }
    if (isCollapsed) {
      return (
        <PlaceholderBubble
          icon="ban-outline"
          text={BLOCKED_MESSAGE_TEXT}
          onReveal={() => setIsRevealed(true)}
        />
      );
    }
    if (isStored(message) && dealId && groupId) {
      return (
        <DealMessageCard
          groupId={groupId}
          dealId={dealId}
          senderName={isOwn ? 'You' : getMemberName(message.sender)}
          onLongPress={showActions}
        />
      );
    }

    const openImage = message.image && (() => props.onImagePress(itemKey));
    return (
      <MessageBubble
        itemKey={itemKey}
        message={message}
        isOwn={isOwn}
        isGroupStart={isGroupStart}
        senderName={attributedMessage?.sender?.displayName}
        isQuotedSenderBlocked={props.isQuotedSenderBlocked}
        onPress={canRetry ? retryMessage : openImage}
        onLongPress={showActions}
        // A new object makes a second press on the same quote scroll again.
        onQuotePress={(quote) => props.onQuotePress({ ...quote })}
      />
    );
  }

  return (
    <View
      style={[
        styles.row,
        isOwn ? styles.own : styles.other,
        isGroupStart && styles.groupStart,
        dealId !== undefined && styles.wide,
      ]}
    >
      {hasSenderColumn && <SenderAvatar message={attributedMessage} />}
      {canRetry && (
        <IconButton icon="refresh" label="Retry" variant="danger" onPress={retryMessage} />
      )}
      {isPhotoMissing(message) && (
        <IconButton
          icon="trash-outline"
          label="Delete"
          variant="danger"
          onPress={confirmDeletion}
        />
      )}
      {renderContent()}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingTop: 3,
    paddingHorizontal: spacing.lg,
  },
  groupStart: { paddingTop: spacing.sm },
  own: { justifyContent: 'flex-end', paddingLeft: '16%' },
  other: { paddingRight: '14%' },
  wide: { paddingLeft: spacing.lg, paddingRight: spacing.lg },
});
