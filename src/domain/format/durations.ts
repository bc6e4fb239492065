import { formatCount } from './measures';

function splitMinutes(totalMinutes: number): { hours: number; minutes: number } {
  const roundedMinutes = Math.round(totalMinutes);
  return { hours: Math.floor(roundedMinutes / 60), minutes: roundedMinutes % 60 };
}

/** "3 h 12 m". Hours continue past 24. */
export function formatDuration(durationMinutes: number): string {
  const { hours, minutes } = splitMinutes(durationMinutes);
  return `${hours} h ${minutes} m`;
}

/** Omits a zero part: "30 min", "2 h", "1 h 5 min". */
export function formatShortDuration(durationMinutes: number): string {
  const { hours, minutes } = splitMinutes(durationMinutes);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "2 hours 24 minutes" */
export function describeDuration(durationMinutes: number): string {
  const { hours, minutes } = splitMinutes(durationMinutes);
  if (hours === 0) return formatCount(minutes, 'minute');
  return minutes === 0 ? formatCount(hours, 'hour') : `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}

/** "09:30". `minuteOfDay` counts from the day's local midnight; a time on another date reads "01:15 +1 day". */
export function formatClockTime(minuteOfDay: number): string {
  const dayOffset = Math.floor(Math.round(minuteOfDay) / (24 * 60));
  const { hours, minutes } = splitMinutes(Math.round(minuteOfDay) - dayOffset * 24 * 60);
  const time = `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
  return dayOffset === 0 ? time : `${time} ${dayOffset > 0 ? '+' : '−'}${formatCount(Math.abs(dayOffset), 'day')}`;
}
