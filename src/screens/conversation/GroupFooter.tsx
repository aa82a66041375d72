import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { spacing } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage, type ErrorMessages } from '../../services/apiError';
import { UPLOAD_ERROR_MESSAGES } from '../../services/fileUpload';
import { formatTime } from '../../utils/dates';
import { SENDER_AVATAR_SIZE } from './SenderAvatar';
import { isFailed, type RowContent } from './timeline';

const FAILURE_MESSAGES: ErrorMessages = {
  ...UPLOAD_ERROR_MESSAGES,
  connection_required: 'You’re no longer connected.',
  file_unavailable: 'Tap to retry',
  local_file_missing: 'The photo is no longer on this device.',
  rate_limited: 'You’re sending too fast. Wait a moment, then tap to retry.',
};

function getFooterText({ message, time, status }: RowContent): string {
  if (isFailed(message)) {
    const code = message.failureCode;
    const reason = code ? getErrorMessage({ code, status: 0 }, FAILURE_MESSAGES) : 'Tap to retry';
    return `Not sent. ${reason}`;
  }
  if (status === 'sending') return 'Sending…';
  if (status === 'seen') return `${formatTime(time)} · Seen`;
  return status === 'sent' ? `${formatTime(time)} · Sent` : formatTime(time);
}

interface GroupFooterProps {
  /** The last row of the group. */
  row: RowContent;
  isInGroup: boolean;
}

/** The time or the delivery status under a group of bubbles. */
export function GroupFooter({ row, isInGroup }: GroupFooterProps) {
  const hasFailed = row.status === 'failed';
  const text = getFooterText(row);
  useAnnouncement(hasFailed ? text : undefined);

  return (
    <AppText
      variant="caption"
      weight="medium"
      color={hasFailed ? 'danger' : 'secondaryText'}
      align={row.isOwn ? 'right' : undefined}
      style={[styles.footer, isInGroup && styles.besideAvatar]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg + spacing.xs },
  besideAvatar: { paddingLeft: spacing.lg + SENDER_AVATAR_SIZE + spacing.sm + spacing.xs },
});
