import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export const photoResizeMock = jest.fn().mockReturnThis();

/** Makes the camera and the library return one photo. */
export function mockPickedPhoto(size = { width: 800, height: 600 }) {
  const result = { canceled: false as const, assets: [{ uri: 'file:///original.heic', ...size }] };
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(result);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(result);

  const image = {
    ...size,
    saveAsync: async ({ format }: { format: string }) => ({
      uri: `file:///cache/photo.${format}`,
      ...size,
    }),
    release: jest.fn(),
  };
  const context = { resize: photoResizeMock, renderAsync: async () => image, release: jest.fn() };
  jest.mocked<() => object>(ImageManipulator.manipulate as () => object).mockReturnValue(context);
}
