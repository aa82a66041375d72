/** The picker is shown while it is mounted: in place on iOS, and as a dialog on Android. */
export interface DatePickerProps {
  label: string;
  value: Date;
  minimumDate: Date;
  isDark: boolean;
  accentColor: string;
  onChange: (date: Date) => void;
  /** Called when a dialog has closed, with or without a change. */
  onClose: () => void;
}
