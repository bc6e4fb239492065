import type { Coordinate } from '../../src/domain/geo';
import { createDay, createVoyage, createWaypoint, type Voyage, type Waypoint } from '../../src/domain/voyage';

export type WaypointFields = Coordinate & Partial<Waypoint>;

export function buildWaypoint(fields: WaypointFields): Waypoint {
  return { ...createWaypoint(fields), ...fields };
}

/** `waypointsByDay` holds one array per day; an empty array is a day without waypoints. */
export function buildVoyage(waypointsByDay: WaypointFields[][], fields: Partial<Voyage> = {}): Voyage {
  const days = waypointsByDay.map((waypoints) => createDay({ waypoints: waypoints.map(buildWaypoint) }));
  return { ...createVoyage({ name: 'Test voyage', days }), ...fields };
}

type LoopOptions = { waypointCount: number; dayCount?: number; center?: Coordinate; radiusDeg?: number };

/** Spreads `waypointCount` waypoints over `dayCount` days on a zigzag loop. `center` defaults to the Virgin Islands. */
export function buildLoopVoyage(options: LoopOptions, fields: Partial<Voyage> = {}): Voyage {
  const { waypointCount, dayCount = 1, center = { lat: 18.47, lon: -64.58 }, radiusDeg = 0.2 } = options;
  const coordinates = Array.from({ length: waypointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / waypointCount;
    const radius = radiusDeg * (index % 2 === 0 ? 1 : 0.85);
    return { lat: center.lat + radius * Math.sin(angle), lon: center.lon + radius * Math.cos(angle) };
  });
  const getFirstIndex = (dayIndex: number) => Math.round((dayIndex * waypointCount) / dayCount);
  const waypointsByDay = Array.from({ length: dayCount }, (_, dayIndex) =>
    coordinates.slice(getFirstIndex(dayIndex), getFirstIndex(dayIndex + 1)),
  );
  return buildVoyage(waypointsByDay, fields);
}

/** A seven-day loop from Road Town with 14 named waypoints and straight legs. */
export function buildVirginIslandsWeek(fields: Partial<Voyage> = {}): Voyage {
  const roadTown = { name: 'Road Town', lat: 18.4205, lon: -64.6125 };
  const voyage = buildVoyage(
    [
      [
        roadTown,
        { name: 'The Indians', lat: 18.3315, lon: -64.631, stopDurationMinutes: 60 },
        { name: 'Norman Island', lat: 18.3175, lon: -64.62 },
      ],
      [
        { name: 'Salt Island', lat: 18.376, lon: -64.536, stopDurationMinutes: 120 },
        { name: 'Cooper Island', lat: 18.3865, lon: -64.5165 },
      ],
      [
        { name: 'The Baths', lat: 18.4315, lon: -64.4495, stopDurationMinutes: 120 },
        { name: 'Great Dog', lat: 18.4765, lon: -64.4555, stopDurationMinutes: 60 },
        { name: 'North Sound', lat: 18.498, lon: -64.368 },
      ],
      [{ name: 'Anegada', lat: 18.7205, lon: -64.385 }],
      [{ name: 'Cane Garden Bay', lat: 18.4275, lon: -64.663 }],
      [
        { name: 'Sandy Cay', lat: 18.4325, lon: -64.711, stopDurationMinutes: 120 },
        { name: 'Jost Van Dyke', lat: 18.4405, lon: -64.7515 },
      ],
      [{ name: 'Soper’s Hole', lat: 18.3865, lon: -64.708 }, roadTown],
    ],
    { name: 'Virgin Islands Week', startDate: '2027-01-16', ...fields },
  );
  const note = 'Reach the Baths early for a mooring.';
  return { ...voyage, days: voyage.days.map((day, index) => (index === 2 ? { ...day, note } : day)) };
}
