import { Image } from 'expo-image';
import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { useSignedUrlRenewal } from '../../hooks/useSignedUrlRenewal';
import type { AssetPhoto } from './valuationForm';

const TILE_INSET = spacing.xs;

/** Lays out its children as tiles, three in a row. */
export function PhotoGrid({ children }: PropsWithChildren) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} style={styles.cell}>
            {tile}
          </View>
        ))}
    </View>
  );
}

export function PhotoThumbnail({ photo }: { photo: AssetPhoto }) {
  const palette = usePalette();
  const renewSignedUrl = useSignedUrlRenewal();
  // A signed URL changes with each fetch, and the file key does not.
  const source =
    'key' in photo
      ? { uri: photo.thumbnailUrl, cacheKey: `${photo.key}:thumbnail` }
      : { uri: photo.uri };

  return (
    <Image
      source={source}
      alt=""
      onError={renewSignedUrl}
      style={[styles.thumbnail, { backgroundColor: palette.muted }]}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_INSET },
  cell: { width: '33.3%', aspectRatio: 4 / 3, padding: TILE_INSET },
  thumbnail: { flex: 1, borderRadius: radii.control },
});
