import type { SheetAction } from '../../components/modals/ActionSheet';
import { useConfirmation } from '../../contexts/DialogContext';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useOnlineActionState } from '../../hooks/useOnlineActionState';
import { useReportAction } from '../../hooks/useReportAction';
import { useCurrentUser } from '../../hooks/useSession';
import { useCloseDealMutation, useDeleteDealMutation } from '../../services/dealsApi';
import type { Deal } from '../../services/generated/schema';
import { DEAL_ERROR_MESSAGES } from './dealText';

/** Returns the entries of a deal's menu that apply to the member. */
export function useDealActions(deal: Deal): SheetAction[] {
  const leaveScreen = useLeaveScreen();
  const currentUser = useCurrentUser();
  const onlineState = useOnlineActionState();
  const requestConfirmation = useConfirmation();
  const reportMutation = useMutationFeedback(DEAL_ERROR_MESSAGES);
  const createReportAction = useReportAction();
  const [closeDeal] = useCloseDealMutation();
  const [deleteDeal] = useDeleteDealMutation();

  async function confirmClosing() {
    const isConfirmed = await requestConfirmation({
      title: `Close “${deal.title}”?`,
      message: 'It stays visible, marked as closed. You can’t edit or reopen it afterwards.',
      confirmLabel: 'Close deal',
    });
    if (isConfirmed) await reportMutation(closeDeal(deal.id), 'Deal closed.');
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${deal.title}”?`,
      message:
        'It’s deleted for everyone, with its list of who is interested. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await reportMutation(deleteDeal(deal.id), 'Deal deleted.'))) leaveScreen();
  }

  if (deal.poster.id !== currentUser.id) return [createReportAction('deal', deal.id)];

  const closeAction: SheetAction = {
    label: 'Close deal',
    description: 'Mark it as no longer open',
    icon: 'lock-closed',
    ...onlineState,
    onPress: confirmClosing,
  };
  const deleteAction: SheetAction = {
    label: 'Delete deal',
    icon: 'trash',
    isDestructive: true,
    ...onlineState,
    onPress: confirmDeletion,
  };
  return deal.closedAt ? [deleteAction] : [closeAction, deleteAction];
}
