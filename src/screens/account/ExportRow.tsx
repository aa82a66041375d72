import { DownloadSheet } from '../../components/files/DownloadSheet';
import { SettingsRow } from '../../components/lists/SettingsRow';
import { useConfirmation } from '../../contexts/DialogContext';
import { useFileSharing } from '../../hooks/useFileSharing';
import { signAccountExportUrl } from '../../services/filesApi';
import { useAppDispatch } from '../../store/hooks';

/** Shares the member's records and files as one ZIP archive. */
export function ExportRow() {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const sharing = useFileSharing();

  async function requestExport() {
    return { ...(await dispatch(signAccountExportUrl()).unwrap()), mimeType: 'application/zip' };
  }

  async function confirmExport() {
    const isConfirmed = await requestConfirmation({
      title: 'Export your data?',
      message:
        'You get one ZIP file with your records and every file that you uploaded. It has no password, so keep it somewhere safe.',
      confirmLabel: 'Export',
    });
    if (isConfirmed) await sharing.shareRemoteFile(requestExport);
  }

  return (
    <>
      <SettingsRow icon="download" tone="success" title="Export my data" onPress={confirmExport} />
      <DownloadSheet title="Preparing your export" sharing={sharing} />
    </>
  );
}
