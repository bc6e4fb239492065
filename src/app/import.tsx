export { RenderErrorScreen as ErrorBoundary } from '../features/startup/RenderErrorScreen';
export { ImportScreen as default } from '../features/voyages/import/ImportScreen';
