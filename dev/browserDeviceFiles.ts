import type { DeviceFiles } from '../src/platform/deviceFiles';

/** Keeps temporary files as object URLs, and saves a shared file as a browser download. */
export const browserDeviceFiles: DeviceFiles = {
  async downloadFile({ url, signal, onProgress }) {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
    const content = await response.blob();
    onProgress(content.size);
    return URL.createObjectURL(content);
  },

  hasFile: (uri) =>
    fetch(uri).then(
      () => true,
      () => false,
    ),

  async inspectFile(uri, headerLength) {
    const content = await (await fetch(uri)).blob();
    const header = new Uint8Array(await content.slice(0, headerLength).arrayBuffer());
    return { sizeBytes: content.size, header };
  },

  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  removeFile: (uri) => URL.revokeObjectURL(uri),

  // Object URLs end with the page, so none is left from an earlier launch.
  removeTemporaryFiles: () => undefined,
  removeResizedPhotos: () => undefined,
};
