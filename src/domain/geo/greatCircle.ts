import { listAdjacentPairs, sumBy } from '../collections';
import { normalizeLongitude, type Coordinate } from './coordinate';
import { clampNumber } from './plane';

export const EARTH_RADIUS_NM = 3440.065;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const BEARING_EPSILON_RADIANS = 1e-12;
/** Up to this length a great circle is drawn as one straight Mercator segment. */
const MAX_SEGMENT_LENGTH_NM = 100;

/** Haversine distance. */
export function calculateDistanceNm(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  // Rounding can push the haversine of antipodes above 1.
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function calculatePathDistanceNm(path: readonly Coordinate[]): number {
  return sumBy(listAdjacentPairs(path), ([from, to]) => calculateDistanceNm(from, to));
}

/** Initial true bearing, unrounded, from 0 up to but excluding 360. */
export function calculateBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLatRadians = from.lat * RADIANS_PER_DEGREE;
  const toLatRadians = to.lat * RADIANS_PER_DEGREE;
  const deltaLonRadians = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const bearingRadians = Math.atan2(
    Math.sin(deltaLonRadians) * Math.cos(toLatRadians),
    Math.cos(fromLatRadians) * Math.sin(toLatRadians) -
      Math.sin(fromLatRadians) * Math.cos(toLatRadians) * Math.cos(deltaLonRadians),
  );
  // Floating-point error must not turn due north into 359.999….
  return Math.abs(bearingRadians) < BEARING_EPSILON_RADIANS ? 0 : (bearingRadians / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the position `distanceNm` from `from` along the great circle that starts on `bearingDeg`. */
export function calculateDestination(from: Coordinate, bearingDeg: number, distanceNm: number): Coordinate {
  const fromLatRadians = from.lat * RADIANS_PER_DEGREE;
  const bearingRadians = bearingDeg * RADIANS_PER_DEGREE;
  const arcRadians = distanceNm / EARTH_RADIUS_NM;
  const sinLat = clampNumber(
    Math.sin(fromLatRadians) * Math.cos(arcRadians) +
      Math.cos(fromLatRadians) * Math.sin(arcRadians) * Math.cos(bearingRadians),
    -1,
    1,
  );
  const deltaLonRadians = Math.atan2(
    Math.sin(bearingRadians) * Math.sin(arcRadians) * Math.cos(fromLatRadians),
    Math.cos(arcRadians) - Math.sin(fromLatRadians) * sinLat,
  );
  return {
    lat: Math.asin(sinLat) / RADIANS_PER_DEGREE,
    lon: normalizeLongitude(from.lon + deltaLonRadians / RADIANS_PER_DEGREE),
  };
}

/** Returns the vertices that draw the great circle, `from` and `to` included. */
export function sampleGreatCircle(from: Coordinate, to: Coordinate): Coordinate[] {
  const distanceNm = calculateDistanceNm(from, to);
  const bearingDeg = calculateBearingDeg(from, to);
  const segmentCount = Math.max(Math.ceil(distanceNm / MAX_SEGMENT_LENGTH_NM), 1);
  const innerVertices = Array.from({ length: segmentCount - 1 }, (_, index) =>
    calculateDestination(from, bearingDeg, (distanceNm * (index + 1)) / segmentCount),
  );
  return [from, ...innerVertices, to];
}
