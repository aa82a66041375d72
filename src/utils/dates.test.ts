import { formatRecentTimestamp, formatRelativeDay } from './dates';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 11, 0, 30)));

describe('formatRelativeDay', () => {
  it.each([
    [new Date(2027, 0, 11, 0, 0), 'Today'],
    [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 5), 'Tuesday'],
    [new Date(2027, 0, 4), 'Jan 4'],
    [new Date(2026, 11, 31), 'Dec 31, 2026'],
    [new Date(2027, 0, 13), 'Jan 13'],
  ])('names %s by its calendar day: %s', (timestamp, expected) => {
    expect(formatRelativeDay(timestamp)).toBe(expected);
  });
});

describe('formatRecentTimestamp', () => {
  it('shows the time for a timestamp of today', () => {
    expect(formatRecentTimestamp(new Date(2027, 0, 11, 0, 5))).toMatch(/^12:05\sAM$/);
  });
});
