import { calculatePointDistance, findNearestSegmentPoint, interpolatePoint, type Point } from '../geo';
import { extendPath, findLastTurn, type Funnel, type PathNode } from './funnel';
import { calculateCrossProduct } from './lineGeometry';
import { METERS_PER_NM } from './localPlane';
import { getNextHalfEdge, getStartVertex, type Triangulation } from './triangulation';

/** The distance that a route keeps from land where there is room: one cable. */
export const STAND_OFF_METERS = 0.1 * METERS_PER_NM;
/** Portals are crossed obliquely, so their ends are inset by more than the stand-off. */
const INSET_METERS = 1.3 * STAND_OFF_METERS;
/** The cost of each meter by which a portal is narrower than the stand-off, so that open water is preferred. */
const NARROWNESS_PENALTY_FACTOR = 20;

/** The paths that lead through a sequence of portals, and the penalty collected on the way. */
export type Corridor = Funnel & { penaltyMeters: number };
/** A corridor that ends at `halfEdge`, an edge between two triangles of water. */
export type Portal = Corridor & { halfEdge: number };

/** Continues `corridor` across one triangle, to its exit at `halfEdge`. */
export function advanceToPortal(triangulation: Triangulation, corridor: Corridor, halfEdge: number): Portal {
  const leftVertex = getStartVertex(triangulation, halfEdge);
  const rightVertex = getStartVertex(triangulation, getNextHalfEdge(halfEdge));
  const widthMeters = calculatePointDistance(leftVertex, rightVertex);
  const penaltyMeters =
    corridor.penaltyMeters + NARROWNESS_PENALTY_FACTOR * Math.max(STAND_OFF_METERS - widthMeters, 0);
  // A narrow portal shrinks to its middle, which relaxes the stand-off in channels and harbours.
  if (widthMeters <= 2 * INSET_METERS) {
    const middle = extendPath(corridor, interpolatePoint(leftVertex, rightVertex, 0.5));
    return { halfEdge, left: middle, right: middle, penaltyMeters };
  }
  const left = extendPath(corridor, interpolatePoint(leftVertex, rightVertex, INSET_METERS / widthMeters));
  const right = extendPath(corridor, interpolatePoint(rightVertex, leftVertex, INSET_METERS / widthMeters));
  return { halfEdge, left, right, penaltyMeters };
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
