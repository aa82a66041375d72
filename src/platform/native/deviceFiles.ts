import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DeviceFiles } from '../deviceFiles';

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
/** expo-document-picker and expo-image-picker copy each picked file to these. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];
const RESIZED_PHOTO_DIRECTORY_NAME = 'ImageManipulator';

function deleteIfPresent(entry: Directory | File) {
  if (entry.exists) entry.delete();
}

/** Android parses a file's URI with java.net.URI, which refuses these characters unescaped. */
function toUriSafeName(fileName: string): string {
  return fileName.replaceAll('[', '(').replaceAll(']', ')').replace(/[\^|]/g, '_');
}

export const deviceFiles: DeviceFiles = {
  async downloadFile({ url, fileName, signal, onProgress }) {
    // A directory for each download lets two files have the same name.
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    try {
      const destination = new File(directory, toUriSafeName(fileName));
      const file = await File.downloadFileAsync(url, destination, {
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return file.uri;
    } catch (error) {
      deleteIfPresent(directory);
      throw error;
    }
  },

  hasFile: async (uri) => new File(uri).exists,

  async inspectFile(uri, headerLength) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return { sizeBytes: file.size, header: handle.readBytes(Math.min(headerLength, file.size)) };
    } finally {
      handle.close();
    }
  },

  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  removeFile: (uri) => deleteIfPresent(new File(uri)),

  removeTemporaryFiles() {
    for (const name of [DOWNLOAD_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },

  removeResizedPhotos: () =>
    deleteIfPresent(new Directory(Paths.cache, RESIZED_PHOTO_DIRECTORY_NAME)),
};
