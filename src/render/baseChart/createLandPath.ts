import type { SkPath } from '@shopify/react-native-skia';
import { createPath, tracePolyline } from '../pathCommands';
import { findVisibleLand, simplifyLand, type LandDetail, type LandOptions } from './visibleLand';

const PLAIN_FILL_DETAIL: LandDetail = { tolerance: 1, minRingSize: 5 };

/** Returns simplified land polygons in the screen points of `viewport`, to fill. The caller disposes the path. */
export function createLandPath(options: LandOptions): SkPath {
  return createPath(simplifyLand(findVisibleLand(options), PLAIN_FILL_DETAIL).flatMap(tracePolyline));
}
