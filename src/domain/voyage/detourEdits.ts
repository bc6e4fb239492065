import { listAdjacentPairs } from '../collections';
import { isSameCoordinate, type Coordinate } from '../geo';
import type { Detour, Voyage } from './types';
import { updateWaypoint } from './updateVoyage';
import { listWaypoints } from './voyageQueries';

export type DetourFailure = 'endpointInland' | 'notFound' | 'outsideRegions';
export type DetourResult = { status: 'found'; detour: Detour } | { status: DetourFailure };
export type FindDetour = (from: Coordinate, to: Coordinate) => DetourResult;

export function isDetourCurrent(detour: Detour, from: Coordinate, to: Coordinate): boolean {
  return isSameCoordinate(detour.from, from) && isSameCoordinate(detour.to, to);
}

/** Sets the detour of the leg that arrives at `waypointId`. `null` makes the leg straight. */
export function setDetour(voyage: Voyage, waypointId: string, detour: Detour | null): Voyage {
  return updateWaypoint(voyage, waypointId, { detour });
}

/** Returns the ends of each leg that `refreshDetours` would route. */
export function listStaleDetourLegs(voyage: Voyage): [Coordinate, Coordinate][] {
  return listAdjacentPairs(listWaypoints(voyage)).filter(
    ([from, to]) => to.detour && !isDetourCurrent(to.detour, from, to),
  );
}

/** Recalculates each detour whose leg has a changed end. A leg that cannot be routed becomes straight. */
export function refreshDetours(voyage: Voyage, findDetour: FindDetour): { voyage: Voyage; failures: DetourFailure[] } {
  const waypoints = listWaypoints(voyage);
  const failures: DetourFailure[] = [];
  let refreshedVoyage = voyage;

  for (const [index, to] of waypoints.entries()) {
    const from = waypoints[index - 1];
    if (!to.detour || (from && isDetourCurrent(to.detour, from, to))) continue;
    // The first waypoint has no arriving leg, so it only loses its detour.
    const result = from && findDetour(from, to);
    if (result && result.status !== 'found') failures.push(result.status);
    refreshedVoyage = setDetour(refreshedVoyage, to.id, result?.status === 'found' ? result.detour : null);
  }
  return { voyage: refreshedVoyage, failures };
}
