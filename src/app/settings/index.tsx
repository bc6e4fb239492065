export { SettingsScreen as default } from '../../features/settings/SettingsScreen';
export { RenderErrorScreen as ErrorBoundary } from '../../features/startup/RenderErrorScreen';
