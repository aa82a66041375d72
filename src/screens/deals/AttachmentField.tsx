import { useController, type Control } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { IconCircle } from '../../components/common/IconCircle';
import { UploadProgress } from '../../components/common/UploadProgress';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { usePdfPicker } from '../../hooks/useDocumentPicker';
import type { useFileUpload } from '../../hooks/useFileUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/apiError';
import type { PickedFile } from '../../services/documentPicker';
import { UPLOAD_ERROR_MESSAGES } from '../../services/fileUpload';
import { formatFileSize } from '../../utils/formatting';
import type { DealFormValues } from './dealFormValues';

interface AttachmentFieldProps {
  control: Control<DealFormValues>;
  upload: ReturnType<typeof useFileUpload>;
}

/** The deal's PDF, which is uploaded as soon as it is picked. */
export function AttachmentField({ control, upload }: AttachmentFieldProps) {
  const { deviceFiles } = useAdapters();
  const isOnline = useIsOnline();
  const pickPdf = usePdfPicker();
  const showSnackbar = useSnackbar();
  const {
    field: { value: attachment, onChange },
  } = useController({ control, name: 'attachment' });

  async function uploadPdf(file: PickedFile) {
    try {
      const uploaded = await upload.startUpload(file);
      if (uploaded) onChange({ key: uploaded.key, name: file.name, sizeBytes: uploaded.sizeBytes });
    } catch (error) {
      showSnackbar({ kind: 'error', message: getErrorMessage(error, UPLOAD_ERROR_MESSAGES) });
    }
    deviceFiles.removeFile(file.uri);
  }

  function renderControl() {
    const { progress, cancelUpload } = upload;
    if (progress !== null) {
      return <UploadProgress label="Upload progress" progress={progress} onCancel={cancelUpload} />;
    }
    if (attachment) {
      return (
        <RowGroup>
          <ListRow
            title={attachment.name}
            subtitle={formatFileSize(attachment.sizeBytes)}
            leading={<IconCircle icon="document-text" size={40} />}
            action={<IconButton icon="close" label="Remove PDF" onPress={() => onChange(null)} />}
          />
        </RowGroup>
      );
    }
    return (
      <Button
        label="Attach a PDF"
        icon="attach"
        variant="secondary"
        disabled={!isOnline}
        onPress={() => pickPdf(uploadPdf)}
      />
    );
  }

  return (
    <FieldFrame label="PDF" hint="Up to 25 MB. Everyone who sees the deal can open it.">
      {renderControl()}
    </FieldFrame>
  );
}
