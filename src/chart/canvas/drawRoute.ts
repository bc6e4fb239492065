import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { projectCoordinate, wrapWorldPoint, type Point, type Viewport } from '../../domain/geo';
import { convertWorldPathToScreen, projectPath } from '../../render/projectPath';
import type { ColorScheme } from '../../ui/theme';
import type { PinPosition } from '../gestures/pinTargets';
import { listLandSpanStrokes, listLegStrokes, sortLegsBottomToTop, type Stroke } from '../legStrokes';
import type { SceneLeg } from '../scene/buildChartScene';
import { roundCorners, strokePolyline } from './strokePolyline';

const CORNER_RADIUS = 12;
/** Exceeds half the widest stroke, so that no clipped end is visible. */
const CLIP_MARGIN = 16;

/** The line of a leg has the IDs of its two waypoints. A band over land has none. */
export type RouteLine = { worldPath: Point[]; strokes: Stroke[]; fromWaypointId?: string; toWaypointId?: string };

/** As `fadeProgress` runs from 0 to 1, `replacedLines` fade out and the lines that end at their waypoints fade in. */
export type RouteLines = { lines: RouteLine[]; replacedLines: RouteLine[]; fadeProgress: number };

/** Returns the lines bottom first. */
export function listRouteLines(legs: readonly SceneLeg[], scheme: ColorScheme): RouteLine[] {
  return sortLegsBottomToTop(legs).flatMap((leg) => {
    const { path, landSpans, fromWaypointId, toWaypointId } = leg;
    return [
      { worldPath: projectPath(path), strokes: listLegStrokes(leg, scheme), fromWaypointId, toWaypointId },
      ...landSpans.map((span) => ({ worldPath: projectPath(span), strokes: listLandSpanStrokes(leg, scheme) })),
    ];
  });
}

function attachToDraggedPin({ worldPath, fromWaypointId, toWaypointId }: RouteLine, pin: PinPosition): Point[] {
  'worklet';
  return worldPath.map((point, index) => {
    const isDraggedStart = index === 0 && fromWaypointId === pin.waypointId;
    const isDraggedEnd = index === worldPath.length - 1 && toWaypointId === pin.waypointId;
    return isDraggedStart || isDraggedEnd ? wrapWorldPoint(projectCoordinate(pin), point.x) : point;
  });
}

export function drawRoute(
  canvas: SkCanvas,
  { lines, replacedLines, fadeProgress }: RouteLines,
  draggedPin: PinPosition | null,
  viewport: Viewport,
): void {
  'worklet';
  const bounds = {
    x: -CLIP_MARGIN,
    y: -CLIP_MARGIN,
    width: viewport.width + 2 * CLIP_MARGIN,
    height: viewport.height + 2 * CLIP_MARGIN,
  };
  const paint = Skia.Paint();
  const drawLine = (line: RouteLine, opacity: number) => {
    const worldPath = draggedPin ? attachToDraggedPin(line, draggedPin) : line.worldPath;
    const points = roundCorners(convertWorldPathToScreen(worldPath, viewport), CORNER_RADIUS);
    strokePolyline(canvas, points, { strokes: line.strokes, opacity, bounds, paint });
  };
  const fadingEndIds = replacedLines.map((line) => line.toWaypointId);
  for (const line of replacedLines) drawLine(line, 1 - fadeProgress);
  for (const line of lines) {
    const isFadingIn = line.toWaypointId !== undefined && fadingEndIds.includes(line.toWaypointId);
    drawLine(line, isFadingIn ? fadeProgress : 1);
  }
  paint.dispose();
}
