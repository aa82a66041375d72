import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { DownloadSheet } from '../../components/files/DownloadSheet';
import { spacing } from '../../constants/tokens';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useIsOnline } from '../../hooks/useIsOnline';
import { signTaxPackageUrl } from '../../services/filesApi';
import { useAppDispatch } from '../../store/hooks';

/** Shares a year's documents as one ZIP archive. */
export function TaxPackageButton({ taxYear }: { taxYear: number }) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const sharing = useFileSharing();
  const showSnackbar = useSnackbar();

  async function requestTaxPackage() {
    const taxPackage = await dispatch(signTaxPackageUrl(taxYear)).unwrap();
    if (taxPackage.documentCount > 0) return { ...taxPackage, mimeType: 'application/zip' };
    showSnackbar({ message: `You have no documents for ${taxYear} yet.` });
    return null;
  }

  return (
    <>
      <Button
        label="Tax package"
        aria-label={`Tax package for ${taxYear}`}
        icon="share-outline"
        variant="secondary"
        size="compact"
        disabled={!isOnline}
        onPress={() => sharing.shareRemoteFile(requestTaxPackage)}
        style={styles.button}
      />
      <DownloadSheet title={`Preparing your ${taxYear} tax package`} sharing={sharing} />
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the icon and the label on one line in half the width of a small phone.
  button: { gap: 6, paddingHorizontal: spacing.xs },
});
