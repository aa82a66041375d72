import type { LocalFile } from './uploadPart';

interface DownloadRequest {
  url: string;
  /** One path segment. It is the name that a recipient of the shared file sees. */
  fileName: string;
  signal: AbortSignal;
  onProgress: (downloadedBytes: number) => void;
}

interface FileInspection {
  sizeBytes: number;
  /** The leading bytes of the content. */
  header: Uint8Array;
}

/** Temporary files on the device, and the system's share sheet. */
export interface DeviceFiles {
  /** Streams a URL to a temporary file and returns its URI. A failed download leaves no file. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** The system may purge a temporary file at any time. */
  hasFile(uri: string): Promise<boolean>;
  inspectFile(uri: string, headerLength: number): Promise<FileInspection>;
  /** Resolves when the share sheet closes. */
  shareFile(file: LocalFile): Promise<void>;
  /** Removes a download or a picker's copy. An absent file is not an error. */
  removeFile(uri: string): void;
  /** Removes every download and every picker's copy. */
  removeTemporaryFiles(): void;
  /** Removes the photos that were resized for upload, including those of unsent messages. */
  removeResizedPhotos(): void;
}
