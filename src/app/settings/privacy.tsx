export { PrivacyScreen as default } from '../../features/settings/about/PrivacyScreen';
export { RenderErrorScreen as ErrorBoundary } from '../../features/startup/RenderErrorScreen';
