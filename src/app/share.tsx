export { ShareScreen as default } from '../features/share/ShareScreen';
export { RenderErrorScreen as ErrorBoundary } from '../features/startup/RenderErrorScreen';
