export type { CoastlineSheet } from '../../domain/routing';
export { checkLegForLand, type LandCheck } from './checkLegForLand';
export { findDetour, isRoutingPrepared } from './findDetour';
export { isOnLand, measureShoreDistanceNm } from './landQueries';
export { getCoastlineBbox, loadRegionCoastline } from './regionCoastline';
export { loadWorldCoastline, type WorldDetail } from './worldCoastline';
