import { Skia, StrokeCap, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import { calculatePointDistance, interpolatePoint, type Point, type Rect } from '../../domain/geo';
import { findCurveEnd } from '../../render/pathCommands';
import type { Dash, Stroke } from '../legStrokes';
import { clipSegment, measureSegment, type Segment } from '../scene/segments';

// Skia rasterizes a large antialiased path, and any dash effect, on the CPU in every frame. A single line stays on the
// GPU, so curves and dashes are drawn as lines.

/** `startDistance` is the length of the polyline before the segment. */
type VisibleSegment = Segment & { startDistance: number };

const CURVE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/** Replaces each inner corner with samples of a quadratic that extends at most `radius` along its two segments. */
export function roundCorners(points: readonly Point[], radius: number): Point[] {
  'worklet';
  return points.flatMap((corner, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) return [corner];
    const start = findCurveEnd(corner, previous, radius);
    const end = findCurveEnd(corner, next, radius);
    return CURVE_FRACTIONS.map((fraction) =>
      interpolatePoint(interpolatePoint(start, corner, fraction), interpolatePoint(corner, end, fraction), fraction),
    );
  });
}

function clipPolyline(points: readonly Point[], bounds: Rect): VisibleSegment[] {
  'worklet';
  const visibleSegments: VisibleSegment[] = [];
  let distance = 0;
  points.forEach((end, index) => {
    const start = points[index - 1];
    if (!start) return;
    const segment = clipSegment({ start, end }, bounds);
    if (segment)
      visibleSegments.push({ ...segment, startDistance: distance + calculatePointDistance(start, segment.start) });
    distance += calculatePointDistance(start, end);
  });
  return visibleSegments;
}

function splitIntoDashes(segment: VisibleSegment, [dashLength, gapLength]: Dash): Segment[] {
  'worklet';
  const length = measureSegment(segment);
  const period = dashLength + gapLength;
  const getPointAt = (distance: number) => interpolatePoint(segment.start, segment.end, distance / length);
  const dashes: Segment[] = [];
  for (let distance = -(segment.startDistance % period); distance < length; distance += period) {
    const startDistance = Math.max(distance, 0);
    const endDistance = Math.min(distance + dashLength, length);
    if (startDistance < endDistance) dashes.push({ start: getPointAt(startDistance), end: getPointAt(endDistance) });
  }
  return dashes;
}

/** Draws the part of `points` inside `bounds` once per stroke. */
export function strokePolyline(
  canvas: SkCanvas,
  points: readonly Point[],
  { strokes, opacity, bounds, paint }: { strokes: readonly Stroke[]; opacity: number; bounds: Rect; paint: SkPaint },
): void {
  'worklet';
  const segments = clipPolyline(points, bounds);
  if (segments.length === 0) return;
  for (const { color, width, cap, dash } of strokes) {
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(opacity);
    paint.setStrokeWidth(width);
    paint.setStrokeCap(cap === 'round' ? StrokeCap.Round : StrokeCap.Butt);
    const lines = dash ? segments.flatMap((segment) => splitIntoDashes(segment, dash)) : segments;
    for (const { start, end } of lines) canvas.drawLine(start.x, start.y, end.x, end.y, paint);
  }
}
