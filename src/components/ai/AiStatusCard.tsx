import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AiFailureReason } from '../../services/generated/schema';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { IndeterminateBar } from '../common/IndeterminateBar';
import { NoticeLine } from '../common/NoticeLine';

const FAILURE_MESSAGES: Record<AiFailureReason, string> = {
  model_unavailable: 'The AI service isn’t answering right now.',
  timed_out: 'The AI service took too long to answer.',
  invalid_response: 'The answer didn’t pass our checks, so we haven’t shown it.',
  refused: 'The AI service declined this request. Different wording may help.',
  unidentified_asset: 'We couldn’t tell what this is. Add a clearer photo or a description.',
};

interface StatusCardProps extends PropsWithChildren {
  isFailure?: boolean;
  title: string;
  message: string;
}

function StatusCard({ isFailure = false, title, message, children }: StatusCardProps) {
  useAnnouncement(title);

  return (
    <Card>
      <View style={styles.row}>
        <IconCircle
          icon={isFailure ? 'alert-circle' : 'sparkles'}
          tone={isFailure ? 'danger' : 'highlight'}
        />
        <View style={styles.text}>
          <AppText role="heading" weight="semibold">
            {title}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

export function AiPendingCard({ title }: { title: string }) {
  return (
    <StatusCard title={title} message="You can leave this screen. We’ll keep working on it.">
      <IndeterminateBar />
    </StatusCard>
  );
}

interface AiFailureCardProps extends PropsWithChildren {
  title: string;
  reason: AiFailureReason | undefined;
  hasPreviousResult: boolean;
  onRetry: () => Promise<unknown>;
}

/** `children` are further actions, shown above Retry. */
export function AiFailureCard({
  title,
  reason = 'model_unavailable',
  hasPreviousResult,
  onRetry,
  children,
}: AiFailureCardProps) {
  const isOnline = useIsOnline();
  const message = FAILURE_MESSAGES[reason];

  return (
    <StatusCard
      isFailure
      title={title}
      message={hasPreviousResult ? `${message} Your previous result is below.` : message}
    >
      {children}
      <Button
        label="Retry"
        icon="refresh"
        variant={children ? 'secondary' : 'primary'}
        size="compact"
        disabled={!isOnline}
        onPress={onRetry}
      />
      {!isOnline && <NoticeLine text="Connect to the internet to retry." />}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center' },
});
