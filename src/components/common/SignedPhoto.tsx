import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSignedUrlRenewal } from '../../hooks/useSignedUrlRenewal';

interface SignedPhotoProps {
  source: { uri: string; cacheKey: string };
  /** Empty for a decorative photo. */
  label: string;
  /** Replaces refetching the screen's queries, for a photo that came from elsewhere. */
  onError?: () => void;
}

/**
 * A photo that fills its parent. Every refetch signs a new URL for the same `cacheKey`; the photo
 * keeps its URL until that one fails, so a refetch neither restarts its download nor decodes it again.
 */
export function SignedPhoto({ source, label, onError }: SignedPhotoProps) {
  const renewSignedUrl = useSignedUrlRenewal();
  const [displayedSource, setDisplayedSource] = useState(source);
  const [failedUri, setFailedUri] = useState<string>();

  const hasNewerUri = source.uri !== displayedSource.uri;
  const hasFailed = failedUri === displayedSource.uri;
  if (source.cacheKey !== displayedSource.cacheKey || (hasFailed && hasNewerUri)) {
    setDisplayedSource(source);
  }

  function handleError() {
    setFailedUri(displayedSource.uri);
    if (!hasNewerUri) (onError ?? renewSignedUrl)();
  }

  return (
    <Image
      source={displayedSource}
      recyclingKey={displayedSource.cacheKey}
      accessibilityLabel={label}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
