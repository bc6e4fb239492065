import { createVoyageDays, getRegion, type Itinerary, type ItineraryDay } from '../../catalog';
import { getItemAt } from '../../domain/collections';
import { buildRoute, type DayRoute, type VoyageRoute } from '../../domain/voyage';

/** An itinerary with the route that a copy of it would have, so that these screens and the planner agree. */
export type ItineraryPreview = {
  itinerary: Itinerary;
  route: VoyageRoute;
  days: { day: ItineraryDay; dayRoute: DayRoute }[];
  area: string;
  baseName: string;
};

export function buildItineraryPreview(itinerary: Itinerary): ItineraryPreview {
  const route = buildRoute(createVoyageDays(itinerary));
  const [base] = route.stops;
  if (!base) throw new RangeError(`itinerary "${itinerary.id}" must have at least one stop`);
  const days = itinerary.days.map((day, dayIndex) => ({ day, dayRoute: getItemAt(route.days, dayIndex) }));
  return { itinerary, route, days, area: getRegion(itinerary.regionId).area, baseName: base.displayName };
}
