import type { PlannedDay } from '../../../catalog/plannedDay';
import { Text, type TextProps } from '../../../ui/Text';
import { useLiveDayValue } from '../state/usePlan';

type LiveDayTextProps = Pick<TextProps, 'variant' | 'color'> & {
  dayNumber: number;
  formatText: (day: PlannedDay) => string;
};

/** One figure of a day that follows a drag or the slider, without a render of the row around it. */
export function LiveDayText({ dayNumber, formatText, variant, color }: LiveDayTextProps) {
  return (
    <Text variant={variant} color={color}>
      {useLiveDayValue(dayNumber, formatText)}
    </Text>
  );
}
