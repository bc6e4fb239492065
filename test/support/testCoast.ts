import type { BoundingBox, Coordinate } from '../../src/domain/geo';
import { buildCoastIndex, type CoastIndex } from '../../src/domain/routing';
import { createLocalPlane } from '../../src/domain/routing/localPlane';

/** About 11,120 m square, at the equator. */
const TEST_BBOX: BoundingBox = [0, 0, 0.1, 0.1];
const plane = createLocalPlane(TEST_BBOX);

/** `x` and `y` are meters east and north of the sheet's south-west corner. A position beyond the sheet is clipped. */
export function convertMeters(x: number, y: number): Coordinate {
  const { lat, lon } = plane.convertToCoordinate({ x, y });
  return { lat: Math.min(lat, TEST_BBOX[3]), lon: Math.min(lon, TEST_BBOX[2]) };
}

/** `vertices` are in meters and counterclockwise. */
export function buildRing(...vertices: [x: number, y: number][]): Coordinate[] {
  return [...vertices, ...vertices.slice(0, 1)].map(([x, y]) => convertMeters(x, y));
}

export function buildRectangle(west: number, south: number, east: number, north: number): Coordinate[] {
  return buildRing([west, south], [east, south], [east, north], [west, north]);
}

export function buildTestCoast(...rings: Coordinate[][]): CoastIndex {
  return buildCoastIndex({ bbox: TEST_BBOX, rings });
}
