import { formatCount, formatFileSize } from './formatting';

describe('formatFileSize', () => {
  it.each([
    [1, '1 KB'],
    [421_888, '412 KB'],
    [1_048_575, '1 MB'],
    [1_258_291, '1.2 MB'],
    [26_214_400, '25 MB'],
    [5 * 1024 ** 3, '5 GB'],
  ])('shows %d bytes as %s', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 members'],
    [1, '1 member'],
    [2000, '2,000 members'],
  ])('shows %d as %s', (count, expected) => {
    expect(formatCount(count, 'member')).toBe(expected);
  });
});
