/** A PDF's signature may start anywhere within this many leading bytes. */
export const FILE_HEADER_LENGTH = 1024;

/** The signatures of the types that the vault accepts, matched against one character for each byte. */
const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG\r\n/,
  'image/webp': /^RIFF[^]{4}WEBP/,
  'image/heic': /^[^]{4}ftyp(hei[cxms]|mif1)/,
  'image/tiff': /^(II\*\0|MM\0\*)/,
  'application/pdf': /%PDF-/,
};

/** Returns the type of a file from its leading bytes, or null when the vault does not accept it. */
export function detectMimeType(header: Uint8Array): string | null {
  const text = String.fromCharCode(...header.subarray(0, FILE_HEADER_LENGTH));
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(text))?.[0] ?? null;
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(/\.(pdf|jpe?g|png|webp|hei[cf]|tiff?)$/i, '');
}
