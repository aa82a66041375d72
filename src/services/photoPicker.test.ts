import { Platform } from 'react-native';

import { mockDeniedPhotoPermission, mockPickedPhoto, photoResizeMock } from '../../test/photoMocks';
import { pickResizedPhotos } from './photoPicker';

it.each([
  ['landscape', { width: 4032, height: 3024 }, { width: 1600 }],
  ['portrait', { width: 3024, height: 4032 }, { height: 1600 }],
])('resizes the long edge of a %s photo to 1600 px', async (_shape, size, expectedSize) => {
  mockPickedPhoto(size);

  await pickResizedPhotos('camera', {});

  expect(photoResizeMock).toHaveBeenCalledWith(expectedSize);
});

it('converts a small photo to JPEG without enlarging it', async () => {
  mockPickedPhoto({ width: 800, height: 600 });

  const photos = await pickResizedPhotos('library', {});

  expect(photos).toMatchObject([{ mimeType: 'image/jpeg', uri: 'file:///cache/photo.jpeg' }]);
  expect(photoResizeMock).not.toHaveBeenCalled();
});

it('needs the library permission on iOS only', async () => {
  mockPickedPhoto();
  mockDeniedPhotoPermission();

  const result = await pickResizedPhotos('library', {});

  expect(result === 'permissionDenied').toBe(Platform.OS === 'ios');
});
