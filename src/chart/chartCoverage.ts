import { getCoastlineBbox, REGIONS } from '../catalog';
import {
  areRectsOverlapping,
  createInsetRect,
  createViewport,
  type Camera,
  type Insets,
  type Size,
} from '../domain/geo';
import { projectBox } from '../render/rects';

/** Below this zoom the world coastline is drawn offline too, so that the regions stay findable. */
const MAX_WORLD_SCALE_ZOOM = 6;

export function hasWorldCoastline(zoom: number, isOnline: boolean): boolean {
  return isOnline || zoom < MAX_WORLD_SCALE_ZOOM;
}

/** Returns `false` when the uncovered part of the offline chart is only the sea grid. */
export function isChartAvailableOffline(camera: Camera, size: Size, coveredInsets: Insets): boolean {
  if (hasWorldCoastline(camera.zoom, false)) return true;
  const viewport = createViewport(camera, size);
  const visibleRect = createInsetRect(size, coveredInsets);
  return REGIONS.some((region) => areRectsOverlapping(visibleRect, projectBox(getCoastlineBbox(region), viewport)));
}
