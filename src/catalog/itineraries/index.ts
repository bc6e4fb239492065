export { createVoyageDays } from './createVoyageDays';
export { loadItineraries, type Itinerary, type ItineraryDay, type ItineraryStop } from './loadItineraries';
