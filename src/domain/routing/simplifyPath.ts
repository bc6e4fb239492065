import { calculatePointDistance, interpolatePoint, type Point } from '../geo';
import type { CoastIndex } from './coastIndex';
import {
  calculateIntersectionFraction,
  isCrossingSegment,
  listPathSegments,
  measureSegmentDistance,
  type Segment,
} from './lineGeometry';
import { STAND_OFF_METERS } from './portal';
import { buildSegmentGrid, listNearbySegments } from './segmentGrid';

type IsLineClear = (from: Point, to: Point) => boolean;

/** The share of its clearance from land that a path keeps when it is simplified. */
const RETAINED_CLEARANCE_FRACTION = 0.75;
const MIN_CLEARANCE_METERS = RETAINED_CLEARANCE_FRACTION * STAND_OFF_METERS;
const MAX_ADDED_LENGTH_METERS = STAND_OFF_METERS;

/** A line is clear when it crosses no coast and passes close to land only where `originalPath` does too. */
function createClearanceTest(coast: CoastIndex, originalPath: readonly Point[]): IsLineClear {
  const pathGrid = buildSegmentGrid(listPathSegments(originalPath));
  const isTooClose = (vertex: Point, line: Segment): boolean => {
    const clearanceMeters = measureSegmentDistance(vertex, line);
    if (clearanceMeters >= MIN_CLEARANCE_METERS) return false;
    return listNearbySegments(pathGrid, vertex, vertex, STAND_OFF_METERS).every(
      (segment) => clearanceMeters < RETAINED_CLEARANCE_FRACTION * measureSegmentDistance(vertex, segment),
    );
  };

  return (start, end) => {
    const segments = listNearbySegments(coast.grid, start, end, MIN_CLEARANCE_METERS);
    if (segments.some((segment) => isCrossingSegment(start, end, segment))) return false;
    return !segments.some((segment) => isTooClose(segment.start, { start, end }));
  };
}

/** Returns where the lines into `firstTurn` and out of `secondTurn` meet, unless going there is much longer. */
function mergeTurns(before: Point, firstTurn: Point, secondTurn: Point, after: Point): Point | null {
  const fraction = calculateIntersectionFraction(before, firstTurn, { start: secondTurn, end: after });
  if (!Number.isFinite(fraction) || fraction <= 1) return null;
  const turn = interpolatePoint(before, firstTurn, fraction);
  const lengthMeters = calculatePointDistance(firstTurn, turn) + calculatePointDistance(turn, secondTurn);
  return lengthMeters - calculatePointDistance(firstTurn, secondTurn) < MAX_ADDED_LENGTH_METERS ? turn : null;
}

/** Returns `path` with the same ends and fewer turning points. The funnel rounds each headland with many of them. */
export function simplifyPath(coast: CoastIndex, path: readonly Point[]): Point[] {
  const isLineClear = createClearanceTest(coast, path);

  /** Appends `point`, after removing or merging the turns at the end of `head` for as long as that is possible. */
  const appendPoint = (head: Point[], point: Point): Point[] => {
    const [before, previousTurn, lastTurn] = [head.at(-3), head.at(-2), head.at(-1)];
    if (!previousTurn || !lastTurn) return [...head, point];
    if (isLineClear(previousTurn, point)) return appendPoint(head.slice(0, -1), point);

    const turn = before && mergeTurns(before, previousTurn, lastTurn, point);
    const canMerge = turn && coast.plane.isInBounds(turn) && isLineClear(before, turn) && isLineClear(turn, point);
    return canMerge ? appendPoint([...head.slice(0, -2), turn], point) : [...head, point];
  };
  return path.reduce(appendPoint, []);
}
