import type { DayRoute } from '../voyage';

/** The name of the last stop, "Lay day at …", or "Day n" while the last stop has no name of its own. */
export function formatDayTitle({ day, dayNumber, stops, isLayDay }: DayRoute): string {
  const [start] = stops;
  if (isLayDay && start) return `Lay day at ${start.displayName}`;
  return day.waypoints.at(-1)?.name ?? `Day ${dayNumber}`;
}
