import type { Coordinate } from '../../domain/geo';
import { REGIONS } from '../regions';
import { getCoastlineBbox } from './regionCoastline';

const SHEET_BOUNDS = REGIONS.map((region) => {
  const [west, south, east, north] = getCoastlineBbox(region);
  return { regionId: region.id, west, south, east, north };
});

/** Negative outside the bounds. */
function measureEdgeDistanceDeg(bounds: (typeof SHEET_BOUNDS)[number], { lat, lon }: Coordinate): number {
  return Math.min(lon - bounds.west, bounds.east - lon, lat - bounds.south, bounds.north - lat);
}

/**
 * Returns the ID of the region whose coastline covers both ends of a leg. Where two sheets do, it is the one whose edge
 * is farther from the ends, which leaves more room for a detour.
 */
export function findCoveringRegionId(from: Coordinate, to: Coordinate): string | null {
  let bestRegionId: string | null = null;
  let bestDistanceDeg = 0;
  for (const bounds of SHEET_BOUNDS) {
    const distanceDeg = Math.min(measureEdgeDistanceDeg(bounds, from), measureEdgeDistanceDeg(bounds, to));
    if (distanceDeg > bestDistanceDeg) {
      bestRegionId = bounds.regionId;
      bestDistanceDeg = distanceDeg;
    }
  }
  return bestRegionId;
}
