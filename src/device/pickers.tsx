import DateTimePicker from '@react-native-community/datetimepicker';
import type { DatePickerProps, TimePickerProps } from '../services/Services';
import { useTheme } from '../ui/theme';

// Both pickers edit a value that has no time zone. They run in UTC, so the device's zone cannot shift it.

export function DatePicker({ isoDate, onChange }: DatePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      testID="date-picker"
      mode="date"
      display="inline"
      timeZoneName="UTC"
      themeVariant={scheme}
      accentColor={colors.accent}
      value={new Date(`${isoDate}T12:00:00Z`)}
      onValueChange={(_event, date) => onChange(date.toISOString().slice(0, 10))}
    />
  );
}

export function TimePicker({ minuteOfDay, onChange }: TimePickerProps) {
  const { scheme } = useTheme();
  return (
    <DateTimePicker
      testID="time-picker"
      mode="time"
      display="spinner"
      // This locale has the 24-hour clock that every time in the app uses.
      locale="en-GB"
      minuteInterval={5}
      timeZoneName="UTC"
      themeVariant={scheme}
      value={new Date(Date.UTC(2000, 0, 1, 0, minuteOfDay))}
      onValueChange={(_event, date) => onChange(date.getUTCHours() * 60 + date.getUTCMinutes())}
    />
  );
}
