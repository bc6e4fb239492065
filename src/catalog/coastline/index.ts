export type { CoastlineSheet } from '../../domain/routing';
export { checkLegForLand } from './checkLegForLand';
export { findDetour, isRoutingPrepared } from './findDetour';
export { isOnLand, measureShoreDistanceNm } from './landQueries';
export { getCoastlineBbox, loadRegionCoastline } from './regionCoastline';
export { loadWorldCoastline } from './worldCoastline';
