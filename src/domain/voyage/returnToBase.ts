import { calculateDistanceNm } from '../geo';
import { createWaypoint } from './createVoyage';
import type { VoyageRoute } from './route';
import type { AddResult, Voyage } from './types';
import { listWaypoints } from './voyageQueries';
import { addWaypoint } from './waypointEdits';

/** Two pins this close together are in the same harbour. */
const BASE_RADIUS_NM = 0.25;

export type BaseStatus = { status: 'noLegs' } | { status: 'endsAtBase' } | { status: 'endsAway'; distanceNm: number };

/** The base is the first waypoint of the voyage. `distanceNm` is direct. */
export function getBaseStatus({ legs }: VoyageRoute): BaseStatus {
  const base = legs.at(0)?.from;
  const lastStop = legs.at(-1)?.to;
  if (!base || !lastStop) return { status: 'noLegs' };
  const distanceNm = calculateDistanceNm(lastStop.waypoint, base.waypoint);
  return distanceNm <= BASE_RADIUS_NM ? { status: 'endsAtBase' } : { status: 'endsAway', distanceNm };
}

/** Appends the base to the last day. Requires at least one waypoint. */
export function returnToBase(voyage: Voyage): AddResult {
  const [base] = listWaypoints(voyage);
  const lastDay = voyage.days.at(-1);
  if (!base || !lastDay) throw new RangeError(`voyage ${voyage.id} must have at least 1 waypoint; it has 0`);
  return addWaypoint(voyage, lastDay.id, createWaypoint(base, base.name));
}
