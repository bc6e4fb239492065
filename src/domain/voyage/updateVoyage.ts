import type { Day, Voyage, Waypoint } from './types';
import { hasWaypoint } from './voyageQueries';

// Untouched days and waypoints keep their identity, which memoized components rely on.

export function updateDay(voyage: Voyage, dayId: string, transformDay: (day: Day) => Day): Voyage {
  return { ...voyage, days: voyage.days.map((day) => (day.id === dayId ? transformDay(day) : day)) };
}

/** Replaces the waypoints of the day that holds `waypointId`. */
export function updateSiblingWaypoints(
  voyage: Voyage,
  waypointId: string,
  transformWaypoints: (waypoints: Waypoint[]) => Waypoint[],
): Voyage {
  const days = voyage.days.map((day) =>
    hasWaypoint(day, waypointId) ? { ...day, waypoints: transformWaypoints(day.waypoints) } : day,
  );
  return { ...voyage, days };
}

export function updateWaypoint(voyage: Voyage, waypointId: string, fields: Partial<Waypoint>): Voyage {
  return updateSiblingWaypoints(voyage, waypointId, (waypoints) =>
    waypoints.map((waypoint) => (waypoint.id === waypointId ? { ...waypoint, ...fields } : waypoint)),
  );
}
