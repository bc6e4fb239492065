import { calculatePointDistance, findNearestSegmentPoint, type Point } from '../geo';

export type Segment = { start: Point; end: Point };

export function listPathSegments(path: readonly Point[]): Segment[] {
  return path.slice(1).map((end, index) => ({ start: path[index] as Point, end }));
}

export function measureSegmentDistance(point: Point, { start, end }: Segment): number {
  return calculatePointDistance(point, findNearestSegmentPoint(point, start, end));
}

/** Positive when `point` is to the left of the line from `start` to `end`, negative to the right. `y` points up. */
export function calculateCrossProduct(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/**
 * Returns where the line through `from` and `to` meets the line through `start` and `end`: 0 at `from` and 1 at `to`.
 * The result is not finite for parallel lines.
 */
export function calculateIntersectionFraction(from: Point, to: Point, { start, end }: Segment): number {
  const fromOffset = calculateCrossProduct(start, end, from);
  return fromOffset / (fromOffset - calculateCrossProduct(start, end, to));
}

/** A point on a line counts as right of it, so a line that enters a ring at a vertex crosses exactly one edge there. */
export function isCrossingSegment(from: Point, to: Point, { start, end }: Segment): boolean {
  const isStartLeft = calculateCrossProduct(from, to, start) > 0;
  const isEndLeft = calculateCrossProduct(from, to, end) > 0;
  if (isStartLeft === isEndLeft) return false;
  const isFromLeft = calculateCrossProduct(start, end, from) > 0;
  const isToLeft = calculateCrossProduct(start, end, to) > 0;
  return isFromLeft !== isToLeft;
}
