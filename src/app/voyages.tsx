export { RenderErrorScreen as ErrorBoundary } from '../features/startup/RenderErrorScreen';
export { VoyageListScreen as default } from '../features/voyages/list/VoyageListScreen';
