import { registerApp } from './registerApp';
import { getApiUrl } from './src/platform/native/apiUrl';
import { biometrics } from './src/platform/native/biometrics';
import { bugsnagReporter } from './src/platform/native/bugsnagReporter';
import { deviceFiles } from './src/platform/native/deviceFiles';
import { expoPushNotifications } from './src/platform/native/expoPushNotifications';
import { keychainStorage } from './src/platform/native/keychainStorage';
import { NativeDatePicker } from './src/platform/native/NativeDatePicker';
import { NativePdfView } from './src/platform/native/NativePdfView';
import { requestPhotoPermission } from './src/platform/native/photoPermission';
import { createUploadPart } from './src/platform/native/uploadPart';

registerApp({
  apiUrl: getApiUrl(),
  biometrics,
  crashReporter: bugsnagReporter,
  createUploadPart,
  pushNotifications: expoPushNotifications,
  DatePicker: NativeDatePicker,
  deviceFiles,
  PdfView: NativePdfView,
  requestPhotoPermission,
  secretStorage: keychainStorage,
});
