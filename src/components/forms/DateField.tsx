import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/tokens';
import { useAdapters } from '../../contexts/AdaptersContext';
import { usePalette } from '../../contexts/PaletteContext';
import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDates';
import { formatFullDate } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** An optional date from today on. Its form value is a calendar date, or the empty string. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { DatePicker } = useAdapters();
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [today] = useState(() => new Date());
  const date = field.value ? parseCalendarDate(field.value) : undefined;
  const text = date ? formatFullDate(date) : 'Choose a date';
  const borderColor = fieldState.error ? palette.danger : palette.border;

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function clearDate() {
    setIsOpen(false);
    field.onChange('');
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View style={[styles.control, { backgroundColor: palette.surface, borderColor }]}>
        <Touchable
          aria-label={`${label}: ${text}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon name="calendar-outline" color="accent" isInline />
          <AppText color={date ? 'text' : 'secondaryText'}>{text}</AppText>
        </Touchable>
        {date && <IconButton icon="close" label={`Clear ${label}`} onPress={clearDate} />}
      </View>
      {isOpen && (
        <DatePicker
          label={label}
          value={date ?? today}
          minimumDate={today}
          isDark={palette.isDark}
          accentColor={palette.accent}
          onChange={(selectedDate) => field.onChange(toCalendarDate(selectedDate))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
});
