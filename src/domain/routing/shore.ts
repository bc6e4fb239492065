import { getOrCreate } from '../collections';
import { calculatePointDistance, clampNumber, findNearestSegmentPoint, interpolatePoint, type Point } from '../geo';
import { listCrossedSegments, type CoastIndex, type CoastSegment } from './coastIndex';
import { measureSegmentDistance } from './lineGeometry';
import { METERS_PER_NM } from './localPlane';
import { getCellKey, listNearbySegments } from './segmentGrid';

/** The point of `segment` that is nearest to a queried point. */
type ShorePoint = { point: Point; segment: CoastSegment; distanceMeters: number };

/** A pin up to this far from the shore stands for the water beside it. A pin beyond it is inland. */
export const MAX_SNAP_DISTANCE_METERS = 0.5 * METERS_PER_NM;
/** Distances from the shore for a snapped point. The smaller ones are for narrow inlets. */
const SEAWARD_OFFSETS_METERS = [25, 5, 1];
/** At the head of an inlet the normal of one bank points at the other, so a snap keeps away from segment ends. */
const SEGMENT_END_MARGIN_METERS = 25;
/** Rounding can put a point that is closer than this to the coast on either side of it. */
const COAST_TOLERANCE_METERS = 0.5;

/** Ray casting: a ray from a point on land to beyond all land crosses an odd number of segments. */
function isInsideRing(coast: CoastIndex, point: Point): boolean {
  const rayEnd = { x: coast.plane.max.x + 1, y: point.y };
  return listCrossedSegments(coast, point, rayEnd).length % 2 === 1;
}

export function isPointOnLand(coast: CoastIndex, point: Point): boolean {
  if (!coast.plane.isInBounds(point)) return false;
  const cellKey = getCellKey(point);
  if (coast.grid.has(cellKey)) return isInsideRing(coast, point);
  return getOrCreate(coast.isLandByCellKey, cellKey, () => isInsideRing(coast, point));
}

/** Clip edges are not shore. */
function listShorePoints(segments: readonly CoastSegment[], center: Point): ShorePoint[] {
  return segments
    .filter((segment) => !segment.isClipEdge)
    .map((segment) => {
      const point = findNearestSegmentPoint(center, segment.start, segment.end);
      return { point, segment, distanceMeters: calculatePointDistance(center, point) };
    });
}

/** Returns the shore points within snapping distance of `center`, nearest first. */
function listNearbyShorePoints(coast: CoastIndex, center: Point): ShorePoint[] {
  return listShorePoints(listNearbySegments(coast.grid, center, center, MAX_SNAP_DISTANCE_METERS), center)
    .filter(({ distanceMeters }) => distanceMeters <= MAX_SNAP_DISTANCE_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** The sheet must have a shore. Beyond snapping distance this tests every segment. */
export function findNearestShorePoint(coast: CoastIndex, point: Point): Point {
  const nearbyPoints = listNearbyShorePoints(coast, point);
  const candidates = nearbyPoints.length > 0 ? nearbyPoints : listShorePoints(coast.segments, point);
  return candidates.reduce((nearest, next) => (next.distanceMeters < nearest.distanceMeters ? next : nearest)).point;
}

function moveSeaward({ point, segment: { start, end } }: ShorePoint, offsetMeters: number): Point {
  const lengthMeters = calculatePointDistance(start, end);
  const marginFraction = Math.min(SEGMENT_END_MARGIN_METERS / lengthMeters, 0.5);
  const fraction = clampNumber(calculatePointDistance(start, point) / lengthMeters, marginFraction, 1 - marginFraction);
  const { x, y } = interpolatePoint(start, end, fraction);
  const scale = offsetMeters / lengthMeters;
  return { x: x + (end.y - start.y) * scale, y: y - (end.x - start.x) * scale };
}

function isPointInWater(coast: CoastIndex, point: Point): boolean {
  if (!coast.plane.isInBounds(point) || isPointOnLand(coast, point)) return false;
  const segments = listNearbySegments(coast.grid, point, point, COAST_TOLERANCE_METERS);
  return segments.every((segment) => measureSegmentDistance(point, segment) > COAST_TOLERANCE_METERS);
}

/** Returns `point` itself when it is in water, else a point just off the nearest shore, or `null` far inland. */
export function snapToWater(coast: CoastIndex, point: Point): Point | null {
  if (isPointInWater(coast, point)) return point;
  for (const shorePoint of listNearbyShorePoints(coast, point)) {
    const candidates = SEAWARD_OFFSETS_METERS.map((offsetMeters) => moveSeaward(shorePoint, offsetMeters));
    const waterPoint = candidates.find((candidate) => isPointInWater(coast, candidate));
    if (waterPoint) return waterPoint;
  }
  return null;
}
