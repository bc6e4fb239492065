import { normalizeLongitude, type Coordinate } from './coordinate';
import { clampNumber, type Point, type Size } from './plane';

/** The centre of a chart and its fractional zoom level: the world is 256 * 2^zoom points wide. */
export type Camera = Coordinate & { zoom: number };
/**
 * A camera with its screen size in points. `x` and `y` are the centre in world units: Web Mercator, 0 to 1 from the
 * north-west corner. `x` leaves that range when a pan crosses the antimeridian.
 */
export type Viewport = Point & Size & { zoom: number };

export const TILE_SIZE = 256;
const MAX_MERCATOR_LAT = 85.0511;

// A worklet captures its dependencies when it is defined, so each function precedes its callers.

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function projectCoordinate({ lat, lon }: Coordinate): Point {
  'worklet';
  const latRadians = (clampNumber(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  'worklet';
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat, lon: normalizeLongitude((x - 0.5) * 360) };
}

export function createViewport(camera: Camera, { width, height }: Size): Viewport {
  'worklet';
  return { ...projectCoordinate(camera), zoom: camera.zoom, width, height };
}

export function getViewportCamera(viewport: Viewport): Camera {
  'worklet';
  return { ...unprojectPoint(viewport), zoom: viewport.zoom };
}

/** Shifts `worldPoint` by whole worlds, to within half a world of `referenceX`. */
export function wrapWorldPoint(worldPoint: Point, referenceX: number): Point {
  'worklet';
  return { x: worldPoint.x - Math.round(worldPoint.x - referenceX), y: worldPoint.y };
}

export function convertWorldToScreen(worldPoint: Point, viewport: Viewport): Point {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (worldPoint.x - viewport.x) * worldSize + viewport.width / 2,
    y: (worldPoint.y - viewport.y) * worldSize + viewport.height / 2,
  };
}

export function convertScreenToWorld(screenPoint: Point, viewport: Viewport): Point {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: viewport.x + (screenPoint.x - viewport.width / 2) / worldSize,
    y: viewport.y + (screenPoint.y - viewport.height / 2) / worldSize,
  };
}

/** Uses the copy of the world that is nearest to the centre of `viewport`. */
export function convertCoordinateToScreen(coordinate: Coordinate, viewport: Viewport): Point {
  'worklet';
  return convertWorldToScreen(wrapWorldPoint(projectCoordinate(coordinate), viewport.x), viewport);
}

export function convertScreenToCoordinate(screenPoint: Point, viewport: Viewport): Coordinate {
  'worklet';
  return unprojectPoint(convertScreenToWorld(screenPoint, viewport));
}
