import type { CreateUploadPart } from '../uploadPart';

/**
 * React Native's FormData streams a `{uri, name, type}` object from disk. Its declared type is the
 * browser's, which knows only Blob.
 */
export const createUploadPart: CreateUploadPart = ({ uri, name, mimeType }) =>
  Promise.resolve({ uri, name, type: mimeType } as unknown as Blob);
