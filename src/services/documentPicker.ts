import { getDocumentAsync } from 'expo-document-picker';

import type { DeviceFiles } from '../platform/deviceFiles';
import type { LocalFile } from '../platform/uploadPart';
import { detectMimeType, FILE_HEADER_LENGTH } from '../utils/fileTypes';
import { runWithSystemScreen } from '../utils/systemScreen';
import { apiLimits } from './generated/apiLimits';

const MAX_FILE_BYTES = apiLimits.UploadFileRequest.file['x-maxBytes'];
/** Mail and cloud apps often declare a PDF as a plain binary, so the content decides. */
const SELECTABLE_TYPES = ['application/pdf', 'image/*', 'application/octet-stream'];

/** A temporary copy on the device, with the type of its content. */
export interface PickedFile extends LocalFile {
  sizeBytes: number;
}

export type FileRefusal = 'tooLarge' | 'unsupportedType';

/** Opens the system's file picker. Resolves with null when the member cancels. */
export async function pickDeviceFile(): Promise<Pick<LocalFile, 'uri' | 'name'> | null> {
  const { assets } = await runWithSystemScreen(() =>
    getDocumentAsync({ type: SELECTABLE_TYPES, base64: false }),
  );
  return assets?.[0] ?? null;
}

/** Applies the server's size and type rules before any byte is sent. */
export async function validatePickedFile(
  deviceFiles: DeviceFiles,
  { uri, name }: Pick<LocalFile, 'uri' | 'name'>,
): Promise<PickedFile | FileRefusal> {
  const { sizeBytes, header } = await deviceFiles.inspectFile(uri, FILE_HEADER_LENGTH);
  if (sizeBytes > MAX_FILE_BYTES) return 'tooLarge';
  const mimeType = detectMimeType(header);
  return mimeType ? { uri, name, mimeType, sizeBytes } : 'unsupportedType';
}
