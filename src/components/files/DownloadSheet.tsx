import type { useFileSharing } from '../../hooks/useFileSharing';
import { Button } from '../common/Button';
import { TransferProgress } from '../common/TransferProgress';
import { BottomSheet } from '../modals/BottomSheet';

interface DownloadSheetProps {
  title: string;
  sharing: ReturnType<typeof useFileSharing>;
}

/** Shows the download that precedes the share sheet, and lets the member cancel it. */
export function DownloadSheet({ title, sharing }: DownloadSheetProps) {
  const { progress, cancelDownload } = sharing;
  if (progress === null) return null;

  return (
    <BottomSheet
      title={title}
      onClose={cancelDownload}
      footer={<Button label="Cancel" variant="secondary" onPress={cancelDownload} />}
    >
      <TransferProgress activity="Downloading" progress={progress} />
    </BottomSheet>
  );
}
