import { Callout } from '../../components/common/Callout';
import { IconCircle } from '../../components/common/IconCircle';
import { UploadProgress } from '../../components/common/UploadProgress';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { VaultDocument } from '../../services/generated/schema';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { formatFileSize } from '../../utils/formatting';
import { DocumentFields } from './DocumentFields';
import { useDocumentUpload } from './useDocumentUpload';

export function DocumentUploadScreen({ navigation, route }: AppScreenProps<'DocumentUpload'>) {
  const { file, prefill } = route.params;
  const showSnackbar = useSnackbar();
  const { form, submission, progress, cancelUpload, duplicate } = useDocumentUpload(
    route.params,
    handleSaved,
  );
  // The picked file is unsaved input too, and a photo cannot be picked again.
  const leaveScreen = useUnsavedChangesGuard(!duplicate);
  const isPdf = file.mimeType === 'application/pdf';

  function openDocument(documentId: string) {
    navigation.push('DocumentViewer', { documentId });
  }

  function handleSaved({ id: documentId }: VaultDocument) {
    showSnackbar({ kind: 'success', message: 'Document saved.' });
    if (!prefill.replacesDocumentId) return leaveScreen();
    // Going back would show the K-1 that was just replaced.
    leaveScreen(() => navigation.popTo('DocumentViewer', { documentId }));
  }

  const submitControls = (
    <>
      {duplicate && (
        <Callout
          tone="warning"
          title="Already in your vault"
          message={`“${duplicate.name}” has exactly the same content.`}
          action={{ label: 'View existing copy', onPress: () => openDocument(duplicate.id) }}
        />
      )}
      <SubmitButton
        label={duplicate ? 'Save anyway' : 'Upload'}
        submission={submission}
        isOnlineOnly
      />
    </>
  );

  return (
    <FormScreen
      header={<StackHeader title="Upload document" />}
      footer={
        progress === null ? (
          submitControls
        ) : (
          <UploadProgress label="Upload progress" progress={progress} onCancel={cancelUpload} />
        )
      }
    >
      <RowGroup>
        <ListRow
          title={file.name}
          subtitle={`${isPdf ? 'PDF' : 'Image'} · ${formatFileSize(file.sizeBytes)}`}
          leading={<IconCircle icon={isPdf ? 'document-attach' : 'image'} />}
        />
      </RowGroup>
      <DocumentFields form={form} />
    </FormScreen>
  );
}
