import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoSource, RequestPhotoPermission } from '../platform/photoPermission';
import type { LocalFile } from '../platform/uploadPart';
import { runWithSystemScreen } from '../utils/systemScreen';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

export interface LocalPhoto extends LocalFile {
  width: number;
  height: number;
}

export interface PhotoPickerOptions {
  /** The most photos that the library lets the member select. The default is 1. */
  selectionLimit?: number;
  /** Lets the member crop the photo to a square. */
  isSquare?: boolean;
}

async function convertToJpeg(uri: string): Promise<LocalPhoto> {
  // The decoded size is used because some Android pickers report 0, or ignore the rotation.
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  const image =
    original[longEdge] > MAX_EDGE_PIXELS
      ? await context.resize({ [longEdge]: MAX_EDGE_PIXELS }).renderAsync()
      : original;

  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of new Set([context, original, image])) nativeObject.release();
  const { width, height } = saved;
  return { uri: saved.uri, name: 'photo.jpg', mimeType: 'image/jpeg', width, height };
}

async function launchPicker(source: PhotoSource, options: PhotoPickerOptions) {
  const { selectionLimit = 1, isSquare = false } = options;
  const launch =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes: ['images'],
    allowsEditing: isSquare,
    aspect: [1, 1],
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
  });
  return (assets ?? []).slice(0, selectionLimit);
}

/** Returns JPEGs of at most 1600 px on the long edge: none if the member canceled. */
export async function pickResizedPhotos(
  requestPermission: RequestPhotoPermission,
  source: PhotoSource,
  options: PhotoPickerOptions,
): Promise<LocalPhoto[] | 'permissionDenied'> {
  const assets = await runWithSystemScreen(async () =>
    (await requestPermission(source)) ? launchPicker(source, options) : null,
  );
  if (!assets) return 'permissionDenied';

  // One at a time, because a decoded camera photo takes up to 200 MB.
  const photos: LocalPhoto[] = [];
  for (const asset of assets) photos.push(await convertToJpeg(asset.uri));
  return photos;
}
