import { getItemAt } from '../collections';
import { calculatePointDistance, interpolatePoint, sampleGreatCircle, type Coordinate, type Point } from '../geo';
import { listCrossedSegments, type CoastIndex } from './coastIndex';
import { calculateCrossProduct, calculateIntersectionFraction, listPathSegments, type Segment } from './lineGeometry';
import { isPointOnLand, MAX_SNAP_DISTANCE_METERS, snapToWater } from './shore';

/** `fraction` runs from 0 at the start of the line to 1 at its end. */
type Crossing = { segment: Segment; fraction: number };

/** This much land between a pin and the water is a quay or an error of the coastline, whose tolerance is 55 m. */
const MAX_QUAY_SPAN_METERS = 150;
/** Rounding can swap the two ends of a shorter span, as where a leg touches a vertex of the coast. */
const MIN_DISTINCT_SPAN_METERS = 0.5;

function measureSpanMeters({ start, end }: Segment): number {
  return calculatePointDistance(start, end);
}

/** Returns where `line` crosses the coast, in order from its start. */
function listCrossings(coast: CoastIndex, { start, end }: Segment): Crossing[] {
  return listCrossedSegments(coast, start, end)
    .map((segment) => ({ segment, fraction: calculateIntersectionFraction(start, end, segment) }))
    .sort((first, second) => first.fraction - second.fraction);
}

/** `spans` lie between `crossings`, and alternate between land and water. Returns whether the first one is land. */
function isFirstSpanLand(coast: CoastIndex, spans: Segment[], crossings: Crossing[]): boolean {
  const [firstCrossing] = crossings;
  if (firstCrossing && spans.slice(0, 2).every((span) => measureSpanMeters(span) > MIN_DISTINCT_SPAN_METERS)) {
    // Land lies to the left of every coast segment.
    return calculateCrossProduct(firstCrossing.segment.start, firstCrossing.segment.end, getItemAt(spans, 0).start) > 0;
  }
  // An end of the line can lie exactly on the coast; the middle of the longest span is unambiguous.
  const lengthsMeters = spans.map(measureSpanMeters);
  const longestIndex = lengthsMeters.indexOf(Math.max(...lengthsMeters));
  const { start, end } = getItemAt(spans, longestIndex);
  return isPointOnLand(coast, interpolatePoint(start, end, 0.5)) === (longestIndex % 2 === 0);
}

function listSpansOnLand(coast: CoastIndex, line: Segment): Segment[] {
  const crossings = listCrossings(coast, line);
  const crossingPoints = crossings.map(({ fraction }) => interpolatePoint(line.start, line.end, fraction));
  const spans = listPathSegments([line.start, ...crossingPoints, line.end]);
  const firstLandIndex = isFirstSpanLand(coast, spans, crossings) ? 0 : 1;
  return spans.filter((span, index) => index % 2 === firstLandIndex && measureSpanMeters(span) > 0);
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
