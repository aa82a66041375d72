import { useAdapters } from '../contexts/AdaptersContext';
import { useActionSheet } from '../contexts/DialogContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import type { PhotoSource } from '../platform/photoPermission';
import {
  pickDeviceFile,
  validatePickedFile,
  type FileRefusal,
  type PickedFile,
} from '../services/documentPicker';
import { formatFullDate } from '../utils/dates';
import { usePhotoPicker } from './usePhotoPicker';

const REFUSAL_MESSAGES: Record<FileRefusal, string> = {
  tooLarge: 'File exceeds 25 MB. Choose a smaller one.',
  unsupportedType: 'Choose a PDF, or a JPEG, PNG, WebP, HEIC or TIFF image.',
};

const PDF_REFUSAL_MESSAGES = { ...REFUSAL_MESSAGES, unsupportedType: 'Choose a PDF file.' };

function useValidatedPick(refusalMessages: Record<FileRefusal, string>, requiredType?: string) {
  const { crashReporter, deviceFiles } = useAdapters();
  const showSnackbar = useSnackbar();

  return async function pickFile(
    pendingSelection: ReturnType<typeof pickDeviceFile>,
    onPick: (file: PickedFile) => void,
  ) {
    try {
      const selection = await pendingSelection;
      if (!selection) return;
      const result = await validatePickedFile(deviceFiles, selection);
      const isFile = typeof result !== 'string';
      if (isFile && (!requiredType || result.mimeType === requiredType)) return onPick(result);
      deviceFiles.removeFile(selection.uri);
      showSnackbar({
        kind: 'error',
        message: refusalMessages[isFile ? 'unsupportedType' : result],
      });
    } catch (error) {
      // The native message may hold the file's name, which a crash report must not.
      crashReporter.reportError(new Error(`Picking failed: ${(error as Error).name}`));
      showSnackbar({ kind: 'error', message: 'We couldn’t open that file. Try another one.' });
    }
  };
}

/** Like useDocumentPicker, but opens the file picker at once and accepts only a PDF. */
export function usePdfPicker() {
  const pickFile = useValidatedPick(PDF_REFUSAL_MESSAGES, 'application/pdf');
  return (onPick: (file: PickedFile) => void) => pickFile(pickDeviceFile(), onPick);
}

/**
 * Returns a function that offers files, the library and the camera, and calls `onPick` with a file
 * that the server will accept. The caller removes that copy with `deviceFiles.removeFile`.
 */
export function useDocumentPicker() {
  const pickFile = useValidatedPick(REFUSAL_MESSAGES);
  const { pickPhotos } = usePhotoPicker();
  const showActionSheet = useActionSheet();

  async function pickPhoto(source: PhotoSource) {
    const [photo] = await pickPhotos(source);
    return photo ? { uri: photo.uri, name: `Photo, ${formatFullDate(Date.now())}.jpg` } : null;
  }

  return function showDocumentSources(title: string, onPick: (file: PickedFile) => void) {
    function pickFrom(source: PhotoSource | 'files') {
      return pickFile(source === 'files' ? pickDeviceFile() : pickPhoto(source), onPick);
    }

    showActionSheet({
      title,
      actions: [
        {
          label: 'Choose a file',
          description: 'PDF or image, up to 25\u00A0MB',
          icon: 'folder-open',
          onPress: () => pickFrom('files'),
        },
        { label: 'Take photo', icon: 'camera', onPress: () => pickFrom('camera') },
        { label: 'Choose from library', icon: 'images', onPress: () => pickFrom('library') },
      ],
    });
  };
}
