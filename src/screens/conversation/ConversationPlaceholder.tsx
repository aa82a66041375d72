import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { ErrorPlaceholder } from '../../components/common/ErrorPlaceholder';
import { NotFoundPlaceholder } from '../../components/common/NotFoundPlaceholder';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { radii, spacing } from '../../constants/tokens';
import { type ApiError, getErrorMessage, isRecordUnavailable } from '../../services/apiError';

const SKELETON_BUBBLES = [
  { width: '62%', height: 64, alignItems: 'flex-start' },
  { width: '48%', height: 44, alignItems: 'flex-end' },
  { width: '70%', height: 44, alignItems: 'flex-start' },
  { width: '56%', height: 64, alignItems: 'flex-end' },
] as const;

interface ConversationPlaceholderProps {
  /** The history is loaded and has no messages. */
  isEmpty?: boolean;
  error?: ApiError;
  onRetry: () => Promise<void>;
}

/** Fills the place of the message list: empty, not found, failed or loading. */
export function ConversationPlaceholder({ isEmpty, error, onRetry }: ConversationPlaceholderProps) {
  function renderContent() {
    if (isEmpty) {
      return (
        <EmptyPlaceholder
          icon="chatbubbles"
          title="No messages yet"
          message="Say hello, ask a question or share a photo."
        />
      );
    }
    if (isRecordUnavailable(error)) return <NotFoundPlaceholder noun="chat" />;
    if (error) return <ErrorPlaceholder message={getErrorMessage(error)} onRetry={onRetry} />;
    return (
      <Skeleton>
        {SKELETON_BUBBLES.map(({ width, height, alignItems }) => (
          <View key={width} style={{ alignItems }}>
            <SkeletonBlock width={width} height={height} borderRadius={radii.card} />
          </View>
        ))}
      </Skeleton>
    );
  }

  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      {renderContent()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.lg },
});
