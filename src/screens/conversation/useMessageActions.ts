import { setStringAsync } from 'expo-clipboard';

import type { SheetAction } from '../../components/modals/ActionSheet';
import { useActionSheet, useConfirmation } from '../../contexts/DialogContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useReportAction } from '../../hooks/useReportAction';
import { getErrorMessage } from '../../services/apiError';
import type { Message } from '../../services/generated/schema';
import { draftChanged } from '../../store/chat/draftsSlice';
import { deleteMessage } from '../../store/chat/historyThunks';
import { messageDiscarded, messageRetried } from '../../store/chat/outboxSlice';
import { useAppDispatch } from '../../store/hooks';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { playHaptic } from '../../utils/haptics';
import { splitLinks } from '../../utils/textLinks';
import { createQuote } from '../chats/chatText';
import { isFailed, isPhotoMissing, isStored, type TimelineMessage } from './timeline';

const MAX_LINK_ACTION_COUNT = 3;

interface MessagePermissions {
  canPost: boolean;
  canDelete: boolean;
  canReport: boolean;
}

function getSheetTitle(message: TimelineMessage): string {
  if (isStored(message))
    return `${formatRelativeDay(message.sentAt)}, ${formatTime(message.sentAt)}`;
  return message.status === 'failed' ? 'Message not sent' : 'Sending…';
}

function describeDeletion(message: TimelineMessage): string {
  if (!isStored(message)) return 'It hasn’t been sent, and will be removed from this device.';
  return message.dealId
    ? 'The deal will be deleted too, for everyone in this group.'
    : 'It will be deleted for everyone in this chat.';
}

/** Returns the handlers of a message's long press and of the button beside an unsent one. */
export function useMessageActions(message: TimelineMessage, permissions: MessagePermissions) {
  const createReportAction = useReportAction();
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const requestConfirmation = useConfirmation();
  const showActionSheet = useActionSheet();
  const showSnackbar = useSnackbar();
  const canRetry = isFailed(message) && !isPhotoMissing(message) && permissions.canPost;

  function retryMessage() {
    playHaptic('impact');
    dispatch(messageRetried(message.clientId));
  }

  async function copyText() {
    await setStringAsync(message.text);
    showSnackbar({ message: 'Copied' });
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this message?',
      message: describeDeletion(message),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    if (isStored(message)) {
      const error = await dispatch(deleteMessage(message));
      if (error) showSnackbar({ kind: 'error', message: getErrorMessage(error) });
    } else {
      dispatch(messageDiscarded(message.clientId));
    }
  }

  function startReply(quotedMessage: Message) {
    const { conversationId } = quotedMessage;
    dispatch(draftChanged({ conversationId, replyTo: createQuote(quotedMessage) }));
  }

  function showActions() {
    const actions: SheetAction[] = [];
    if (isStored(message) && permissions.canPost) {
      actions.push({ label: 'Reply', icon: 'arrow-undo', onPress: () => startReply(message) });
    }
    if (canRetry) {
      actions.push({ label: 'Retry', icon: 'refresh', onPress: retryMessage });
    }
    if (message.text !== '') actions.push({ label: 'Copy', icon: 'copy', onPress: copyText });

    // A screen reader treats a bubble as one element, and reaches its links here.
    const links = splitLinks(message.text).flatMap(({ url }) => url ?? []);
    const linksByHost = new Map(links.map((url) => [url.hostname, url]));
    for (const [hostname, url] of [...linksByHost].slice(0, MAX_LINK_ACTION_COUNT)) {
      actions.push({ label: `Open ${hostname}`, icon: 'open', onPress: () => openLink(url) });
    }

    if (isStored(message) && permissions.canReport) {
      actions.push(createReportAction('message', message.id));
    }
    if (isStored(message) ? permissions.canDelete : isFailed(message)) {
      actions.push({
        label: 'Delete',
        icon: 'trash',
        isDestructive: true,
        onPress: confirmDeletion,
      });
    }
    if (actions.length === 0) return;
    playHaptic('selection');
    showActionSheet({ title: getSheetTitle(message), actions });
  }

  return { canRetry, confirmDeletion, retryMessage, showActions };
}
