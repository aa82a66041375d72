/** Applies the server's normalization, so that both sides measure the same text. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Returns the length that the API's limits refer to: code points, after normalization. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}
