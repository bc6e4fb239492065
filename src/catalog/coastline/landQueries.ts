import { getOrCreate } from '../../domain/collections';
import { calculateDistanceNm, type Coordinate } from '../../domain/geo';
import { buildCoastIndex, findNearestShorePoint, isPointOnLand, type CoastIndex } from '../../domain/routing';
import { loadRegionCoastline } from './regionCoastline';

const coastIndexesByRegionId = new Map<string, CoastIndex>();

export function loadCoastIndex(regionId: string): CoastIndex {
  return getOrCreate(coastIndexesByRegionId, regionId, () => buildCoastIndex(loadRegionCoastline(regionId)));
}

/** False outside the region's sheet. */
export function isOnLand(regionId: string, coordinate: Coordinate): boolean {
  const coast = loadCoastIndex(regionId);
  return isPointOnLand(coast, coast.plane.convertToPoint(coordinate));
}

/** The distance to the nearest coast of the region's sheet, from land or from water. */
export function measureShoreDistanceNm(regionId: string, coordinate: Coordinate): number {
  const coast = loadCoastIndex(regionId);
  const shorePoint = findNearestShorePoint(coast, coast.plane.convertToPoint(coordinate));
  return calculateDistanceNm(coordinate, coast.plane.convertToCoordinate(shorePoint));
}
