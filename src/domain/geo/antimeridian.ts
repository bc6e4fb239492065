import { listAdjacentPairs } from '../collections';
import type { Coordinate } from './coordinate';

export type LongitudeInterval = { westLon: number; spanDeg: number };

/** Returns the shortest eastward interval that holds every longitude. `coordinates` must not be empty. */
export function findLongitudeInterval(coordinates: readonly Coordinate[]): LongitudeInterval {
  const longitudes = coordinates.map(({ lon }) => lon).sort((first, second) => first - second);
  const minLon = longitudes.at(0);
  const maxLon = longitudes.at(-1);
  if (minLon === undefined || maxLon === undefined) throw new RangeError('coordinates must not be empty');
  let shortest = { westLon: minLon, spanDeg: maxLon - minLon };
  for (const [gapStart, gapEnd] of listAdjacentPairs(longitudes)) {
    const spanDeg = 360 - (gapEnd - gapStart);
    if (spanDeg < shortest.spanDeg) shortest = { westLon: gapEnd, spanDeg };
  }
  return shortest;
}

/** Splits `path` into parts that each stay on one side of ±180° and meet there. */
export function splitAtAntimeridian(path: readonly Coordinate[]): Coordinate[][] {
  let currentPart = path.slice(0, 1);
  const parts = [currentPart];
  for (const [from, to] of listAdjacentPairs(path)) {
    if (Math.abs(to.lon - from.lon) > 180) {
      const edgeLon = Math.sign(from.lon) * 180;
      const deltaLon = to.lon + 2 * edgeLon - from.lon;
      const fraction = deltaLon === 0 ? 0 : (edgeLon - from.lon) / deltaLon;
      const lat = from.lat + (to.lat - from.lat) * fraction;
      currentPart.push({ lat, lon: edgeLon });
      currentPart = [{ lat, lon: -edgeLon }];
      parts.push(currentPart);
    }
    currentPart.push(to);
  }
  return parts;
}
