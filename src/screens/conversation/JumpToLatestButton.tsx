import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { elevations, radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { selectConversation } from '../../store/chat/conversationsSlice';
import { useAppSelector } from '../../store/hooks';

interface JumpToLatestButtonProps {
  conversationId: string;
  onPress: () => void;
}

/** Floats over the lower right corner of the message list. */
export function JumpToLatestButton({ conversationId, onPress }: JumpToLatestButtonProps) {
  const palette = usePalette();
  const unreadCount = useAppSelector(
    (state) => selectConversation(state, conversationId)?.unreadCount,
  );

  return (
    <View style={[styles.frame, { backgroundColor: palette.surface, borderColor: palette.border }]}>
      <IconButton
        icon="chevron-down"
        label="Jump to latest"
        badgeCount={unreadCount}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.full,
    boxShadow: elevations.raised,
  },
});
