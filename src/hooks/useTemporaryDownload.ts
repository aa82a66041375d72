import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';

type DownloadState =
  | { status: 'downloading'; downloadedBytes: number }
  | { status: 'ready'; uri: string }
  | { status: 'failed'; error: unknown };

const INITIAL_STATE: DownloadState = { status: 'downloading', downloadedBytes: 0 };

/**
 * Keeps a copy of a remote file on the device while the component is mounted. Each attempt calls
 * `requestUrl` for a newly signed URL.
 */
export function useTemporaryDownload(fileName: string, requestUrl: () => Promise<string>) {
  const { deviceFiles } = useAdapters();
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptNumber, setAttemptNumber] = useState(1);

  const downloadFile = useEffectEvent(async (signal: AbortSignal) =>
    deviceFiles.downloadFile({
      url: await requestUrl(),
      fileName,
      signal,
      onProgress: (downloadedBytes) =>
        // A native progress event can arrive after the download has settled.
        setState((current) =>
          current.status === 'downloading' ? { ...current, downloadedBytes } : current,
        ),
    }),
  );

  useEffect(() => {
    const controller = new AbortController();
    const download = downloadFile(controller.signal).then<DownloadState, DownloadState>(
      (uri) => ({ status: 'ready', uri }),
      (error: unknown) => ({ status: 'failed', error }),
    );
    void download.then((result) => !controller.signal.aborted && setState(result));
    return () => {
      controller.abort();
      void download.then(
        (result) => result.status === 'ready' && deviceFiles.removeFile(result.uri),
      );
    };
  }, [deviceFiles, attemptNumber]);

  function retryDownload() {
    setState(INITIAL_STATE);
    setAttemptNumber(attemptNumber + 1);
  }

  return { ...state, retryDownload };
}
