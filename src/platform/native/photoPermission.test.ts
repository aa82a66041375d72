import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { requestPhotoPermission } from './photoPermission';

const native = jest.mocked(ImagePicker);

function buildResponse(granted: boolean) {
  return { granted } as ImagePicker.PermissionResponse;
}

it.each([true, false])('resolves with %s as the answer to the camera prompt', async (isGranted) => {
  native.requestCameraPermissionsAsync.mockResolvedValue(buildResponse(isGranted));

  expect(await requestPhotoPermission('camera')).toBe(isGranted);
});

it('needs the library permission on iOS only', async () => {
  native.requestMediaLibraryPermissionsAsync.mockResolvedValue(buildResponse(false));

  expect(await requestPhotoPermission('library')).toBe(Platform.OS === 'android');
});
