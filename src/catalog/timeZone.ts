import lookUpTimeZone from '@photostructure/tz-lookup';
import { IANAZone } from 'luxon';
import type { Coordinate } from '../domain/geo';
import { findRegionAt } from './regions';

const isNauticalZone = (timeZone: string) => timeZone.startsWith('Etc/');

/** The sign in an Etc/GMT name is the opposite of its UTC offset. */
function getNauticalZone(lon: number): string {
  const offsetHours = Math.round(lon / 15);
  return offsetHours === 0 ? 'UTC' : `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

function findTimeZoneAt(coordinate: Coordinate): string {
  const timeZone = findRegionAt(coordinate)?.timeZone ?? lookUpTimeZone(coordinate.lat, coordinate.lon);
  // iOS rejects zone names that are newer than its time zone database.
  return IANAZone.create(timeZone).isValid ? timeZone : getNauticalZone(coordinate.lon);
}

/** Returns the first civil time zone along `coordinates`. A route that stays on the high seas uses a nautical zone. */
export function findTimeZone(coordinates: readonly Coordinate[]): string {
  const reference = coordinates.find((coordinate) => !isNauticalZone(findTimeZoneAt(coordinate))) ?? coordinates[0];
  if (!reference) throw new RangeError('coordinates must not be empty');
  return findTimeZoneAt(reference);
}
