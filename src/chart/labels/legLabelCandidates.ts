import { sumBy } from '../../domain/collections';
import { createCenteredRect, interpolatePoint, type Point, type Size } from '../../domain/geo';
import { measureSegment, type Segment } from '../scene/segments';
import type { LabelCandidate } from './labelSpace';

type LegLabelCandidate = LabelCandidate & { anchor: Point; offset: Point };
/** `direction` is a unit vector along the leg. */
type LinePosition = { anchor: Point; direction: Point };

const ANCHOR_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7];
/** A label is centred on a line only if this many points of the line stay visible. */
const MIN_UNCOVERED_LENGTH = 84;
const LINE_CLEARANCE = 8;

function listLinePositions(segments: readonly Segment[]): LinePosition[] {
  const totalLength = sumBy(segments, measureSegment);
  return ANCHOR_FRACTIONS.flatMap((fraction) => {
    let remainingLength = totalLength * fraction;
    for (const { start, end } of segments) {
      const length = measureSegment({ start, end });
      if (remainingLength <= length) {
        const direction = { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
        return [{ anchor: interpolatePoint(start, end, remainingLength / length), direction }];
      }
      remainingLength -= length;
    }
    return [];
  });
}

function createCandidate(anchor: Point, offset: Point, size: Size, ownSegments: readonly Segment[]): LegLabelCandidate {
  const rect = createCenteredRect({ x: anchor.x + offset.x, y: anchor.y + offset.y }, size);
  return { rect, ownSegments, anchor, offset };
}

/** `segments` are consecutive parts of one leg. */
export function listCandidatesOnLine(segments: readonly Segment[], size: Size): LegLabelCandidate[] {
  const totalLength = sumBy(segments, measureSegment);
  return listLinePositions(segments)
    .filter(({ direction }) => {
      const coveredLength = Math.min(size.width / Math.abs(direction.x), size.height / Math.abs(direction.y));
      return totalLength - coveredLength >= MIN_UNCOVERED_LENGTH;
    })
    .map(({ anchor }) => createCandidate(anchor, { x: 0, y: 0 }, size, segments));
}

/** `segments` are consecutive parts of one leg. */
export function listCandidatesBesideLine(segments: readonly Segment[], size: Size): LegLabelCandidate[] {
  return listLinePositions(segments).flatMap(({ anchor, direction }) => {
    // Half the extent of a level capsule, measured at right angles to the line.
    const capsuleExtent = (Math.abs(direction.y) * (size.width - size.height) + size.height) / 2;
    return [1, -1].map((side) => {
      const distance = side * (capsuleExtent + LINE_CLEARANCE);
      return createCandidate(anchor, { x: direction.y * distance, y: -direction.x * distance }, size, segments);
    });
  });
}
