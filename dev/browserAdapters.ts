import type { Adapters } from '../src/platform/adapters';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDeviceFiles } from './browserDeviceFiles';
import { BrowserPdfView } from './BrowserPdfView';
import { browserPushNotifications } from './browserPushNotifications';

const DEFAULT_API_PORT = '8080';

function getApiUrl(): string {
  const { protocol, hostname, search } = window.location;
  const apiPort = new URLSearchParams(search).get('apiPort') ?? DEFAULT_API_PORT;
  return `${protocol}//${hostname}:${apiPort}`;
}

/** Stand-ins for what a browser cannot run. */
export const browserAdapters: Adapters = {
  apiUrl: getApiUrl(),
  biometrics: {
    authenticate: (promptMessage) =>
      Promise.resolve(window.confirm(promptMessage) ? 'succeeded' : 'failed'),
    setAppSwitcherProtection: () => Promise.resolve(),
  },
  crashReporter: {
    start: () => undefined,
    reportError: (error) => console.error(error),
  },
  createUploadPart: async ({ uri, name, mimeType }) => {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type: mimeType });
  },
  pushNotifications: browserPushNotifications,
  DatePicker: BrowserDatePicker,
  deviceFiles: browserDeviceFiles,
  PdfView: BrowserPdfView,
  // `localStorage['camera:permission'] = 'denied'` denies the camera, and likewise `library`.
  requestPhotoPermission: (source) =>
    Promise.resolve(localStorage.getItem(`${source}:permission`) !== 'denied'),
  secretStorage: {
    getItem: (key) => Promise.resolve(localStorage.getItem(`keychain:${key}`)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(`keychain:${key}`, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(`keychain:${key}`)),
  },
};
