import { type } from 'arktype';
import { coordinateSchema } from '../../domain/geo/coordinateSchema';
import { noteSchema, voyageNameSchema, waypointNameSchema } from '../../domain/voyage';
import { readItineraryFiles } from './itineraryFiles';

const stopSchema = coordinateSchema.merge({
  name: waypointNameSchema,
  stopDurationMinutes: 'number.integer >= 0',
  /** A position that the arriving leg is routed through, where the shortest way around land would cross a reef. */
  'via?': coordinateSchema,
  /** The turning points of the leg that arrives at this stop, written by scripts/places. Empty for a direct leg. */
  detourPoints: coordinateSchema.array(),
});

const daySchema = type({
  index: 'number.integer >= 1',
  title: 'string > 0',
  notes: noteSchema,
  /** The first day starts with the base. A later day starts at the previous day's last stop, which it does not repeat. */
  stops: stopSchema.array().atLeastLength(1),
});

const itinerarySchema = type({
  id: 'string > 0',
  regionId: 'string > 0',
  destination: voyageNameSchema,
  /** One line, for a small card. */
  tagline: 'string > 0',
  /** Two lines, for the featured card. */
  summary: 'string > 0',
  seasonNote: 'string > 0',
  days: daySchema.array().exactlyLength(7),
});

export type ItineraryStop = typeof stopSchema.infer;
export type ItineraryDay = typeof daySchema.infer;
export type Itinerary = typeof itinerarySchema.infer;

let itineraries: readonly Itinerary[] | undefined;

export function loadItineraries(): readonly Itinerary[] {
  itineraries ??= readItineraryFiles().map((file) => itinerarySchema.assert(file));
  return itineraries;
}
