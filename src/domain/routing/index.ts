export { buildCoastIndex, type CoastIndex } from './coastIndex';
export { isClipEdge, type CoastlineSheet } from './coastlineSheet';
export { findLandSpans } from './landCrossing';
export { buildMesh, type Mesh } from './mesh';
export { routeAroundLand } from './routeAroundLand';
export { findNearestShorePoint, isPointOnLand } from './shore';
