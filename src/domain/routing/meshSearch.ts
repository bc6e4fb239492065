import FlatQueue from 'flatqueue';
import type { Point } from '../geo';
import { openDeadEnd } from './deadEnds';
import { createFunnel, extendPath, listPathPoints } from './funnel';
import { findTriangleAt, type Mesh } from './mesh';
import { advanceToPortal, estimateCostMeters, type Corridor, type Portal } from './portal';
import { getNextHalfEdge, getTriangle, getTwin, listHalfEdges } from './triangulation';

/** The triangles between two forks: from `firstHalfEdge` to `portal`. */
type Channel = { firstHalfEdge: number; portal: Portal };

/** The state of one search. Its arrays are indexed by half-edge. */
type Search = {
  mesh: Mesh;
  goal: Point;
  goalTriangle: number;
  isOpen: Uint8Array;
  isCrossed: Uint8Array;
  /** The lowest cost at which a narrow portal has been reached, from either side. 0 until it is reached. */
  lowestCostsMeters: Float64Array;
  queue: FlatQueue<Channel>;
};

/** Ends the walk along a channel that never forks, such as the one around a single island. */
const MAX_CHANNEL_STEP_COUNT = 16;

/** Returns the only way on from the triangle beyond `portal`, or `null` at a fork and at the goal. */
function findOnlyExit({ goalTriangle, isOpen }: Search, { entry }: Portal): number | null {
  const firstExit = getNextHalfEdge(entry);
  const secondExit = getNextHalfEdge(firstExit);
  if (isOpen[firstExit] === isOpen[secondExit] || getTriangle(entry) === goalTriangle) return null;
  return isOpen[firstExit] ? firstExit : secondExit;
}

/** Every path through a narrow portal meets at one point, so only the cheapest continues. Returns false for the rest. */
function recordArrival({ mesh, lowestCostsMeters }: Search, { entry, left, right, penaltyMeters }: Portal): boolean {
  if (left !== right) return true;
  const costMeters = left.lengthMeters + penaltyMeters;
  const lowestCostMeters = lowestCostsMeters[entry];
  if (lowestCostMeters && lowestCostMeters <= costMeters) return false;
  lowestCostsMeters[entry] = costMeters;
  lowestCostsMeters[getTwin(mesh, entry)] = costMeters;
  return true;
}

/** Follows the channel that starts at `halfEdge` to its next fork, since only a fork needs a queue entry. */
function enqueueChannel(search: Search, corridor: Corridor, halfEdge: number): void {
  if (!search.isOpen[halfEdge] || search.isCrossed[halfEdge]) return;
  let previous = corridor;
  let portal = advanceToPortal(search.mesh, previous, halfEdge);
  for (let stepCount = 0; stepCount < MAX_CHANNEL_STEP_COUNT; stepCount++) {
    if (!recordArrival(search, portal)) return;
    const exit = findOnlyExit(search, portal);
    if (exit === null) break;
    previous = portal;
    portal = advanceToPortal(search.mesh, previous, exit);
  }
  search.queue.push({ firstHalfEdge: halfEdge, portal }, estimateCostMeters(previous, portal, search.goal));
}

function markCrossed({ mesh, isCrossed }: Search, halfEdge: number): void {
  isCrossed[halfEdge] = 1;
  isCrossed[getTwin(mesh, halfEdge)] = 1;
}

/** A*: extends the corridor with the lowest estimated cost until one enters the goal's triangle. */
function findCorridor(search: Search, start: Point, startTriangle: number): Corridor | null {
  const { goalTriangle, isCrossed, queue } = search;
  const startCorridor = { ...createFunnel(start), penaltyMeters: 0 };
  if (startTriangle === goalTriangle) return startCorridor;

  for (const halfEdge of listHalfEdges(startTriangle)) enqueueChannel(search, startCorridor, halfEdge);
  for (let channel = queue.pop(); channel; channel = queue.pop()) {
    const { firstHalfEdge, portal } = channel;
    if (isCrossed[portal.entry]) continue;
    if (getTriangle(portal.entry) === goalTriangle) return portal;
    markCrossed(search, firstHalfEdge);
    markCrossed(search, portal.entry);
    const firstExit = getNextHalfEdge(portal.entry);
    enqueueChannel(search, portal, firstExit);
    enqueueChannel(search, portal, getNextHalfEdge(firstExit));
  }
  return null;
}

/** Returns the path with both ends, or `null` when no water inside the sheet connects them. */
export function searchMesh(mesh: Mesh, start: Point, goal: Point): Point[] | null {
  const startTriangle = findTriangleAt(mesh, start);
  const goalTriangle = findTriangleAt(mesh, goal);
  if (startTriangle === undefined || goalTriangle === undefined) return null;

  const isOpen = openDeadEnd(mesh, mesh.isOpen, goalTriangle);
  const search: Search = {
    mesh,
    goal,
    goalTriangle,
    isOpen,
    isCrossed: new Uint8Array(isOpen.length),
    lowestCostsMeters: new Float64Array(isOpen.length),
    queue: new FlatQueue(),
  };
  const corridor = findCorridor(search, start, startTriangle);
  return corridor && listPathPoints(extendPath(corridor, goal));
}
