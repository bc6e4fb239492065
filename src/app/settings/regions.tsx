export { RegionsScreen as default } from '../../features/settings/packs/RegionsScreen';
export { RenderErrorScreen as ErrorBoundary } from '../../features/startup/RenderErrorScreen';
