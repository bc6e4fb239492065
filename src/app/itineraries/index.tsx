export { ItineraryListScreen as default } from '../../features/itineraries/ItineraryListScreen';
export { RenderErrorScreen as ErrorBoundary } from '../../features/startup/RenderErrorScreen';
