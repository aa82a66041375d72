export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Turns a local file into a value that `FormData.append` sends as a file. */
export type CreateUploadPart = (file: LocalFile) => Promise<Blob>;
