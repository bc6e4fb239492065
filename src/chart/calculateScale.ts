import { UNITS, type UnitSystem } from '../domain/format';
import { EARTH_RADIUS_NM, getWorldSize, RADIANS_PER_DEGREE, type Camera } from '../domain/geo';

const MAX_BAR_WIDTH = 120;

/** Returns the largest distance of 1, 2 or 5 times a power of ten that fits the scale bar, and its width in points. */
export function calculateScale({ lat, zoom }: Camera, unit: UnitSystem): { distance: number; width: number } {
  const parallelLengthNm = 2 * Math.PI * EARTH_RADIUS_NM * Math.cos(lat * RADIANS_PER_DEGREE);
  const distancePerPoint = (parallelLengthNm * UNITS[unit].perNm) / getWorldSize(zoom);
  const maxDistance = distancePerPoint * MAX_BAR_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxDistance) ?? 1;
  const distance = Number((multiplier * magnitude).toPrecision(1));
  return { distance, width: distance / distancePerPoint };
}
