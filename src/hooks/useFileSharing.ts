import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { getErrorMessage, isApiError } from '../services/apiError';
import { runWithSystemScreen } from '../utils/systemScreen';

/** On Android the receiving app may read the file after the share sheet has closed. */
const SHARED_FILE_RETENTION_MS = 60_000;

export interface RemoteFile {
  url: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** Downloads a file and opens the share sheet. Render `<DownloadSheet>` to show the progress. */
export function useFileSharing() {
  const { deviceFiles } = useAdapters();
  const showSnackbar = useSnackbar();
  /** From 0 to 1 during a download, and null otherwise. */
  const [progress, setProgress] = useState<number | null>(null);
  const activeDownload = useRef<AbortController>(null);

  useEffect(() => () => activeDownload.current?.abort(), []);

  function cancelDownload() {
    activeDownload.current?.abort();
    setProgress(null);
  }

  /** `requestFile` supplies a newly signed URL, or null when there is nothing to share. */
  async function shareRemoteFile(requestFile: () => Promise<RemoteFile | null>) {
    cancelDownload();
    activeDownload.current = new AbortController();
    const { signal } = activeDownload.current;
    setProgress(0);
    try {
      const file = await requestFile();
      if (signal.aborted) return;
      if (file) await downloadAndShare(file, signal);
      setProgress(null);
    } catch (error) {
      if (signal.aborted) return;
      setProgress(null);
      const message = isApiError(error)
        ? getErrorMessage(error)
        : 'We couldn’t share the file. Check your connection and free space, then try again.';
      showSnackbar({ kind: 'error', message });
    }
  }

  async function downloadAndShare(file: RemoteFile, signal: AbortSignal) {
    const { url, fileName, mimeType, sizeBytes } = file;
    const uri = await deviceFiles.downloadFile({
      url,
      fileName,
      signal,
      onProgress: (downloadedBytes) => {
        if (!signal.aborted) setProgress(Math.min(downloadedBytes / sizeBytes, 1));
      },
    });
    setProgress(null);
    try {
      await runWithSystemScreen(() => deviceFiles.shareFile({ uri, name: fileName, mimeType }));
    } finally {
      setTimeout(() => deviceFiles.removeFile(uri), SHARED_FILE_RETENTION_MS);
    }
  }

  return { shareRemoteFile, cancelDownload, progress };
}
