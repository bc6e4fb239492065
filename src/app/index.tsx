export { PlannerScreen as default } from '../features/planner/PlannerScreen';
export { RenderErrorScreen as ErrorBoundary } from '../features/startup/RenderErrorScreen';
