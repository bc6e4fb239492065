import { calculatePointDistance, interpolatePoint, type Point, type Rect } from '../../domain/geo';

export type Segment = { start: Point; end: Point };

/** Returns the part of the segment inside `rect`, or `null` when there is none (Liang-Barsky). */
export function clipSegment({ start, end }: Segment, rect: Rect): Segment | null {
  'worklet';
  // The smallest positive number in place of 0 keeps a segment that lies on an edge from dividing 0 by 0.
  const deltaX = end.x - start.x || Number.MIN_VALUE;
  const deltaY = end.y - start.y || Number.MIN_VALUE;
  const leftFraction = (rect.x - start.x) / deltaX;
  const rightFraction = (rect.x + rect.width - start.x) / deltaX;
  const topFraction = (rect.y - start.y) / deltaY;
  const bottomFraction = (rect.y + rect.height - start.y) / deltaY;
  const entryFraction = Math.max(0, Math.min(leftFraction, rightFraction), Math.min(topFraction, bottomFraction));
  const exitFraction = Math.min(1, Math.max(leftFraction, rightFraction), Math.max(topFraction, bottomFraction));
  if (entryFraction >= exitFraction) return null;
  return { start: interpolatePoint(start, end, entryFraction), end: interpolatePoint(start, end, exitFraction) };
}

export function measureSegment({ start, end }: Segment): number {
  'worklet';
  return calculatePointDistance(start, end);
}
