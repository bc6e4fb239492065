import { pickCoordinate, type Coordinate } from '../geo';
import { MAX_WAYPOINT_COUNT } from './limits';
import type { AddResult, Voyage, Waypoint } from './types';
import { updateDay, updateSiblingWaypoints, updateWaypoint } from './updateVoyage';
import { cleanText, waypointNameSchema } from './userText';
import { countWaypoints } from './voyageQueries';

function enforceWaypointLimit(voyage: Voyage): AddResult {
  return countWaypoints(voyage) > MAX_WAYPOINT_COUNT ? { status: 'waypointLimitReached' } : { status: 'added', voyage };
}

export function addWaypoint(voyage: Voyage, dayId: string, waypoint: Waypoint): AddResult {
  return enforceWaypointLimit(updateDay(voyage, dayId, (day) => ({ ...day, waypoints: [...day.waypoints, waypoint] })));
}

/**
 * Splits the leg that arrives at `nextWaypointId`. Both halves carry that leg's detour, now stale, so that
 * `refreshDetours` routes each of them.
 */
export function insertWaypoint(voyage: Voyage, nextWaypointId: string, waypoint: Waypoint): AddResult {
  return enforceWaypointLimit(
    updateSiblingWaypoints(voyage, nextWaypointId, (siblings) =>
      siblings.flatMap((sibling) =>
        sibling.id === nextWaypointId ? [{ ...waypoint, detour: sibling.detour }, sibling] : [sibling],
      ),
    ),
  );
}

export function moveWaypoint(voyage: Voyage, waypointId: string, coordinate: Coordinate): Voyage {
  return updateWaypoint(voyage, waypointId, pickCoordinate(coordinate));
}

export function deleteWaypoint(voyage: Voyage, waypointId: string): Voyage {
  return updateSiblingWaypoints(voyage, waypointId, (siblings) => siblings.filter(({ id }) => id !== waypointId));
}

/** `null` restores "WP n". Throws unless any other cleaned `name` passes `waypointNameSchema`. */
export function renameWaypoint(voyage: Voyage, waypointId: string, name: string | null): Voyage {
  return updateWaypoint(voyage, waypointId, {
    name: name === null ? null : waypointNameSchema.assert(cleanText(name)),
  });
}

export function setStopDuration(voyage: Voyage, waypointId: string, stopDurationMinutes: number): Voyage {
  return updateWaypoint(voyage, waypointId, { stopDurationMinutes });
}
