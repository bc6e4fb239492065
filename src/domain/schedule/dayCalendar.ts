import { addDaysToDate } from '../format';
import type { Coordinate } from '../geo';
import type { DayRoute } from '../voyage';
import { convertToEpochMs, createMinuteOfDayConverter, type LocalDate } from './localTime';
import { calculateSunTimes, isPolarNight } from './sunTimes';

export type SunEvent = { epochMs: number; minuteOfDay: number };
export type Daylight = { kind: 'normal'; sunrise: SunEvent; sunset: SunEvent } | { kind: 'polarDay' | 'polarNight' };

/** The part of a day's schedule that does not depend on speed. */
export type DayCalendar = LocalDate & { departureEpochMs: number; daylight: Daylight };

/** Returns the IANA time zone of a route through `coordinates`. */
export type FindTimeZone = (coordinates: readonly Coordinate[]) => string;

/** `null` when the voyage has no `startDate`. */
export function getDayDate(startDate: string | null, dayNumber: number): string | null {
  return startDate === null ? null : addDaysToDate(startDate, dayNumber - 1);
}

/** Sunrise is taken at `start` and sunset at `end`. */
function calculateDaylight(start: Coordinate, end: Coordinate, localDate: LocalDate): Daylight {
  const { isoDate, timeZone } = localDate;
  const { sunrise } = calculateSunTimes(start, isoDate, timeZone);
  const { sunset } = calculateSunTimes(end, isoDate, timeZone);
  if (!sunrise || !sunset) {
    const isDark = [start, end].some((coordinate) => isPolarNight(coordinate, isoDate, timeZone));
    return { kind: isDark ? 'polarNight' : 'polarDay' };
  }
  const convertToMinuteOfDay = createMinuteOfDayConverter(localDate);
  const createSunEvent = (date: Date) => ({
    epochMs: date.getTime(),
    minuteOfDay: convertToMinuteOfDay(date.getTime()),
  });
  return { kind: 'normal', sunrise: createSunEvent(sunrise), sunset: createSunEvent(sunset) };
}

/** `null` when the voyage has no `startDate` or the day has no position. */
export function buildDayCalendar(
  dayRoute: DayRoute,
  startDate: string | null,
  findTimeZone: FindTimeZone,
): DayCalendar | null {
  const isoDate = getDayDate(startDate, dayRoute.dayNumber);
  const waypoints = dayRoute.stops.map((stop) => stop.waypoint);
  const start = waypoints.at(0);
  const end = waypoints.at(-1);
  if (isoDate === null || !start || !end) return null;

  const localDate = { isoDate, timeZone: findTimeZone(waypoints) };
  const departureEpochMs = convertToEpochMs(localDate, dayRoute.day.departureMinuteOfDay);
  return { ...localDate, departureEpochMs, daylight: calculateDaylight(start, end, localDate) };
}
