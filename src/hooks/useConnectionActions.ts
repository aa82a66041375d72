import { useConfirmation } from '../contexts/DialogContext';
import type { ErrorMessages } from '../services/apiError';
import type { UserSummary } from '../services/generated/schema';
import {
  useAcceptConnectionMutation,
  useBlockMemberMutation,
  useDeclineConnectionMutation,
  useRemoveConnectionMutation,
  useRequestConnectionMutation,
  useUnblockMemberMutation,
} from '../services/peopleApi';
import { useMutationFeedback } from './useMutationFeedback';

export const CONNECTION_ERROR_MESSAGES: ErrorMessages = {
  member_blocked: 'You’ve blocked this member. Unblock them first.',
  member_unavailable: 'This member can’t be reached right now.',
  request_declined_recently: 'Your last request wasn’t accepted. You can ask again after 7 days.',
  request_not_pending: 'This request was already answered.',
};

/** The actions that change the relation to `user`, each with its confirmation and feedback. */
export function useConnectionActions({ id: userId, displayName }: UserSummary) {
  const requestConfirmation = useConfirmation();
  const reportMutation = useMutationFeedback(CONNECTION_ERROR_MESSAGES);
  const [requestConnection] = useRequestConnectionMutation();
  const [acceptConnection] = useAcceptConnectionMutation();
  const [declineConnection] = useDeclineConnectionMutation();
  const [removeConnection] = useRemoveConnectionMutation();
  const [blockMember] = useBlockMemberMutation();
  const [unblockMember] = useUnblockMemberMutation();
  const connectedMessage = `You and ${displayName} are now connected.`;

  async function confirmRemoval(connectionId: string) {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${displayName}?`,
      message:
        'Your chat stays readable, but neither of you can send messages until you connect again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await reportMutation(removeConnection(connectionId), 'Connection removed.');
  }

  async function confirmBlock() {
    const isConfirmed = await requestConfirmation({
      title: `Block ${displayName}?`,
      message:
        'This ends any connection. They can’t find you in search, message you or invite you, and they won’t be told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) await reportMutation(blockMember(userId), `${displayName} is blocked.`);
  }

  return {
    sendRequest: () =>
      reportMutation(requestConnection(userId), ({ status }) =>
        status === 'accepted' ? connectedMessage : `Request sent to ${displayName}.`,
      ),
    acceptRequest: (connectionId: string) =>
      reportMutation(acceptConnection(connectionId), connectedMessage),
    declineRequest: (connectionId: string) =>
      reportMutation(declineConnection(connectionId), 'Request declined.'),
    withdrawRequest: (connectionId: string) =>
      reportMutation(removeConnection(connectionId), 'Request withdrawn.'),
    removeBlock: () => reportMutation(unblockMember(userId), `${displayName} is unblocked.`),
    confirmRemoval,
    confirmBlock,
  };
}
