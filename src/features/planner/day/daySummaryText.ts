import type { PlannedDay } from '../../../catalog/plannedDay';
import {
  describeDistance,
  describeDuration,
  formatCount,
  formatDayTitle,
  formatFullDate,
  formatWeekdayAndDay,
  type UnitSystem,
} from '../../../domain/format';
import { listDayWarnings } from '../../../ui/dayWarnings';

const formatLegCount = ({ legs }: PlannedDay) => (legs.length === 0 ? 'No legs yet' : formatCount(legs.length, 'leg'));

/** "Day 3 · Mon 18 · 3 legs". The day number is left out when it is already the title. */
export function formatDaySubtitle(plannedDay: PlannedDay): string {
  const dayLabel = `Day ${plannedDay.dayNumber}`;
  const date = plannedDay.isoDate && formatWeekdayAndDay(plannedDay.isoDate);
  return [formatDayTitle(plannedDay) !== dayLabel && dayLabel, date, formatLegCount(plannedDay)]
    .filter(Boolean)
    .join(' · ');
}

export function describeDay(plannedDay: PlannedDay, unit: UnitSystem): string {
  const { dayNumber, isoDate, legs, distanceNm, schedule } = plannedDay;
  const names = new Set([`Day ${dayNumber}`, formatDayTitle(plannedDay)]);
  const figures =
    legs.length === 0 ? [] : [describeDistance(distanceNm, unit), describeDuration(schedule.underwayMinutes)];
  const warnings = listDayWarnings(plannedDay).map(({ text }) => text);
  return [...names, isoDate && formatFullDate(isoDate), formatLegCount(plannedDay), ...figures, ...warnings]
    .filter(Boolean)
    .join(', ');
}
