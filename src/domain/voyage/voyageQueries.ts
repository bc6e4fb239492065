import { sumBy } from '../collections';
import { DEFAULT_VOYAGE_NAME } from './createVoyage';
import type { Day, Voyage, Waypoint } from './types';

/** Returns the waypoints of every day in sailing order. */
export function listWaypoints(voyage: Voyage): Waypoint[] {
  return voyage.days.flatMap((day) => day.waypoints);
}

export function countWaypoints(voyage: Voyage): number {
  return sumBy(voyage.days, (day) => day.waypoints.length);
}

export function hasWaypoint(day: Day, waypointId: string): boolean {
  return day.waypoints.some((waypoint) => waypoint.id === waypointId);
}

/** A blank voyage is untitled, has no waypoints and was never edited. */
export function isBlankVoyage(voyage: Voyage): boolean {
  return voyage.updatedAt === voyage.createdAt && voyage.name === DEFAULT_VOYAGE_NAME && countWaypoints(voyage) === 0;
}
