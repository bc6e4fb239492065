import {
  clampNumber,
  convertScreenToWorld,
  getWorldSize,
  interpolatePoint,
  TILE_SIZE,
  type Size,
  type Point,
  type Viewport,
} from '../../domain/geo';

/** The coastline data looks angular at a closer zoom. */
const MAX_ZOOM = 14;

/** Moves the chart's content by `translation`, in screen points. */
export function panViewport(viewport: Viewport, translation: Point): Viewport {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  return { ...viewport, x: viewport.x - translation.x / worldSize, y: viewport.y - translation.y / worldSize };
}

/** Sets `zoom` and keeps the position under the screen point `focalPoint` fixed. */
export function zoomViewport(viewport: Viewport, zoom: number, focalPoint: Point): Viewport {
  'worklet';
  const centeredViewport = { ...viewport, ...convertScreenToWorld(focalPoint, viewport), zoom };
  return panViewport(centeredViewport, { x: focalPoint.x - viewport.width / 2, y: focalPoint.y - viewport.height / 2 });
}

/** The built-in chart zooms out until one copy of the world fills it. */
export function clampZoom(zoom: number, { width, height }: Size): number {
  'worklet';
  return clampNumber(zoom, Math.log2(Math.max(width, height) / TILE_SIZE), MAX_ZOOM);
}

/** Limits the zoom, and keeps the top and bottom edges of the world off the screen. */
export function clampViewport(viewport: Viewport): Viewport {
  'worklet';
  const zoom = clampZoom(viewport.zoom, viewport);
  const halfHeight = viewport.height / 2 / getWorldSize(zoom);
  return { ...viewport, zoom, y: clampNumber(viewport.y, halfHeight, 1 - halfHeight) };
}

/** The centre moves in proportion to the change of scale, so a position that both viewports show at one point stays there. */
export function interpolateViewport(from: Viewport, to: Viewport, progress: number): Viewport {
  'worklet';
  if (progress >= 1) return to;
  const zoomDelta = to.zoom - from.zoom;
  const fraction = Math.abs(zoomDelta) < 1e-6 ? progress : (1 - 2 ** (-zoomDelta * progress)) / (1 - 2 ** -zoomDelta);
  return { ...to, ...interpolatePoint(from, to, fraction), zoom: from.zoom + zoomDelta * progress };
}

/** Compares the centre and the zoom, within the rounding error of a conversion to a camera and back. */
export function isSameView(first: Viewport, second: Viewport): boolean {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y, first.zoom - second.zoom) < 1e-12;
}
