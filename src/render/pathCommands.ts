import { PathVerb, Skia, type PathCommand, type SkPath } from '@shopify/react-native-skia';
import { calculatePointDistance, interpolatePoint, type Point } from '../domain/geo';

/** Builds a path in one native call, however many vertices it has. The caller disposes the path. */
export function createPath(commands: PathCommand[]): SkPath {
  const path = Skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error(`Skia rejected a path of ${commands.length} commands`);
  return path;
}

export function tracePolyline(points: readonly Point[]): PathCommand[] {
  return points.map(({ x, y }, index) => [index === 0 ? PathVerb.Move : PathVerb.Line, x, y]);
}

/** Returns the point `radius` from `corner` toward `neighbor`, or the middle of a shorter edge. */
export function findCurveEnd(corner: Point, neighbor: Point, radius: number): Point {
  'worklet';
  return interpolatePoint(corner, neighbor, Math.min(0.5, radius / calculatePointDistance(corner, neighbor)));
}

/** Replaces each inner corner that `isRounded` with a quadratic that extends at most `radius` along its edges. */
export function traceRoundedPolyline<Vertex extends Point>(
  points: readonly Vertex[],
  radius: number,
  isRounded: (vertex: Vertex) => boolean = () => true,
): PathCommand[] {
  const commands: PathCommand[] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next || !isRounded(point)) {
      commands.push([previous ? PathVerb.Line : PathVerb.Move, point.x, point.y]);
      return;
    }
    const start = findCurveEnd(point, previous, radius);
    const end = findCurveEnd(point, next, radius);
    // On a short edge, the previous curve ends where this one starts.
    const isJoined = commands.at(-1)?.[0] === PathVerb.Quad && calculatePointDistance(previous, point) <= 2 * radius;
    if (!isJoined) commands.push([PathVerb.Line, start.x, start.y]);
    commands.push([PathVerb.Quad, point.x, point.y, end.x, end.y]);
  });
  return commands;
}
