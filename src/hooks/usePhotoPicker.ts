import { useState } from 'react';
import { Linking } from 'react-native';

import type { SheetAction } from '../components/modals/ActionSheet';
import { useAdapters } from '../contexts/AdaptersContext';
import { useActionSheet, useConfirmation } from '../contexts/DialogContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import type { PhotoSource } from '../platform/photoPermission';
import {
  pickResizedPhotos,
  type LocalPhoto,
  type PhotoPickerOptions,
} from '../services/photoPicker';

const DENIAL_EXPLANATIONS: Record<PhotoSource, { title: string; message: string }> = {
  camera: {
    title: 'Camera access is off',
    message:
      'Covestly needs the camera to take a photo. Allow it in Settings, or continue without one.',
  },
  library: {
    title: 'Photo access is off',
    message:
      'Covestly needs your photo library to add a photo. Allow it in Settings, or continue without one.',
  },
};

interface PhotoSheetOptions extends PhotoPickerOptions {
  title: string;
  /** Called with at least one photo. */
  onPick: (photos: [LocalPhoto, ...LocalPhoto[]]) => unknown;
  /** Listed after the camera and the library. */
  extraActions?: SheetAction[];
}

/** Picks photos, resized for upload, and explains a denied permission or an unreadable photo. */
export function usePhotoPicker() {
  const { crashReporter, requestPhotoPermission } = useAdapters();
  const requestConfirmation = useConfirmation();
  const showActionSheet = useActionSheet();
  const showSnackbar = useSnackbar();
  /** Lasts until the photos are resized, which takes seconds after the picker has closed. */
  const [isPicking, setIsPicking] = useState(false);

  async function explainDenial(source: PhotoSource) {
    const shouldOpenSettings = await requestConfirmation({
      ...DENIAL_EXPLANATIONS[source],
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await Linking.openSettings();
  }

  /** Resolves with no photos when the member cancels, or the picker cannot be used. */
  async function pickPhotos(source: PhotoSource, options: PhotoPickerOptions = {}) {
    setIsPicking(true);
    try {
      const result = await pickResizedPhotos(requestPhotoPermission, source, options);
      if (result !== 'permissionDenied') return result;
      await explainDenial(source);
    } catch (error) {
      crashReporter.reportError(error);
      showSnackbar({ kind: 'error', message: 'We couldn’t open that photo. Try another one.' });
    } finally {
      setIsPicking(false);
    }
    return [];
  }

  /** Opens a sheet that offers the camera and the library. */
  function showPhotoSheet({ title, onPick, extraActions = [], ...options }: PhotoSheetOptions) {
    async function pickFrom(source: PhotoSource) {
      const [firstPhoto, ...otherPhotos] = await pickPhotos(source, options);
      if (firstPhoto) onPick([firstPhoto, ...otherPhotos]);
    }

    showActionSheet({
      title,
      actions: [
        { label: 'Take photo', icon: 'camera', onPress: () => pickFrom('camera') },
        { label: 'Choose from library', icon: 'images', onPress: () => pickFrom('library') },
        ...extraActions,
      ],
    });
  }

  return { pickPhotos, showPhotoSheet, isPicking };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
