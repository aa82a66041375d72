import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/common/Touchable';
import { ImageViewer } from '../../components/modals/ImageViewer';
import type { SignedImage } from '../../services/generated/schema';
import { PhotoGrid, PhotoThumbnail } from './PhotoGrid';

export function ValuationPhotos({ photos, title }: { photos: SignedImage[]; title: string }) {
  // The key is stored, so that the viewer follows a renewed URL.
  const [openKey, setOpenKey] = useState<string>();
  const openPhoto = photos.find(({ key }) => key === openKey);

  return (
    <>
      <PhotoGrid>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.key}
            aria-label={`View photo ${index + 1} of ${photos.length}`}
            onPress={() => setOpenKey(photo.key)}
            style={styles.tile}
          >
            <PhotoThumbnail photo={photo} />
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
