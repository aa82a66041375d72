import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useFileUpload } from '../../hooks/useFileUpload';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useUpsert } from '../../hooks/useUpsert';
import { hasErrorCode } from '../../services/apiError';
import { useCreateDocumentMutation, useUpdateDocumentMutation } from '../../services/documentsApi';
import { UPLOAD_ERROR_MESSAGES } from '../../services/fileUpload';
import type { UploadedFile, VaultDocument } from '../../services/generated/schema';
import type { DocumentRoutes } from '../../types/routes/documentRoutes';
import { removeFileExtension } from '../../utils/fileTypes';
import {
  documentSchema,
  omitHiddenValues,
  VAULT_ERROR_MESSAGES,
  type DocumentValues,
} from './documentSchemas';
import { getFilingTaxYear } from './taxYears';

/** The upload form's state: sends the file once, then saves its details. */
export function useDocumentUpload(
  { file, prefill }: DocumentRoutes['DocumentUpload'],
  onSaved: (document: VaultDocument) => void,
) {
  const { deviceFiles } = useAdapters();
  const { startUpload, cancelUpload, progress } = useFileUpload('document');
  const [createDocument] = useCreateDocumentMutation();
  const [updateDocument] = useUpdateDocumentMutation();
  const upsertRecord = useUpsert();
  const [upload, setUpload] = useState<UploadedFile>();

  const form = useForm<DocumentValues>({
    resolver: yupResolver(documentSchema),
    defaultValues: {
      name: prefill.name ?? removeFileExtension(file.name),
      docType: prefill.docType ?? 'k1',
      taxYear: prefill.taxYear === undefined ? getFilingTaxYear() : prefill.taxYear,
      notes: '',
      issuerId: prefill.issuerId ?? null,
      replacesDocumentId: prefill.replacesDocumentId ?? null,
      isFinal: prefill.isFinal ?? false,
    },
  });

  useEffect(() => () => deviceFiles.removeFile(file.uri), [deviceFiles, file.uri]);

  async function saveDetails(fileKey: string, values: DocumentValues) {
    try {
      const details = omitHiddenValues(values);
      const document = await upsertRecord({
        create: (id) => createDocument({ id, fileKey, ...details }).unwrap(),
        update: (id) => updateDocument({ id, changes: details }).unwrap(),
      });
      onSaved(document);
    } catch (error) {
      if (hasErrorCode(error, 'file_unavailable')) setUpload(undefined);
      throw error;
    }
  }

  async function submitDocument(values: DocumentValues) {
    if (upload) return saveDetails(upload.key, values);

    const newUpload = await startUpload(file);
    if (!newUpload) return;
    setUpload(newUpload);
    // A duplicate is saved only when the member submits again, after the warning.
    if (newUpload.duplicateDocument) return;
    // The fields stay editable during the upload, so they are read and validated again.
    await form.handleSubmit((latestValues) => saveDetails(newUpload.key, latestValues))();
  }

  const submission = useFormSubmission(form, submitDocument, {
    ...UPLOAD_ERROR_MESSAGES,
    ...VAULT_ERROR_MESSAGES,
    file_unavailable: 'The upload has expired. Please upload it again.',
  });

  return { form, submission, progress, cancelUpload, duplicate: upload?.duplicateDocument };
}
