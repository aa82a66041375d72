import { useRef, useState } from 'react';

import { useFileUpload } from '../../hooks/useFileUpload';
import type { AssetPhoto } from './valuationForm';

/** Uploads a form's new photos in turn. A repeated submission skips those already uploaded. */
export function usePhotoUploads() {
  const { startUpload, cancelUpload, progress: fileProgress } = useFileUpload('valuation_photo');
  const keysByUri = useRef(new Map<string, string>());
  const [position, setPosition] = useState<{ index: number; count: number }>();

  function getPhotoKey(photo: AssetPhoto) {
    return 'key' in photo ? photo.key : keysByUri.current.get(photo.uri);
  }

  /** Resolves with every photo's key, or with null when canceled. Rejects with an ApiError. */
  async function uploadPhotos(photos: AssetPhoto[]): Promise<string[] | null> {
    const newPhotos = photos
      .filter((photo) => 'uri' in photo)
      .filter((photo) => !getPhotoKey(photo));
    try {
      for (const [index, photo] of newPhotos.entries()) {
        setPosition({ index, count: newPhotos.length });
        const uploadedFile = await startUpload(photo);
        if (!uploadedFile) return null;
        keysByUri.current.set(photo.uri, uploadedFile.key);
      }
    } finally {
      setPosition(undefined);
    }
    return photos.flatMap((photo) => getPhotoKey(photo) ?? []);
  }

  return {
    uploadPhotos,
    cancelUpload,
    /** Makes the next submission upload its new photos again. */
    clearUploads: () => keysByUri.current.clear(),
    /** From 0 to 1 across all photos during an upload, and null otherwise. */
    progress: position ? (position.index + (fileProgress ?? 1)) / position.count : null,
  };
}
