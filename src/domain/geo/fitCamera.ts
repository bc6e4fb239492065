import { findLongitudeInterval } from './antimeridian';
import type { Coordinate } from './coordinate';
import { getWorldSize, projectCoordinate, TILE_SIZE, unprojectPoint, type Camera } from './mercator';
import { clampNumber, createInsetRect, interpolatePoint, type Insets, type Size } from './plane';

/** The closest zoom of a fit, reached by a single waypoint or a very short leg. */
const DEFAULT_MAX_FIT_ZOOM = 13;
/** Keeps the zoom finite when `insets` leave no area. */
const MIN_FRAME_EDGE = 40;

/** Returns the camera at `zoom` that puts `coordinate` at the centre of the area inside `insets`. */
export function centerCamera(coordinate: Coordinate, zoom: number, insets: Insets): Camera {
  const { x, y } = projectCoordinate(coordinate);
  const worldSize = getWorldSize(zoom);
  const center = {
    x: x + (insets.right - insets.left) / 2 / worldSize,
    y: y + (insets.bottom - insets.top) / 2 / worldSize,
  };
  return { ...unprojectPoint(center), zoom };
}

/** Returns the camera that shows `coordinates` inside `insets` of a chart of `size`. `coordinates` must not be empty. */
export function fitCamera(
  coordinates: readonly Coordinate[],
  size: Size,
  insets: Insets,
  maxZoom = DEFAULT_MAX_FIT_ZOOM,
): Camera {
  const { westLon, spanDeg } = findLongitudeInterval(coordinates);
  const northLat = coordinates.reduce((max, { lat }) => Math.max(max, lat), -90);
  const southLat = coordinates.reduce((min, { lat }) => Math.min(min, lat), 90);
  const northWest = projectCoordinate({ lat: northLat, lon: westLon });
  const southEast = projectCoordinate({ lat: southLat, lon: westLon + spanDeg });

  const frame = createInsetRect(size, insets);
  const worldSize = Math.min(
    Math.max(frame.width, MIN_FRAME_EDGE) / (southEast.x - northWest.x),
    Math.max(frame.height, MIN_FRAME_EDGE) / (southEast.y - northWest.y),
  );
  const zoom = clampNumber(Math.log2(worldSize / TILE_SIZE), 0, maxZoom);
  return centerCamera(unprojectPoint(interpolatePoint(northWest, southEast, 0.5)), zoom, insets);
}
