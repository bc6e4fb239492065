import { calculatePointDistance, type Point } from '../geo';
import { calculateCrossProduct } from './lineGeometry';

/** The end of a shortest path. `parent` is its last turning point, and `depth` the number of its segments. */
export type PathNode = Point & { parent: PathNode | null; depth: number; lengthMeters: number };

/**
 * The shortest paths from the start to the two ends of a portal, as seen in the direction of travel. They share their
 * nodes up to an apex and then part, like the sides of a funnel.
 */
export type Funnel = { left: PathNode; right: PathNode };

export function createFunnel(start: Point): Funnel {
  const root = { x: start.x, y: start.y, parent: null, depth: 0, lengthMeters: 0 };
  return { left: root, right: root };
}

/** Walks back along both sides towards the apex, until a node is found that hides `target` from its parent. */
export function findLastTurn(funnel: Funnel, target: Point): PathNode {
  let { left, right } = funnel;
  while (left !== right) {
    if (left.parent && left.depth >= right.depth) {
      if (calculateCrossProduct(left.parent, left, target) > 0) return left;
      left = left.parent;
    } else if (right.parent) {
      if (calculateCrossProduct(right.parent, right, target) < 0) return right;
      right = right.parent;
    }
  }
  return left;
}

/** Returns the shortest path through `funnel` to `target`, which lies beyond its portal. */
export function extendPath(funnel: Funnel, target: Point): PathNode {
  const parent = findLastTurn(funnel, target);
  const lengthMeters = parent.lengthMeters + calculatePointDistance(parent, target);
  return { x: target.x, y: target.y, parent, depth: parent.depth + 1, lengthMeters };
}

/** Returns the points of the path from its start to `end`. */
export function listPathPoints(end: PathNode): Point[] {
  const points: Point[] = [];
  for (let node: PathNode | null = end; node; node = node.parent) points.push({ x: node.x, y: node.y });
  return points.reverse();
}
