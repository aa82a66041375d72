import { useNavigation } from '@react-navigation/native';

import { TextPromptSheet } from '../../components/modals/TextPromptSheet';
import { useActionSheet, useConfirmation, useSheet } from '../../contexts/DialogContext';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useOnlineActionState } from '../../hooks/useOnlineActionState';
import { useReportAction } from '../../hooks/useReportAction';
import type { Valuation } from '../../services/generated/schema';
import {
  useDeleteValuationMutation,
  useRenameValuationMutation,
  useRetryValuationMutation,
} from '../../services/valuationsApi';
import { renameSchema } from './valuationForm';
import { getValuationTitle } from './valuationText';

/** The actions that the list and the detail screen share. */
export function useValuationActions() {
  const navigation = useNavigation();
  const onlineState = useOnlineActionState();
  const showActionSheet = useActionSheet();
  const showSheet = useSheet();
  const requestConfirmation = useConfirmation();
  const reportMutation = useMutationFeedback();
  const createReportAction = useReportAction();
  const [sendRetry] = useRetryValuationMutation();
  const [renameValuation] = useRenameValuationMutation();
  const [deleteValuation] = useDeleteValuationMutation();

  function retryValuation({ id }: Valuation) {
    return reportMutation(sendRetry(id));
  }

  function openRerunForm({ id }: Valuation) {
    navigation.navigate('ValuationRerun', { valuationId: id });
  }

  function showRenameSheet({ id, title: initialTitle }: Valuation) {
    showSheet((closeSheet) => (
      <TextPromptSheet
        title="Rename valuation"
        label="Name"
        initialValue={initialTitle}
        schema={renameSchema}
        onSubmit={(title) => renameValuation({ id, title }).unwrap()}
        onClose={closeSheet}
      />
    ));
  }

  async function confirmDeletion(valuation: Valuation, onDeleted?: () => void) {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${getValuationTitle(valuation)}”?`,
      message: 'Its estimates and photos will be deleted for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await reportMutation(deleteValuation(valuation.id), 'Valuation deleted.'))
    ) {
      onDeleted?.();
    }
  }

  function showValuationMenu(valuation: Valuation, onDeleted?: () => void) {
    showActionSheet({
      title: getValuationTitle(valuation),
      actions: [
        {
          ...onlineState,
          label: 'Rename',
          icon: 'pencil',
          onPress: () => showRenameSheet(valuation),
        },
        {
          ...onlineState,
          ...(valuation.status === 'pending' && {
            disabled: true,
            description: 'An estimate is on its way',
          }),
          label: 'Re-run',
          icon: 'sparkles',
          onPress: () => openRerunForm(valuation),
        },
        ...(valuation.reasoning ? [createReportAction('valuation', valuation.id)] : []),
        {
          ...onlineState,
          label: 'Delete',
          icon: 'trash',
          isDestructive: true,
          onPress: () => confirmDeletion(valuation, onDeleted),
        },
      ],
    });
  }

  return { retryValuation, openRerunForm, showValuationMenu };
}
