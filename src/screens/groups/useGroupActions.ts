import { StackActions, useNavigation } from '@react-navigation/native';

import { useConfirmation } from '../../contexts/DialogContext';
import { CONNECTION_ERROR_MESSAGES } from '../../hooks/useConnectionActions';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import type { ErrorMessages } from '../../services/apiError';
import type { Group } from '../../services/generated/schema';
import {
  useAcceptGroupInviteMutation,
  useDeclineGroupInviteMutation,
  useDeleteGroupMutation,
  useJoinGroupMutation,
  useLeaveGroupMutation,
} from '../../services/groupsApi';

export const GROUP_ERROR_MESSAGES: ErrorMessages = {
  ...CONNECTION_ERROR_MESSAGES,
  already_group_member: 'They’re already in this group.',
  file_unavailable: 'The photo is no longer available. Choose it again.',
  group_full: 'This group is full.',
  group_history_private:
    'Others have posted here in private, so this group can’t become public. Start a new public group instead.',
  group_invite_required: 'You need an invite from the owner to rejoin this group.',
  invite_not_pending: 'This invite is no longer open.',
  owner_cannot_leave: 'As the owner, delete the group instead of leaving it.',
};

/** The actions on the member's own relation to `group`, each with its confirmation and feedback. */
export function useGroupActions({ id: groupId, name, visibility }: Group) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const reportMutation = useMutationFeedback(GROUP_ERROR_MESSAGES);
  const [joinGroup] = useJoinGroupMutation();
  const [acceptGroupInvite] = useAcceptGroupInviteMutation();
  const [declineGroupInvite] = useDeclineGroupInviteMutation();
  const [leaveGroup] = useLeaveGroupMutation();
  const [deleteGroup] = useDeleteGroupMutation();
  const joinedMessage = `You joined ${name}.`;

  async function confirmLeaving() {
    const returnNotice =
      visibility === 'public' ? 'You can join again later.' : 'You’ll need a new invite to return.';
    const isConfirmed = await requestConfirmation({
      title: `Leave “${name}”?`,
      message: `You’ll no longer see its messages. ${returnNotice}`,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed && (await reportMutation(leaveGroup(groupId), `You left ${name}.`))) {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: 'The group and its messages are deleted for every member. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await reportMutation(deleteGroup(groupId), `${name} was deleted.`))) {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  return {
    joinPublicGroup: () => reportMutation(joinGroup(groupId), joinedMessage),
    acceptInvite: (inviteId: string) => reportMutation(acceptGroupInvite(inviteId), joinedMessage),
    declineInvite: (inviteId: string) =>
      reportMutation(declineGroupInvite(inviteId), 'Invite declined.'),
    confirmLeaving,
    confirmDeletion,
  };
}
