import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { SignedPhoto } from '../../components/common/SignedPhoto';
import { radii, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { getThumbnailSource } from '../../utils/thumbnails';
import type { AssetPhoto } from './valuationForm';

const TILE_INSET = spacing.xs;

export const MAX_COLUMN_COUNT = 3;

/** Lays out its children as tiles of equal size. */
export function PhotoGrid({
  columnCount = MAX_COLUMN_COUNT,
  children,
}: PropsWithChildren<{ columnCount?: number }>) {
  // Rounded down, so that a row never adds up to more than 100%.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;

  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} style={[styles.cell, { width }]}>
            {tile}
          </View>
        ))}
    </View>
  );
}

interface PhotoTileProps {
  photo: AssetPhoto;
  /** Loads the full image, for a tile that is too large for a thumbnail. */
  isLarge?: boolean;
}

function getImageSource({ photo, isLarge }: PhotoTileProps) {
  if ('uri' in photo) return { uri: photo.uri, cacheKey: photo.uri };
  return isLarge ? { uri: photo.url, cacheKey: photo.key } : getThumbnailSource(photo);
}

/** The icon lies under the photo, so it shows until the photo has loaded. */
export function PhotoTile(props: PhotoTileProps) {
  const palette = usePalette();

  return (
    <View style={[styles.tile, { backgroundColor: palette.muted }]}>
      <Icon name="image-outline" size={24} />
      <SignedPhoto source={getImageSource(props)} label="Photo of the asset" />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_INSET },
  cell: { aspectRatio: 4 / 3, padding: TILE_INSET },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
});
