import {
  EARTH_RADIUS_NM,
  getCorners,
  projectCoordinate,
  RADIANS_PER_DEGREE,
  unprojectPoint,
  type BoundingBox,
  type Coordinate,
  type Point,
} from '../geo';

export const METERS_PER_NM = 1852;

/**
 * Web Mercator, so that a straight line here is the line on the chart. `x` points east and `y` north, in meters that
 * are true at the middle latitude of the area.
 */
export type LocalPlane = {
  convertToPoint: (coordinate: Coordinate) => Point;
  convertToCoordinate: (point: Point) => Coordinate;
  /** The north-east corner. The south-west corner is the origin. */
  max: Point;
  /** False on and beyond the edge of the area. */
  isInBounds: (point: Point) => boolean;
};

export function createLocalPlane(bbox: BoundingBox): LocalPlane {
  const [southWest, northEast] = getCorners(bbox);
  const middleLatRadians = ((southWest.lat + northEast.lat) / 2) * RADIANS_PER_DEGREE;
  const worldSizeMeters = 2 * Math.PI * EARTH_RADIUS_NM * METERS_PER_NM * Math.cos(middleLatRadians);
  const origin = projectCoordinate(southWest);

  const convertToPoint = (coordinate: Coordinate): Point => {
    const { x, y } = projectCoordinate(coordinate);
    return { x: (x - origin.x) * worldSizeMeters, y: (origin.y - y) * worldSizeMeters };
  };
  const max = convertToPoint(northEast);
  return {
    convertToPoint,
    convertToCoordinate: ({ x, y }) =>
      unprojectPoint({ x: origin.x + x / worldSizeMeters, y: origin.y - y / worldSizeMeters }),
    max,
    isInBounds: ({ x, y }) => x > 0 && x < max.x && y > 0 && y < max.y,
  };
}
