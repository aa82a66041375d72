import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { RequestPhotoPermission } from '../photoPermission';

export const requestPhotoPermission: RequestPhotoPermission = async (source) => {
  if (source === 'camera') return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  // Android's photo picker needs no permission. Up to Android 12 the request asks for storage
  // access, which the manifest omits, so it would always be denied.
  if (Platform.OS === 'android') return true;
  return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
};
