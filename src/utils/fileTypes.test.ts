import { detectMimeType } from './fileTypes';

function encodeBytes(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

it.each([
  ['application/pdf', '%PDF-1.7'],
  ['image/jpeg', '\xff\xd8\xff\xe0'],
  ['image/png', '\x89PNG\r\n\x1a\n'],
  ['image/webp', 'RIFF\n\0\0\0WEBP'],
  ['image/heic', '\0\0\0\x18ftypheic'],
  ['image/tiff', 'II*\0'],
])('detects %s from the content', (expectedType, header) => {
  expect(detectMimeType(encodeBytes(header))).toBe(expectedType);
});

it('detects a PDF that has bytes before its signature', () => {
  expect(detectMimeType(encodeBytes('twelve bytes%PDF-1.7'))).toBe('application/pdf');
});

it.each([
  ['a ZIP archive', 'PK\x03\x04'],
  ['an MP4 video', '\0\0\0\x18ftypmp42'],
  ['an empty file', ''],
])('rejects %s', (_, header) => {
  expect(detectMimeType(encodeBytes(header))).toBeNull();
});
