import type { DatePickerProps } from '../src/platform/datePicker';
import { parseCalendarDate, toCalendarDate } from '../src/utils/calendarDates';

export function BrowserDatePicker(props: DatePickerProps) {
  const { label, value, minimumDate, isDark, onChange } = props;

  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={toCalendarDate(value)}
      min={toCalendarDate(minimumDate)}
      onChange={({ target }) =>
        target.value && target.validity.valid && onChange(parseCalendarDate(target.value))
      }
      style={{ colorScheme: isDark ? 'dark' : 'light', fontSize: 16, padding: 12 }}
    />
  );
}
