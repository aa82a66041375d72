import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTemporaryDownload } from '../../hooks/useTemporaryDownload';
import { isRecordUnavailable } from '../../services/apiError';
import { EmptyPlaceholder } from '../common/EmptyPlaceholder';
import { ErrorPlaceholder } from '../common/ErrorPlaceholder';
import { NotFoundPlaceholder } from '../common/NotFoundPlaceholder';
import { TransferProgress } from '../common/TransferProgress';
import { ZoomableImage } from '../common/ZoomableImage';
import { PdfPreview } from './PdfPreview';
import { PreviewMessage } from './PreviewMessage';

interface FilePreviewProps {
  label: string;
  mimeType: string;
  sizeBytes: number;
  /** Supplies a newly signed URL. */
  requestUrl: () => Promise<string>;
}

/** Fills its parent with a remote PDF or image. The copy on the device is removed on unmount. */
export function FilePreview({ label, mimeType, sizeBytes, requestUrl }: FilePreviewProps) {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const download = useTemporaryDownload(mimeType.replace('/', '.'), requestUrl);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (download.status === 'downloading') {
    return (
      <View style={styles.progress}>
        <TransferProgress activity="Opening" progress={download.downloadedBytes / sizeBytes} />
      </View>
    );
  }

  if (download.status === 'failed' && isRecordUnavailable(download.error)) {
    return (
      <PreviewMessage>
        <NotFoundPlaceholder noun="file" />
      </PreviewMessage>
    );
  }

  if (download.status === 'failed') {
    const message = isOnline
      ? 'The download didn’t finish. Try\u00A0again.'
      : 'Files aren’t kept on this phone, so opening one needs an internet connection.';
    return (
      <PreviewMessage>
        <ErrorPlaceholder
          title="We couldn’t open this file"
          message={message}
          onRetry={download.retryDownload}
        />
      </PreviewMessage>
    );
  }

  if (isUnreadable) {
    return (
      <PreviewMessage>
        <EmptyPlaceholder
          icon="eye-off"
          title="No preview"
          message="This device can’t display the file. Share it to open it in another app."
        />
      </PreviewMessage>
    );
  }

  if (mimeType === 'application/pdf') {
    return <PdfPreview uri={download.uri} onUnreadable={() => setIsUnreadable(true)} />;
  }

  return (
    <View style={[styles.image, { backgroundColor: palette.muted }]}>
      <ZoomableImage
        source={{ uri: download.uri }}
        label={label}
        cachePolicy="memory"
        onError={() => setIsUnreadable(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center', padding: spacing.xxl },
  image: { flex: 1 },
});
