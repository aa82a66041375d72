import { formatCount, formatFileSize } from './formatting';

describe('formatFileSize', () => {
  it.each([
    [1, '1\u00A0KB'],
    [421_888, '412\u00A0KB'],
    [1_048_575, '1\u00A0MB'],
    [1_258_291, '1.2\u00A0MB'],
    [26_214_400, '25\u00A0MB'],
    [5 * 1024 ** 3, '5\u00A0GB'],
  ])('shows %d bytes as %s', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0\u00A0members'],
    [1, '1\u00A0member'],
    [2000, '2,000\u00A0members'],
  ])('shows %d as %s', (count, expected) => {
    expect(formatCount(count, 'member')).toBe(expected);
  });
});
