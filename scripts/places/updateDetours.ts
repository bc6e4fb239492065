// Recalculates `detourPoints` of every itinerary stop, so that the app shows and copies an itinerary without routing.
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { findDetour, loadItineraries, type Itinerary, type ItineraryStop } from '../../src/catalog';

function routeToStop(previousStop: ItineraryStop | undefined, stop: ItineraryStop): ItineraryStop {
  if (!previousStop) return { ...stop, detourPoints: [] };
  const result = findDetour(previousStop, stop);
  if (result.status !== 'found') {
    throw new Error(`findDetour from "${previousStop.name}" to "${stop.name}" returned status "${result.status}"`);
  }
  return { ...stop, detourPoints: result.detour.points };
}

function routeItinerary(itinerary: Itinerary): Itinerary {
  const stops = itinerary.days.flatMap((day) => day.stops);
  const days = itinerary.days.map((day) => ({
    ...day,
    stops: day.stops.map((stop) => routeToStop(stops[stops.indexOf(stop) - 1], stop)),
  }));
  return { ...itinerary, days };
}

for (const itinerary of loadItineraries()) {
  const filepath = `data/itineraries/${itinerary.id}.json`;
  const formatOptions = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(JSON.stringify(routeItinerary(itinerary)), formatOptions));
  console.log(`${filepath}: detours updated`);
}
