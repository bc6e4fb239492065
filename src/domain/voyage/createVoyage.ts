import { nanoid } from 'nanoid/non-secure';
import type { Coordinate } from '../geo';
import { MAX_VOYAGE_NAME_LENGTH } from './limits';
import type { Day, Voyage, Waypoint } from './types';
import { truncateToCodePoints } from './userText';

export const DEFAULT_VOYAGE_NAME = 'Untitled voyage';
export const DEFAULT_SPEED_KNOTS = 6;
const DEFAULT_DEPARTURE_MINUTE_OF_DAY = 9 * 60 + 30;
const ID_LENGTH = 12;
const COPY_SUFFIX = ' copy';

export function createWaypoint({ lat, lon }: Coordinate, name: string | null = null): Waypoint {
  return { id: nanoid(ID_LENGTH), lat, lon, name, stopDurationMinutes: 0, detour: null };
}

export function createDay(fields: Partial<Omit<Day, 'id'>> = {}): Day {
  return {
    id: nanoid(ID_LENGTH),
    note: '',
    departureMinuteOfDay: DEFAULT_DEPARTURE_MINUTE_OF_DAY,
    waypoints: [],
    ...fields,
  };
}

export function createVoyage({
  name = DEFAULT_VOYAGE_NAME,
  speedKnots = DEFAULT_SPEED_KNOTS,
  startDate = null,
  days = [createDay()],
}: Partial<Pick<Voyage, 'name' | 'speedKnots' | 'startDate' | 'days'>> = {}): Voyage {
  const createdAt = new Date().toISOString();
  return { id: nanoid(ID_LENGTH), name, createdAt, updatedAt: createdAt, speedKnots, startDate, days };
}

/** The copy keeps the day and waypoint IDs, which are unique within one voyage only. */
export function duplicateVoyage(voyage: Voyage): Voyage {
  const baseName = truncateToCodePoints(voyage.name, MAX_VOYAGE_NAME_LENGTH - COPY_SUFFIX.length).trimEnd();
  return createVoyage({ ...voyage, name: baseName + COPY_SUFFIX });
}
