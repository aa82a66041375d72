import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { CountBadge } from '../../components/common/CountBadge';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/lists/ListRow';
import type { SheetAction } from '../../components/modals/ActionSheet';
import { spacing } from '../../constants/tokens';
import { useDateRollover } from '../../contexts/CalendarDateContext';
import { useActionSheet } from '../../contexts/DialogContext';
import type { Conversation } from '../../services/generated/schema';
import { conversationRead, selectConversation } from '../../store/chat/conversationsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatRecentTimestamp } from '../../utils/dates';
import { getConversationTitle } from './chatText';
import { useConversationActions } from './useConversationActions';
import { useConversationPreview } from './useConversationPreview';

export const ConversationRow = memo(function ConversationRow(props: { conversationId: string }) {
  const conversation = useAppSelector((state) => selectConversation(state, props.conversationId));
  return conversation && <ConversationRowContent conversation={conversation} />;
});

function ConversationRowContent({ conversation }: { conversation: Conversation }) {
  const { id: conversationId, group, peer, isMuted, lastMessage, unreadCount } = conversation;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const { muteAction, detailsAction } = useConversationActions(conversation);
  const preview = useConversationPreview(conversation);
  useDateRollover();

  const title = getConversationTitle(conversation);
  const time = formatRecentTimestamp(conversation.lastMessageAt);
  const isUnread = unreadCount > 0;
  const labelParts = [
    title,
    isUnread && `${unreadCount} unread`,
    isMuted && 'muted',
    `${preview.prefix ?? ''}${preview.text}`,
    time,
  ];

  function showActions() {
    const actions: SheetAction[] = [muteAction];
    if (isUnread && lastMessage) {
      const { sequenceNumber } = lastMessage;
      const onPress = () => dispatch(conversationRead({ conversationId, sequenceNumber }));
      actions.unshift({ label: 'Mark as read', icon: 'checkmark-done', onPress });
    }
    if (detailsAction) actions.push(detailsAction);
    showActionSheet({ title, actions });
  }

  return (
    <ListRow
      title={title}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId })}
      onLongPress={showActions}
      leading={<Avatar name={title} photo={(group ?? peer)?.photo} icon={group && 'people'} />}
      subtitle={
        <AppText variant="small" color={preview.color ?? 'secondaryText'} numberOfLines={1}>
          {preview.prefix && (
            <AppText variant="small" weight="medium" color="danger">
              {preview.prefix}
            </AppText>
          )}
          {preview.text}
        </AppText>
      }
      trailing={
        <>
          <AppText
            variant="caption"
            weight={isUnread ? 'semibold' : 'medium'}
            color={isUnread ? 'accent' : 'secondaryText'}
          >
            {time}
          </AppText>
          <View style={styles.indicators}>
            {isMuted && <Icon name="notifications-off" size={14} />}
            <CountBadge count={unreadCount} />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicators: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 20 },
});
