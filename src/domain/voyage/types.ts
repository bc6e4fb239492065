import type { Coordinate } from '../geo';

/**
 * An estimated path around land. `from` and `to` are the exact ends of the leg it was calculated for, so that a stale
 * detour can be detected. `points` holds only the turning points between them, and is empty when no land is in the way.
 */
export type Detour = { from: Coordinate; to: Coordinate; points: Coordinate[] };

export type Waypoint = Coordinate & {
  id: string;
  /** `null` shows as "WP n". */
  name: string | null;
  stopDurationMinutes: number;
  /** Belongs to the leg that arrives at this waypoint. */
  detour: Detour | null;
};

/** A day starts at the last waypoint of the nearest earlier day that has one; that start is not in `waypoints`. */
export type Day = { id: string; note: string; departureMinuteOfDay: number; waypoints: Waypoint[] };

export type Voyage = {
  id: string;
  name: string;
  /** ISO 8601 timestamps. */
  createdAt: string;
  updatedAt: string;
  speedKnots: number;
  /** The date of the first day, as YYYY-MM-DD. */
  startDate: string | null;
  /** Never empty. */
  days: Day[];
};

/** The result of an edit that adds a waypoint or a day. */
export type AddResult = { status: 'added'; voyage: Voyage } | { status: 'waypointLimitReached' | 'dayLimitReached' };
