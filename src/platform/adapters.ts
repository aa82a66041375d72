import type { ComponentType } from 'react';

import type { Biometrics } from './biometrics';
import type { CrashReporter } from './crashReporter';
import type { DatePickerProps } from './datePicker';
import type { DeviceFiles } from './deviceFiles';
import type { PdfViewProps } from './pdfView';
import type { RequestPhotoPermission } from './photoPermission';
import type { PushNotifications } from './pushNotifications';
import type { SecretStorage } from './secretStorage';
import type { CreateUploadPart } from './uploadPart';

/** Everything that the entry point hands to the app, because it differs outside a phone. */
export interface Adapters {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  biometrics: Biometrics;
  crashReporter: CrashReporter;
  createUploadPart: CreateUploadPart;
  pushNotifications: PushNotifications;
  DatePicker: ComponentType<DatePickerProps>;
  deviceFiles: DeviceFiles;
  PdfView: ComponentType<PdfViewProps>;
  requestPhotoPermission: RequestPhotoPermission;
  secretStorage: SecretStorage;
}
