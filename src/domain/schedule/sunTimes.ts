import { getTimes } from 'suncalc';
import type { Coordinate } from '../geo';
import { convertToEpochMs } from './localTime';

const NOON_MINUTE_OF_DAY = 12 * 60;

function getSolarEvents({ lat, lon }: Coordinate, isoDate: string, timeZone: string) {
  return getTimes(new Date(convertToEpochMs({ isoDate, timeZone }, NOON_MINUTE_OF_DAY)), lat, lon);
}

/** `isoDate` is a calendar date in `timeZone`. A time is `null` during polar day and polar night. */
export function calculateSunTimes(
  coordinate: Coordinate,
  isoDate: string,
  timeZone: string,
): { sunrise: Date | null; sunset: Date | null } {
  const { sunrise, sunset } = getSolarEvents(coordinate, isoDate, timeZone);
  return { sunrise, sunset };
}

export function isPolarNight(coordinate: Coordinate, isoDate: string, timeZone: string): boolean {
  return getSolarEvents(coordinate, isoDate, timeZone).alwaysDown === true;
}
