import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate } from '../utils/calendarDates';

const CalendarDateContext = createContext('');

/** Tracks the device's date, because a phone keeps the app in memory for days. */
export function CalendarDateProvider({ children }: PropsWithChildren) {
  const [today, setToday] = useState(() => toCalendarDate(new Date()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function updateToday() {
      setToday(toCalendarDate(new Date()));
      clearTimeout(timer);
      timer = setTimeout(updateToday, new Date().setHours(24, 0, 0, 0) - Date.now());
    }

    updateToday();
    // Timers do not run while the app is in the background.
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return <CalendarDateContext value={today}>{children}</CalendarDateContext>;
}

/** Renders the caller again when the date changes. A memoized row with a relative day needs it. */
export function useDateRollover(): void {
  use(CalendarDateContext);
}
