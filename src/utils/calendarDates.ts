/** Returns the day of `date` in the device's time zone, in the API's format: `2027-02-28`. */
export function toCalendarDate(date: Date): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Returns local noon of the day. A bare date would parse as UTC, a day earlier west of it. */
export function parseCalendarDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}
