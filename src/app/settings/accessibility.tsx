export { AccessibilityScreen as default } from '../../features/settings/about/AccessibilityScreen';
export { RenderErrorScreen as ErrorBoundary } from '../../features/startup/RenderErrorScreen';
