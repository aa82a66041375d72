import { mockPickedPhoto, photoResizeMock } from '../../test/photoMocks';
import { pickResizedPhotos } from './photoPicker';

const grantPermission = () => Promise.resolve(true);

it.each([
  ['landscape', { width: 4032, height: 3024 }, { width: 1600 }],
  ['portrait', { width: 3024, height: 4032 }, { height: 1600 }],
])('resizes the long edge of a %s photo to 1600 px', async (_shape, size, expectedSize) => {
  mockPickedPhoto(size);

  await pickResizedPhotos(grantPermission, 'camera', {});

  expect(photoResizeMock).toHaveBeenCalledWith(expectedSize);
});

it('converts a small photo to JPEG without enlarging it', async () => {
  mockPickedPhoto({ width: 800, height: 600 });

  const photos = await pickResizedPhotos(grantPermission, 'library', {});

  expect(photos).toMatchObject([{ mimeType: 'image/jpeg', uri: 'file:///cache/photo.jpeg' }]);
  expect(photoResizeMock).not.toHaveBeenCalled();
});

it('reports a denied permission', async () => {
  const result = await pickResizedPhotos(() => Promise.resolve(false), 'camera', {});

  expect(result).toBe('permissionDenied');
});
