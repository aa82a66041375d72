import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { useCurrentUser } from '../../hooks/useSession';
import { selectCachedDeal } from '../../services/dealsApi';
import type { MessageQuote } from '../../services/generated/schema';
import { useAppSelector } from '../../store/hooks';
import { BLOCKED_MESSAGE_TEXT, getMemberName, getQuoteText } from '../chats/chatText';

interface QuoteBlockProps {
  quote: MessageQuote;
  /** The block is inside one of the member's own bubbles. */
  isOnFilled?: boolean;
  /** The quoted sender is blocked. */
  isHidden?: boolean;
}

export function QuoteBlock({ quote, isOnFilled = false, isHidden = false }: QuoteBlockProps) {
  const palette = usePalette();
  const currentUser = useCurrentUser();
  const dealTitle = useAppSelector((state) =>
    quote.dealId && !quote.isDeleted ? selectCachedDeal(state, quote.dealId)?.title : undefined,
  );
  const name = quote.sender?.id === currentUser.id ? 'You' : getMemberName(quote.sender);

  return (
    <View
      style={[styles.block, { backgroundColor: isOnFilled ? palette.filledDeep : palette.muted }]}
    >
      {!isHidden && (
        <AppText
          variant="small"
          weight="semibold"
          color={isOnFilled ? 'onFilled' : 'text'}
          numberOfLines={1}
        >
          {name}
        </AppText>
      )}
      <AppText variant="small" color={isOnFilled ? 'onFilled' : 'secondaryText'} numberOfLines={2}>
        {isHidden ? BLOCKED_MESSAGE_TEXT : (dealTitle ?? getQuoteText(quote))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: 6, paddingHorizontal: spacing.sm + 2, borderRadius: 10 },
});
