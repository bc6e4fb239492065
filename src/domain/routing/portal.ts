import { calculatePointDistance, findNearestSegmentPoint, interpolatePoint, type Point } from '../geo';
import { extendPath, findLastTurn, type Funnel, type PathNode } from './funnel';
import { calculateCrossProduct } from './lineGeometry';
import { METERS_PER_NM } from './localPlane';
import type { Triangulation } from './triangulation';

/** The distance that a route keeps from land where there is room: one cable. */
export const STAND_OFF_METERS = 0.1 * METERS_PER_NM;
/** Portals are crossed obliquely, so their ends are inset by more than the stand-off. */
const INSET_METERS = 1.3 * STAND_OFF_METERS;
/** The cost of each meter by which a portal is narrower than the stand-off, so that open water is preferred. */
const NARROWNESS_PENALTY_FACTOR = 20;

/** The paths that lead through a sequence of portals, and the penalty collected on the way. */
export type Corridor = Funnel & { penaltyMeters: number };
/** A corridor that ends at an edge between two triangles of water. `entry` is its half-edge in the triangle ahead. */
export type Portal = Corridor & { entry: number };

/** Continues `corridor` across one triangle, to its half-edge `exit`. */
export function advanceToPortal(triangulation: Triangulation, corridor: Corridor, exit: number): Portal {
  // The arrays are read directly: a search calls this up to 20,000 times, and without a JIT no accessor is inlined.
  const { vertices, startVertexIndices, twins } = triangulation;
  const entry = twins[exit] as number;
  const leftVertex = vertices[startVertexIndices[exit] as number] as Point;
  const rightVertex = vertices[startVertexIndices[entry] as number] as Point;
  const widthMeters = calculatePointDistance(leftVertex, rightVertex);
  const missingWidthMeters = widthMeters < STAND_OFF_METERS ? STAND_OFF_METERS - widthMeters : 0;
  const penaltyMeters = corridor.penaltyMeters + NARROWNESS_PENALTY_FACTOR * missingWidthMeters;
  // A narrow portal shrinks to its middle, which relaxes the stand-off in channels and harbours.
  if (widthMeters <= 2 * INSET_METERS) {
    const middle = extendPath(corridor, interpolatePoint(leftVertex, rightVertex, 0.5));
    return { entry, left: middle, right: middle, penaltyMeters };
  }
  const left = extendPath(corridor, interpolatePoint(leftVertex, rightVertex, INSET_METERS / widthMeters));
  const right = extendPath(corridor, interpolatePoint(rightVertex, leftVertex, INSET_METERS / widthMeters));
  return { entry, left, right, penaltyMeters };
}

/** Returns the point of `portal` that minimizes the distance from `origin` to it plus the distance on to `goal`. */
function findBestCrossing({ left, right }: Portal, origin: Point, goal: Point): Point {
  const originOffset = Math.abs(calculateCrossProduct(left, right, origin));
  const totalOffset = originOffset + Math.abs(calculateCrossProduct(left, right, goal));
  const weightedPoint = totalOffset === 0 ? origin : interpolatePoint(origin, goal, originOffset / totalOffset);
  return findNearestSegmentPoint(weightedPoint, left, right);
}

function estimateLengthMeters(node: PathNode, goal: Point): number {
  return node.lengthMeters + calculatePointDistance(node, goal);
}

/** The A* priority: the cost of the best path along `corridor` to `portal`, and from there straight to `goal`. */
export function estimateCostMeters(corridor: Corridor, portal: Portal, goal: Point): number {
  if (portal.left === portal.right) return estimateLengthMeters(portal.left, goal) + portal.penaltyMeters;
  const crossing = extendPath(corridor, findBestCrossing(portal, findLastTurn(corridor, goal), goal));
  const lengthMeters = Math.min(
    estimateLengthMeters(portal.left, goal),
    estimateLengthMeters(portal.right, goal),
    estimateLengthMeters(crossing, goal),
  );
  return lengthMeters + portal.penaltyMeters;
}
