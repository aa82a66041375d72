import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '../../components/forms/SubmitButton';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useUpdateDocumentMutation } from '../../services/documentsApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { DocumentFields } from './DocumentFields';
import {
  documentSchema,
  omitHiddenValues,
  VAULT_ERROR_MESSAGES,
  type DocumentValues,
} from './documentSchemas';

export function DocumentEditScreen({ route }: AppScreenProps<'DocumentEdit'>) {
  const { document } = route.params;
  const showSnackbar = useSnackbar();
  const [updateDocument] = useUpdateDocumentMutation();
  const form = useForm<DocumentValues>({
    resolver: yupResolver(documentSchema),
    defaultValues: {
      name: document.name,
      docType: document.docType,
      taxYear: document.taxYear ?? null,
      notes: document.notes,
      issuerId: document.issuer?.id ?? null,
      replacesDocumentId: document.replacesDocumentId ?? null,
      isFinal: document.isFinal,
    },
  });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, saveDetails, VAULT_ERROR_MESSAGES);

  async function saveDetails(values: DocumentValues) {
    await updateDocument({ id: document.id, changes: omitHiddenValues(values) }).unwrap();
    showSnackbar({ kind: 'success', message: 'Details saved.' });
    leaveScreen();
  }

  return (
    <FormScreen
      header={<StackHeader title="Edit details" />}
      footer={<SubmitButton label="Save details" submission={submission} />}
    >
      <DocumentFields form={form} document={document} />
    </FormScreen>
  );
}
