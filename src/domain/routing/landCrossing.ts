import { calculatePointDistance, interpolatePoint, sampleGreatCircle, type Coordinate, type Point } from '../geo';
import { listCrossedSegments, type CoastIndex } from './coastIndex';
import { calculateIntersectionFraction, listPathSegments, type Segment } from './lineGeometry';
import { isPointOnLand, MAX_SNAP_DISTANCE_METERS, snapToWater } from './shore';

/** This much land between a pin and the water is a quay or an error of the coastline, whose tolerance is 55 m. */
const MAX_QUAY_SPAN_METERS = 150;

function measureSpanMeters({ start, end }: Segment): number {
  return calculatePointDistance(start, end);
}

/** Cuts `line` wherever it crosses the coast. The spans alternate between land and water. */
function splitAtCoast(coast: CoastIndex, line: Segment): Segment[] {
  const crossings = listCrossedSegments(coast, line.start, line.end)
    .map((segment) => calculateIntersectionFraction(line.start, line.end, segment))
    .sort((first, second) => first - second)
    .map((fraction) => interpolatePoint(line.start, line.end, fraction));
  return listPathSegments([line.start, ...crossings, line.end]);
}

function listSpansOnLand(coast: CoastIndex, line: Segment): Segment[] {
  const spans = splitAtCoast(coast, line);
  const lengthsMeters = spans.map(measureSpanMeters);
  // An end of the line can lie exactly on the coast; the middle of the longest span is unambiguous.
  const longestIndex = lengthsMeters.indexOf(Math.max(...lengthsMeters));
  const { start, end } = spans[longestIndex] as Segment;
  const landIndex = isPointOnLand(coast, interpolatePoint(start, end, 0.5)) ? longestIndex : longestIndex + 1;
  return spans.filter((_, index) => index % 2 === landIndex % 2 && lengthsMeters[index] !== 0);
}

/** Removes the spans that exist only because the pin at `from` or `to` is slightly inland. */
function removeQuaySpans(coast: CoastIndex, landSpans: Segment[], from: Point, to: Point): Segment[] {
  const isAtPin = ({ start, end }: Segment) => start === from || end === to;
  const isWholeLeg = ({ start, end }: Segment) => start === from && end === to;
  if (!landSpans.some(isAtPin) || landSpans.some(isWholeLeg)) return landSpans;

  const waterFrom = snapToWater(coast, from);
  const waterTo = snapToWater(coast, to);
  if (!waterFrom || !waterTo) return landSpans;
  const isClearFromWater = listCrossedSegments(coast, waterFrom, waterTo).length === 0;
  // A leg that leaves its pin along the shore can stay over land for miles, so even a clear one has a limit.
  const maxSpanMeters = isClearFromWater ? MAX_SNAP_DISTANCE_METERS : MAX_QUAY_SPAN_METERS;
  return landSpans.filter((span) => !isAtPin(span) || measureSpanMeters(span) > maxSpanMeters);
}

/** Returns the parts of the direct leg that count as crossing land, in order from `from`. */
export function findLandSpans(coast: CoastIndex, from: Coordinate, to: Coordinate): [Coordinate, Coordinate][] {
  const { convertToPoint, convertToCoordinate } = coast.plane;
  const path = sampleGreatCircle(from, to).map(convertToPoint);
  const landSpans = listPathSegments(path).flatMap((line) => listSpansOnLand(coast, line));
  const crossingSpans = removeQuaySpans(coast, landSpans, path.at(0) as Point, path.at(-1) as Point);
  return crossingSpans.map(({ start, end }) => [convertToCoordinate(start), convertToCoordinate(end)]);
}
