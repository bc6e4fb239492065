import { getOrCreate } from '../../domain/collections';
import type { Coordinate } from '../../domain/geo';
import { buildMesh, findLandSpans, routeAroundLand, type Mesh } from '../../domain/routing';
import type { DetourResult } from '../../domain/voyage';
import { findCoveringRegionId } from './coveringRegion';
import { loadCoastIndex } from './landQueries';

const meshesByRegionId = new Map<string, Mesh>();

export function findDetour(from: Coordinate, to: Coordinate): DetourResult {
  const regionId = findCoveringRegionId(from, to);
  if (!regionId) return { status: 'outsideRegions' };
  const coast = loadCoastIndex(regionId);
  const loadMesh = () => getOrCreate(meshesByRegionId, regionId, () => buildMesh(coast));
  return routeAroundLand(coast, loadMesh, from, to);
}

/** False when `findDetour` may first have to build the region's mesh, which is slow enough to need a busy state. */
export function isRoutingPrepared(from: Coordinate, to: Coordinate): boolean {
  const regionId = findCoveringRegionId(from, to);
  if (!regionId || meshesByRegionId.has(regionId)) return true;
  return findLandSpans(loadCoastIndex(regionId), from, to).length === 0;
}
