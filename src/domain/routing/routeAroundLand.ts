import { calculatePointDistance, interpolatePoint, pickCoordinate, type Coordinate, type Point } from '../geo';
import type { DetourResult } from '../voyage';
import type { CoastIndex } from './coastIndex';
import { findLandSpans } from './landCrossing';
import type { Mesh } from './mesh';
import { searchMesh } from './meshSearch';
import { snapToWater } from './shore';
import { simplifyPath } from './simplifyPath';

/** Six decimal digits are 0.1 m, a tenth of the coastline's grid, so that a rounded point stays in its channel. */
const STORED_STEPS_PER_DEGREE = 1e6;

function roundForStorage({ lat, lon }: Coordinate): Coordinate {
  const roundDegrees = (degrees: number) => Math.round(degrees * STORED_STEPS_PER_DEGREE) / STORED_STEPS_PER_DEGREE;
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

function createFoundResult(from: Coordinate, to: Coordinate, points: Coordinate[]): DetourResult {
  return { status: 'found', detour: { from: pickCoordinate(from), to: pickCoordinate(to), points } };
}

/** Always searches from the western end, so that a leg has the same length in both directions. */
function findWaterPath(coast: CoastIndex, mesh: Mesh, start: Point, goal: Point): Point[] | null {
  const isReversed = start.x === goal.x ? start.y > goal.y : start.x > goal.x;
  if (isReversed) return findWaterPath(coast, mesh, goal, start)?.reverse() ?? null;
  const path = searchMesh(mesh, start, goal);
  return path && simplifyPath(coast, path);
}

/** An end of `waterPath` is a turning point only when its pin is on land, and so was snapped to another point. */
function listTurningPoints(waterPath: Point[], from: Point, to: Point): Point[] {
  const turningPoints = waterPath.filter(
    (point) => calculatePointDistance(point, from) > 0 && calculatePointDistance(point, to) > 0,
  );
  // A long leg without turning points follows the great circle, which can cross land that the straight path clears.
  return turningPoints.length > 0 ? turningPoints : [interpolatePoint(from, to, 0.5)];
}

/** Both ends must be inside the sheet of `coast`. `loadMesh` is called only when there is land to route around. */
export function routeAroundLand(
  coast: CoastIndex,
  loadMesh: () => Mesh,
  from: Coordinate,
  to: Coordinate,
): DetourResult {
  if (findLandSpans(coast, from, to).length === 0) return createFoundResult(from, to, []);

  const fromPoint = coast.plane.convertToPoint(from);
  const toPoint = coast.plane.convertToPoint(to);
  const start = snapToWater(coast, fromPoint);
  const goal = snapToWater(coast, toPoint);
  if (!start || !goal) return { status: 'endpointInland' };

  const waterPath = findWaterPath(coast, loadMesh(), start, goal);
  if (!waterPath) return { status: 'notFound' };
  const turningPoints = listTurningPoints(waterPath, fromPoint, toPoint);
  return createFoundResult(from, to, turningPoints.map(coast.plane.convertToCoordinate).map(roundForStorage));
}
