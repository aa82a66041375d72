import { useState } from 'react';

import { getErrorMessage } from '../services/apiError';
import { UPLOAD_ERROR_MESSAGES } from '../services/fileUpload';
import type { FilePurpose, SignedImage } from '../services/generated/schema';
import type { LocalPhoto } from '../services/photoPicker';
import { useFileUpload } from './useFileUpload';
import { usePhotoPicker } from './usePhotoPicker';

type Photo = Pick<SignedImage, 'key' | 'thumbnailUrl'>;

/** The state behind a PhotoField. A picked photo uploads at once; the form submits `photoKey`. */
export function usePhotoEditor(purpose: FilePurpose, savedPhoto: SignedImage | undefined) {
  const { showPhotoSheet, isPicking } = usePhotoPicker();
  const { startUpload, cancelUpload, progress } = useFileUpload(purpose);
  const [editedPhoto, setEditedPhoto] = useState<Photo | null>();
  const [failure, setFailure] = useState<{ file: LocalPhoto; error: unknown }>();
  const photo = editedPhoto === undefined ? savedPhoto : editedPhoto;

  async function uploadPhoto(file: LocalPhoto) {
    setFailure(undefined);
    try {
      const uploadedFile = await startUpload(file);
      if (uploadedFile) setEditedPhoto({ key: uploadedFile.key, thumbnailUrl: file.uri });
    } catch (error) {
      setFailure({ file, error });
    }
  }

  function removePhoto() {
    setFailure(undefined);
    setEditedPhoto(savedPhoto ? null : undefined);
  }

  function showOptions() {
    showPhotoSheet({
      title: 'Photo',
      isSquare: true,
      onPick: ([file]) => uploadPhoto(file),
      extraActions: photo
        ? [{ label: 'Remove photo', icon: 'trash', isDestructive: true, onPress: removePhoto }]
        : [],
    });
  }

  return {
    photo,
    /** As a PATCH body expects it: undefined when unchanged, and null when removed. */
    photoKey: editedPhoto && editedPhoto.key,
    isDirty: editedPhoto !== undefined || progress !== null,
    isUploading: isPicking || progress !== null,
    progress,
    errorMessage: failure && getErrorMessage(failure.error, UPLOAD_ERROR_MESSAGES),
    showOptions,
    cancelUpload,
    retryUpload: () => failure && uploadPhoto(failure.file),
  };
}

export type PhotoEditor = ReturnType<typeof usePhotoEditor>;
