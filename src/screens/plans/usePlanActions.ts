import { useNavigation } from '@react-navigation/native';

import { useActionSheet, useConfirmation } from '../../contexts/DialogContext';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useOnlineActionState } from '../../hooks/useOnlineActionState';
import { useReportAction } from '../../hooks/useReportAction';
import type { Plan, PlanStep } from '../../services/generated/schema';
import {
  useDeletePlanMutation,
  useRestartPlanMutation,
  useUpdatePlanStepMutation,
} from '../../services/plansApi';
import { playHaptic } from '../../utils/haptics';

/** The actions that the list and the detail screen share. Each reports its own failure. */
export function usePlanActions() {
  const navigation = useNavigation();
  const onlineState = useOnlineActionState();
  const reportMutation = useMutationFeedback();
  const showActionSheet = useActionSheet();
  const requestConfirmation = useConfirmation();
  const createReportAction = useReportAction();
  const [restartPlan] = useRestartPlanMutation();
  const [updatePlanStep] = useUpdatePlanStepMutation();
  const [deletePlan] = useDeletePlanMutation();

  function retryPlan(plan: Plan) {
    return reportMutation(restartPlan({ planId: plan.id, action: 'retry' }));
  }

  function setStepDone(plan: Plan, { order }: PlanStep, isDone: boolean) {
    playHaptic('selection');
    return reportMutation(updatePlanStep({ planId: plan.id, order, isDone }));
  }

  async function confirmRegeneration(plan: Plan) {
    const isConfirmed = await requestConfirmation({
      title: `Regenerate “${plan.title}”?`,
      message:
        'A new version replaces the summary and the steps. A step that it keeps stays checked off.',
      confirmLabel: 'Regenerate',
    });
    if (isConfirmed) await reportMutation(restartPlan({ planId: plan.id, action: 'regenerate' }));
  }

  async function confirmDeletion(plan: Plan, onDeleted?: () => void) {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${plan.title}”?`,
      message: 'The plan and your progress on its steps will be deleted for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await reportMutation(deletePlan(plan.id), 'Plan deleted.'))) {
      onDeleted?.();
    }
  }

  function showPlanMenu(plan: Plan, onDeleted?: () => void) {
    const regenerateAction = {
      ...onlineState,
      label: 'Regenerate',
      icon: 'sparkles',
      onPress: () => confirmRegeneration(plan),
    } as const;
    const copyAction = {
      ...onlineState,
      label: 'Edit a copy',
      icon: 'copy',
      onPress: () => navigation.navigate('PlanCreate', plan),
    } as const;
    const deleteAction = {
      ...onlineState,
      label: 'Delete',
      icon: 'trash',
      isDestructive: true,
      onPress: () => confirmDeletion(plan, onDeleted),
    } as const;
    showActionSheet({
      title: plan.title,
      // A failed plan offers Retry instead, which does not count toward the daily limit.
      actions: [
        ...(plan.status === 'ready' ? [regenerateAction] : []),
        copyAction,
        ...(plan.summary ? [createReportAction('plan', plan.id)] : []),
        deleteAction,
      ],
    });
  }

  return { retryPlan, setStepDone, showPlanMenu };
}
