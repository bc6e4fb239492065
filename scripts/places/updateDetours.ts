// Recalculates `detourPoints` of every itinerary stop, so that the app shows and copies an itinerary without routing.
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { findDetour, loadItineraries, type Itinerary, type ItineraryStop } from '../../src/catalog';
import type { Coordinate } from '../../src/domain/geo';

function findTurningPoints(from: Coordinate, to: Coordinate): Coordinate[] {
  const result = findDetour(from, to);
  if (result.status !== 'found') {
    throw new Error(`findDetour from ${from.lat}, ${from.lon} to ${to.lat}, ${to.lon} returned "${result.status}"`);
  }
  return result.detour.points;
}

function findDetourPoints(from: ItineraryStop | undefined, to: ItineraryStop): Coordinate[] {
  if (!from) return [];
  if (!to.via) return findTurningPoints(from, to);
  return [...findTurningPoints(from, to.via), to.via, ...findTurningPoints(to.via, to)];
}

function routeItinerary(itinerary: Itinerary): Itinerary {
  const stops = itinerary.days.flatMap((day) => day.stops);
  const days = itinerary.days.map((day) => ({
    ...day,
    stops: day.stops.map((stop) => ({ ...stop, detourPoints: findDetourPoints(stops[stops.indexOf(stop) - 1], stop) })),
  }));
  return { ...itinerary, days };
}

for (const itinerary of loadItineraries()) {
  const filepath = `data/itineraries/${itinerary.id}.json`;
  const formatOptions = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(JSON.stringify(routeItinerary(itinerary)), formatOptions));
  console.log(`${filepath}: detours updated`);
}
