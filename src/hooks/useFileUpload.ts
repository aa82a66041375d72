import { useEffect, useRef, useState } from 'react';

import type { LocalFile } from '../platform/uploadPart';
import { hasErrorCode } from '../services/apiError';
import { uploadFile } from '../services/fileUpload';
import type { FilePurpose, UploadedFile } from '../services/generated/schema';
import { useAppDispatch } from '../store/hooks';

/** Uploads one file at a time. Unmounting cancels the upload. */
export function useFileUpload(purpose: FilePurpose) {
  const dispatch = useAppDispatch();
  /** From 0 to 1 during an upload, and null otherwise. */
  const [progress, setProgress] = useState<number | null>(null);
  const activeUpload = useRef<{ abort: () => void }>(null);

  useEffect(() => () => activeUpload.current?.abort(), []);

  function cancelUpload() {
    activeUpload.current?.abort();
  }

  /** Resolves with null when canceled, and rejects with an ApiError when the upload fails. */
  async function startUpload(file: LocalFile): Promise<UploadedFile | null> {
    cancelUpload();
    const upload = dispatch(uploadFile({ file, purpose, onProgress: setProgress }));
    activeUpload.current = upload;
    setProgress(0);

    const action = await upload;
    if (activeUpload.current === upload) setProgress(null);
    if (uploadFile.fulfilled.match(action)) return action.payload;
    if (action.meta.aborted || hasErrorCode(action.payload, 'canceled')) return null;
    return upload.unwrap();
  }

  return { startUpload, cancelUpload, progress };
}
