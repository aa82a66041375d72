import { useNavigation } from '@react-navigation/native';

import { DownloadSheet } from '../../components/files/DownloadSheet';
import type { SheetAction } from '../../components/modals/ActionSheet';
import { TextPromptSheet } from '../../components/modals/TextPromptSheet';
import { useActionSheet, useConfirmation, useSheet } from '../../contexts/DialogContext';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useOnlineActionState } from '../../hooks/useOnlineActionState';
import { useDeleteDocumentMutation, useUpdateDocumentMutation } from '../../services/documentsApi';
import { signFileUrl } from '../../services/filesApi';
import type { VaultDocument } from '../../services/generated/schema';
import { useAppDispatch } from '../../store/hooks';
import { documentNameSchema } from './documentSchemas';
import { useUploadLauncher } from './useUploadLauncher';

/** The actions on a document, for the list and the viewer. Each renders `downloadSheet`. */
export function useDocumentActions(onDeleted?: () => void) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const onlineState = useOnlineActionState();
  const launchUpload = useUploadLauncher();
  const requestConfirmation = useConfirmation();
  const sharing = useFileSharing();
  const showActionSheet = useActionSheet();
  const showSheet = useSheet();
  const reportMutation = useMutationFeedback();
  const [updateDocument] = useUpdateDocumentMutation();
  const [deleteDocument] = useDeleteDocumentMutation();

  function shareDocument({ fileKey, fileName, mimeType, sizeBytes }: VaultDocument) {
    return sharing.shareRemoteFile(async () => {
      const { url } = await dispatch(signFileUrl(fileKey)).unwrap();
      return { url, fileName, mimeType, sizeBytes };
    });
  }

  function showRenameSheet({ id, name: initialName }: VaultDocument) {
    showSheet((closeSheet) => (
      <TextPromptSheet
        title="Rename document"
        label="Name"
        initialValue={initialName}
        schema={documentNameSchema}
        onSubmit={(name) => updateDocument({ id, changes: { name } }).unwrap()}
        onClose={closeSheet}
      />
    ));
  }

  function uploadAmendment({ id, name, taxYear, issuer, isFinal }: VaultDocument) {
    launchUpload('Upload amended K-1', {
      name,
      taxYear: taxYear ?? null,
      issuerId: issuer?.id,
      replacesDocumentId: id,
      isFinal,
    });
  }

  async function confirmDeletion(document: VaultDocument) {
    const restoresOriginal = document.replacesDocumentId && !document.replacedByDocumentId;
    const isConfirmed = await requestConfirmation({
      title: `Delete “${document.name}”?`,
      message: restoresOriginal
        ? 'The file is deleted for good, and the K-1 it replaced becomes current again.'
        : 'The file is deleted from your vault for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await reportMutation(deleteDocument(document.id), 'Document deleted.'))) {
      onDeleted?.();
    }
  }

  function showActions(document: VaultDocument) {
    const canAmend = document.docType === 'k1' && !document.replacedByDocumentId;
    const amendAction: SheetAction = {
      label: 'Upload amended K-1',
      icon: 'swap-horizontal',
      onPress: () => uploadAmendment(document),
    };
    const actions: SheetAction[] = [
      { label: 'Share', icon: 'share-outline', onPress: () => shareDocument(document) },
      { label: 'Rename', icon: 'pencil', onPress: () => showRenameSheet(document) },
      {
        label: 'Edit details',
        icon: 'options',
        onPress: () => navigation.navigate('DocumentEdit', { document }),
      },
      ...(canAmend ? [amendAction] : []),
      {
        label: 'Delete',
        icon: 'trash',
        isDestructive: true,
        onPress: () => confirmDeletion(document),
      },
    ];
    showActionSheet({
      title: document.name,
      actions: actions.map((action) => ({ ...action, ...onlineState })),
    });
  }

  const downloadSheet = <DownloadSheet title="Preparing to share" sharing={sharing} />;

  return { shareDocument, showActions, downloadSheet };
}
