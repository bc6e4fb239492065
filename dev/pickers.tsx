import { formatClockTime } from '../src/domain/format';
import type { DatePickerProps, TimePickerProps } from '../src/services/Services';
import { useTheme } from '../src/ui/theme';

function usePickerStyle() {
  const { scheme, colors } = useTheme();
  return { colorScheme: scheme, color: colors.textPrimary, background: colors.controlFill };
}

export function DatePicker({ isoDate, onChange }: DatePickerProps) {
  return (
    <input
      className="picker"
      aria-label="Start date"
      type="date"
      style={usePickerStyle()}
      min="2000-01-01"
      max="2999-12-31"
      required
      defaultValue={isoDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}

export function TimePicker({ minuteOfDay, onChange }: TimePickerProps) {
  return (
    <input
      className="picker"
      aria-label="Departure time"
      type="time"
      style={usePickerStyle()}
      required
      defaultValue={formatClockTime(minuteOfDay)}
      onChange={({ target }) => target.validity.valid && onChange(target.valueAsNumber / 60_000)}
    />
  );
}
