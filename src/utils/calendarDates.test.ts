import { parseCalendarDate, toCalendarDate } from './calendarDates';

describe('calendar dates', () => {
  it.each([0, 23])('keeps the local day at %d o’clock', (hour) => {
    expect(toCalendarDate(new Date(2027, 1, 8, hour))).toBe('2027-02-08');
  });

  it('parses a date in the local time zone', () => {
    expect(parseCalendarDate('2027-02-28')).toEqual(new Date(2027, 1, 28, 12));
  });
});
