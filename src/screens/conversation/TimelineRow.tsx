import { memo } from 'react';

import type { MessageQuote } from '../../services/generated/schema';
import type { ConversationDetails } from '../../store/chat/conversationsSlice';
import { GroupFooter } from './GroupFooter';
import { MessageRow } from './MessageRow';
import { isStored, type RowContent } from './timeline';
import { DaySeparator, UnreadDivider } from './TimelineDividers';

interface TimelineRowProps extends RowContent {
  conversation: ConversationDetails;
  currentUserId: string;
  onImagePress: (itemKey: string) => void;
  onQuotePress: (quote: MessageQuote) => void;
}

/** One item of the list: a message with its dividers, and the footer of a group that it ends. */
export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps) {
  const { conversation, currentUserId, onImagePress, onQuotePress, ...row } = props;
  const { blockedUserIds, canPost, group, groupId } = conversation;
  const { message } = row;
  const isBlocked = (userId = '') => blockedUserIds.includes(userId);

  return (
    <>
      {row.isConversationStart && <DaySeparator time={row.time} />}
      {row.isFirstUnread && <UnreadDivider />}
      <MessageRow
        itemKey={row.itemKey}
        message={message}
        isOwn={row.isOwn}
        isGroupStart={row.isGroupStart}
        groupId={groupId}
        isSenderBlocked={isStored(message) && isBlocked(message.senderId)}
        isQuotedSenderBlocked={isBlocked(message.replyTo?.sender?.id)}
        canPost={canPost}
        canDelete={row.isOwn || group?.ownerId === currentUserId}
        onImagePress={onImagePress}
        onQuotePress={onQuotePress}
      />
      {row.isGroupEnd && <GroupFooter row={row} isInGroup={Boolean(group)} />}
      {row.nextDayTime !== undefined && <DaySeparator time={row.nextDayTime} />}
    </>
  );
});
