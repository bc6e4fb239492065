import { pickCoordinate } from '../../domain/geo';
import { createDay, createWaypoint, type Day, type Detour } from '../../domain/voyage';
import type { Itinerary, ItineraryStop } from './loadItineraries';

function createDetour(from: ItineraryStop | undefined, to: ItineraryStop): Detour | null {
  if (!from || to.detourPoints.length === 0) return null;
  return { from: pickCoordinate(from), to: pickCoordinate(to), points: to.detourPoints.map(pickCoordinate) };
}

/** Returns days with new IDs that share no object with `itinerary`. */
export function createVoyageDays(itinerary: Itinerary): Day[] {
  return itinerary.days.map(({ notes, stops }, dayIndex) => {
    const startStop = itinerary.days[dayIndex - 1]?.stops.at(-1);
    const waypoints = stops.map((stop, stopIndex) => ({
      ...createWaypoint(stop, stop.name),
      stopDurationMinutes: stop.stopDurationMinutes,
      detour: createDetour(stops[stopIndex - 1] ?? startStop, stop),
    }));
    return createDay({ note: notes, waypoints });
  });
}
