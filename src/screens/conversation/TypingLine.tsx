import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { spacing } from '../../constants/tokens';
import type { ConversationDetails } from '../../store/chat/conversationsSlice';
import { useTypingText } from '../chats/useTypingText';

/** Keeps its height while nobody is typing, so that the messages do not move. */
export function TypingLine({ conversation }: { conversation: ConversationDetails }) {
  return (
    <View style={styles.line}>
      <AppText variant="caption" weight="medium" color="secondaryText" numberOfLines={1}>
        {useTypingText(conversation)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: spacing.xl, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
