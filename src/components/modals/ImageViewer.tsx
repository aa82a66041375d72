import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants/tokens';
import { useSignedUrlRenewal } from '../../hooks/useSignedUrlRenewal';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ZoomableImage } from '../common/ZoomableImage';
import { Overlay } from './Overlay';

interface ImageViewerProps {
  /** A `SignedImage`, or a local file with its URI in both fields. */
  image: { key: string; url: string };
  label: string;
  onClose: () => void;
}

/** A full-screen, zoomable image that is open for as long as it is mounted. */
export function ImageViewer({ image, label, onClose }: ImageViewerProps) {
  const insets = useSafeAreaInsets();
  const [failedUrl, setFailedUrl] = useState<string>();
  const renewSignedUrl = useSignedUrlRenewal();

  function handleError() {
    setFailedUrl(image.url);
    renewSignedUrl();
  }

  return (
    <Overlay label={label} onClose={onClose}>
      <View style={styles.backdrop}>
        {failedUrl === image.url ? (
          <AppText color="onFilled" align="center" style={styles.error}>
            We couldn’t load this photo. Check your connection, then open it again.
          </AppText>
        ) : (
          <ZoomableImage
            source={{ uri: image.url, cacheKey: image.key }}
            label={label}
            onError={handleError}
          />
        )}
        <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
          <IconButton icon="close" label="Close" variant="header" onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', backgroundColor: 'black' },
  error: { padding: spacing.xl },
  // The dark fill keeps the button legible over a light photo.
  closeButton: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: 'black',
  },
});
