import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../datePicker';

export function NativeDatePicker(props: DatePickerProps) {
  const { label, value, minimumDate, isDark, accentColor, onChange, onClose } = props;
  const isInline = Platform.OS === 'ios';

  // The inline calendar reports no tap on the day that it preselects.
  const reportInitialDate = useEffectEvent(() => isInline && onChange(value));
  useEffect(() => void reportInitialDate(), []);

  function handleValueChange(_event: unknown, date: Date) {
    if (!isInline) onClose();
    onChange(date);
  }

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={isInline ? 'inline' : 'default'}
      value={value}
      minimumDate={minimumDate}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
