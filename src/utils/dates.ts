import { weakMapMemoize } from '@reduxjs/toolkit';

import { getDeviceLocale } from './formatting';

/** An RFC 3339 string, milliseconds since the epoch, or a Date. */
type Timestamp = string | number | Date;

const MILLISECONDS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  fullDate: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof FORMAT_OPTIONS;

// Constructing a formatter is too slow to repeat for each row of a list. It keeps the time zone of
// its construction, so the zone's offset is part of the cache key.
const getDateFormatter = weakMapMemoize(
  (locale: string, format: DateFormat, _timeZoneOffset: number) =>
    new Intl.DateTimeFormat(locale, FORMAT_OPTIONS[format]),
);

function formatTimestamp(timestamp: Timestamp, format: DateFormat): string {
  const formatter = getDateFormatter(getDeviceLocale(), format, new Date().getTimezoneOffset());
  return formatter.format(new Date(timestamp));
}

function getDayNumber(timestamp: Timestamp): number {
  const date = new Date(timestamp);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MILLISECONDS_PER_DAY;
}

/** Returns the number of calendar days from `start` to `end` in the device's time zone. */
export function countCalendarDays(start: Timestamp, end: Timestamp): number {
  return getDayNumber(end) - getDayNumber(start);
}

/** `9:38 AM` */
export function formatTime(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, 'time');
}

/** `Jan 11, 2027` */
export function formatFullDate(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, 'fullDate');
}

/** `Jan 4` in the current year, otherwise `Jan 4, 2025`. */
export function formatShortDate(timestamp: Timestamp): string {
  const isCurrentYear = new Date(timestamp).getFullYear() === new Date().getFullYear();
  return formatTimestamp(timestamp, isCurrentYear ? 'monthDay' : 'fullDate');
}

/** `Today`, `Yesterday`, a weekday within the last week, otherwise the short date. */
export function formatRelativeDay(timestamp: Timestamp): string {
  const elapsedDays = countCalendarDays(timestamp, Date.now());
  if (elapsedDays === 0) {
    return 'Today';
  }
  if (elapsedDays === 1) {
    return 'Yesterday';
  }
  const isWithinLastWeek = elapsedDays > 1 && elapsedDays < DAYS_PER_WEEK;
  return isWithinLastWeek ? formatTimestamp(timestamp, 'weekday') : formatShortDate(timestamp);
}

/** The time for a timestamp of today, otherwise the relative day. */
export function formatRecentTimestamp(timestamp: Timestamp): string {
  const isToday = countCalendarDays(timestamp, Date.now()) === 0;
  return isToday ? formatTime(timestamp) : formatRelativeDay(timestamp);
}
