import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/common/Touchable';
import { ImageViewer } from '../../components/modals/ImageViewer';
import type { SignedImage } from '../../services/generated/schema';
import { MAX_COLUMN_COUNT, PhotoGrid, PhotoTile } from './PhotoGrid';

export function ValuationPhotos({ photos, title }: { photos: SignedImage[]; title: string }) {
  // The key is stored, so that the viewer follows a renewed URL.
  const [openKey, setOpenKey] = useState<string>();
  const openPhoto = photos.find(({ key }) => key === openKey);
  const columnCount = Math.min(photos.length, MAX_COLUMN_COUNT);

  return (
    <>
      <PhotoGrid columnCount={columnCount}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.key}
            aria-label={`View photo ${index + 1} of ${photos.length}`}
            onPress={() => setOpenKey(photo.key)}
            style={styles.tile}
          >
            <PhotoTile photo={photo} isLarge={columnCount < MAX_COLUMN_COUNT} />
          </Touchable>
        ))}
      </PhotoGrid>
      {openPhoto && (
        <ImageViewer
          image={openPhoto}
          label={`Photo of ${title}`}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
