export { RootErrorScreen as ErrorBoundary } from '../features/startup/RenderErrorScreen';
export { RootLayout as default } from '../features/startup/RootLayout';

/** Keeps the planner under any screen that a link or an opened file leads to. */
export const unstable_settings = { anchor: 'index' };
