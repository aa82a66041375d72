import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { radii, sizes, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import type { MessageQuote } from '../../services/generated/schema';
import { getToneForName } from '../../utils/avatars';
import { getMemberName } from '../chats/chatText';
import { MessageImage } from './MessageImage';
import { MessageText } from './MessageText';
import { QuoteBlock } from './QuoteBlock';
import { isStored, type TimelineMessage } from './timeline';

const LONG_PRESS_DELAY_MS = 300;
const TAIL_RADIUS = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message actions' }];

interface MessageBubbleProps {
  itemKey: string;
  message: TimelineMessage;
  isOwn: boolean;
  isGroupStart: boolean;
  senderName?: string;
  isQuotedSenderBlocked: boolean;
  onPress?: () => void;
  onLongPress: () => void;
  onQuotePress: (quote: MessageQuote) => void;
}

export function MessageBubble(props: MessageBubbleProps) {
  const { itemKey, message, isOwn, isGroupStart, senderName, onPress, onLongPress } = props;
  const { text, image, replyTo } = message;
  const palette = usePalette();
  const author = isOwn || !isStored(message) ? 'You' : getMemberName(message.sender);

  const colors = isOwn
    ? { backgroundColor: palette.filled, borderColor: palette.filled }
    : { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <Pressable
      role="article"
      aria-label={`${author}: ${[image && 'Photo', text].filter(Boolean).join(', ')}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={({ pressed }) => [
        styles.bubble,
        colors,
        isOwn ? styles.own : styles.other,
        !isGroupStart && (isOwn ? styles.ownFollowing : styles.otherFollowing),
        image && styles.imageBubble,
        pressed && styles.pressed,
      ]}
    >
      {senderName && (
        <AppText
          variant="caption"
          weight="medium"
          color={getToneForName(senderName)}
          numberOfLines={1}
          style={[styles.senderName, (image || replyTo) && styles.aboveBlock]}
        >
          {senderName}
        </AppText>
      )}
      {replyTo && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => props.onQuotePress(replyTo)}
          onLongPress={onLongPress}
          delayLongPress={LONG_PRESS_DELAY_MS}
          style={styles.quote}
        >
          <QuoteBlock quote={replyTo} isOnFilled={isOwn} isHidden={props.isQuotedSenderBlocked} />
        </Pressable>
      )}
      {image && <MessageImage itemKey={itemKey} message={message} />}
      {text !== '' && (
        <MessageText
          text={text}
          isOwn={isOwn}
          onLongPress={onLongPress}
          style={[styles.text, senderName && !image && !replyTo && styles.underName]}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 3,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  own: { borderBottomRightRadius: TAIL_RADIUS },
  ownFollowing: { borderTopRightRadius: TAIL_RADIUS },
  other: { borderBottomLeftRadius: TAIL_RADIUS },
  otherFollowing: { borderTopLeftRadius: TAIL_RADIUS },
  imageBubble: { width: 240 },
  pressed: { opacity: 0.85 },
  senderName: { paddingTop: 5, paddingHorizontal: 10 },
  aboveBlock: { paddingBottom: spacing.xs },
  quote: { padding: spacing.xs, paddingBottom: 2 },
  text: { paddingVertical: 6, paddingHorizontal: 10 },
  underName: { paddingTop: 2 },
});
