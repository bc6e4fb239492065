export { ItineraryDetailScreen as default } from '../../features/itineraries/ItineraryDetailScreen';
export { RenderErrorScreen as ErrorBoundary } from '../../features/startup/RenderErrorScreen';
