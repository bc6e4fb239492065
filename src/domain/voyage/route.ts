import { listAdjacentPairs, sumBy } from '../collections';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  calculatePathDistanceNm,
  pickCoordinate,
  sampleGreatCircle,
  type Coordinate,
} from '../geo';
import { isDetourCurrent } from './detourEdits';
import type { Day, Waypoint } from './types';

/** A waypoint with its position in the voyage. `pinNumber` and `dayNumber` start at 1. */
export type Stop = { waypoint: Waypoint; pinNumber: number; dayNumber: number; displayName: string };

export type Leg = {
  from: Stop;
  to: Stop;
  /** The vertices to draw, both ends included: the detour, or the great circle. */
  path: Coordinate[];
  isDetour: boolean;
  distanceNm: number;
  /** The direct true bearing, also for a detour. `null` for a zero-length leg. */
  bearingDeg: number | null;
};

export type DayRoute = {
  day: Day;
  dayNumber: number;
  /** Every stop in sailing order. The first is inherited when an earlier day has a waypoint. */
  stops: Stop[];
  legs: Leg[];
  distanceNm: number;
  /** An empty day between two others, with the boat at `stops[0]`. */
  isLayDay: boolean;
};

/** Everything that derives from the waypoints alone. It does not depend on speed. */
export type VoyageRoute = { days: DayRoute[]; stops: Stop[]; legs: Leg[]; distanceNm: number };

/** Below this length the ends of a leg are one position, such as longitudes 180 and -180. */
const ZERO_LENGTH_NM = 1e-9;

function buildLeg(from: Stop, to: Stop): Leg {
  const start = pickCoordinate(from.waypoint);
  const end = pickCoordinate(to.waypoint);
  const directDistanceNm = calculateDistanceNm(start, end);
  const bearingDeg = directDistanceNm < ZERO_LENGTH_NM ? null : calculateBearingDeg(start, end);
  const { detour } = to.waypoint;
  if (detour && detour.points.length > 0 && isDetourCurrent(detour, start, end)) {
    const path = [start, ...detour.points, end];
    return { from, to, path, isDetour: true, distanceNm: calculatePathDistanceNm(path), bearingDeg };
  }
  return { from, to, path: sampleGreatCircle(start, end), isDetour: false, distanceNm: directDistanceNm, bearingDeg };
}

export function buildRoute(days: readonly Day[]): VoyageRoute {
  const voyageStops: Stop[] = [];
  const dayRoutes = days.map((day, dayIndex): DayRoute => {
    const dayNumber = dayIndex + 1;
    const inheritedStops = voyageStops.slice(-1);
    const ownStops = day.waypoints.map((waypoint, waypointIndex) => {
      const pinNumber = voyageStops.length + waypointIndex + 1;
      return { waypoint, pinNumber, dayNumber, displayName: waypoint.name ?? `WP ${pinNumber}` };
    });
    voyageStops.push(...ownStops);

    const stops = [...inheritedStops, ...ownStops];
    const legs = listAdjacentPairs(stops).map(([from, to]) => buildLeg(from, to));
    const isLayDay = ownStops.length === 0 && inheritedStops.length > 0 && dayNumber < days.length;
    return { day, dayNumber, stops, legs, distanceNm: sumBy(legs, (leg) => leg.distanceNm), isLayDay };
  });
  const legs = dayRoutes.flatMap((dayRoute) => dayRoute.legs);
  return { days: dayRoutes, stops: voyageStops, legs, distanceNm: sumBy(legs, (leg) => leg.distanceNm) };
}

/** Returns the positions that a camera fit of a day or a voyage must show, detour paths included. */
export function listRouteCoordinates({ stops, legs }: DayRoute | VoyageRoute): Coordinate[] {
  return [...stops.map((stop) => stop.waypoint), ...legs.flatMap((leg) => leg.path)];
}

export function findStop({ stops }: VoyageRoute, waypointId: string): Stop | undefined {
  return stops.find(({ waypoint }) => waypoint.id === waypointId);
}
