import type { LocalFile } from '../platform/uploadPart';
import { formatFileSize } from '../utils/formatting';
import type { ApiError, ErrorMessages } from './apiError';
import type { FilePurpose, StorageUsage, UploadedFile } from './generated/schema';
import { createRequestThunk } from './thunkServices';

/** An upload may take any time, but fails once it makes no progress for this long. */
const STALL_TIMEOUT_MS = 30_000;

/** `1.2 GB of 5 GB used` */
export function describeStorageUsage({ usedBytes, quotaBytes }: StorageUsage): string {
  return `${formatFileSize(usedBytes)} of ${formatFileSize(quotaBytes)} used`;
}

function getQuotaMessage({ storageUsage }: ApiError): string {
  const amount = storageUsage ? `: ${describeStorageUsage(storageUsage)}` : '';
  return `Your storage is full${amount}. Delete some documents to make room.`;
}

export const UPLOAD_ERROR_MESSAGES: ErrorMessages = {
  file_too_large: 'File exceeds 25 MB.',
  file_unavailable: 'The upload has expired. Please choose the file again.',
  image_too_large: 'This image has too many pixels. Choose a smaller one.',
  local_file_missing: 'The file is no longer on this device. Please choose it again.',
  storage_quota_exceeded: getQuotaMessage,
  unsupported_file_type: 'This type of file isn’t supported.',
};

interface UploadRequest {
  file: LocalFile;
  purpose: FilePurpose;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Uploads a local file. The dispatched promise has `abort()` and `unwrap()`. */
export const uploadFile = createRequestThunk<UploadedFile, UploadRequest>(
  'files/uploadFile',
  async ({ file, purpose, onProgress }, { extra, rejectWithValue, signal }) => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    signal.addEventListener('abort', abortRequest);

    // The transport would report an absent file as a network failure.
    if (!(await extra.adapters.deviceFiles.hasFile(file.uri))) {
      return rejectWithValue({ code: 'local_file_missing', status: 0 });
    }
    const data = new FormData();
    data.append('file', await extra.adapters.createUploadPart(file));

    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    const result = await extra.apiClient.send<UploadedFile>({
      url: '/files',
      method: 'POST',
      params: { purpose },
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      signal: controller.signal,
      timeout: 0,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress?.(Math.min(progress, 1));
      },
    });
    clearTimeout(stallTimer);

    if (!result.error) return result.data;
    if (result.error.code === 'storage_quota_exceeded') {
      const { data: storageUsage } = await extra.apiClient.send<StorageUsage>({ url: '/storage' });
      return rejectWithValue({ ...result.error, storageUsage });
    }
    const hasStalled = controller.signal.aborted && !signal.aborted;
    return rejectWithValue(hasStalled ? { code: 'timeout', status: 0 } : result.error);
  },
);
