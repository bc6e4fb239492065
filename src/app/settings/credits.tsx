export { CreditsScreen as default } from '../../features/settings/about/CreditsScreen';
export { RenderErrorScreen as ErrorBoundary } from '../../features/startup/RenderErrorScreen';
