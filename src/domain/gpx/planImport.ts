import { listAdjacentPairs, sumBy } from '../collections';
import { calculateDistanceNm } from '../geo';
import {
  cleanText,
  countCodePoints,
  createDay,
  createWaypoint,
  MAX_DAY_COUNT,
  MAX_NOTE_LENGTH,
  MAX_VOYAGE_NAME_LENGTH,
  MAX_WAYPOINT_COUNT,
  MAX_WAYPOINT_NAME_LENGTH,
  truncateToCodePoints,
  type Day,
  type Waypoint,
} from '../voyage';
import { EXPORTED_ROUTE_NAME } from './serializeGpx';
import { simplifyPath } from './simplifyPath';
import type { GpxDocument, GpxPoint, GpxRoute } from './types';

/** About 20 m, which covers the rounding of a position by different tools. */
const MAX_REPEATED_START_DISTANCE_NM = 0.01;
const FALLBACK_VOYAGE_NAME = 'Imported voyage';
const POINT_PRIORITIES = { unnamed: 0, named: 1, routeStart: 2, routeEnd: 3 };

/** The name and days of a new voyage, and every way in which they differ from the file. */
export type ImportPlan = {
  name: string;
  days: Day[];
  /** `null` when every point fits. `pointCount` is the total in the file's chosen routes. */
  simplification: { pointCount: number; droppedNameCount: number } | null;
  /** Routes that start away from the end of the route before, and so gain a leg from there. */
  disconnectedRouteCount: number;
  shortenedNameCount: number;
};

type DayPoint = GpxPoint & { dayIndex: number; priority: number };

function isRepeatedStart(previousEnd: GpxPoint | undefined, start: GpxPoint | undefined): boolean {
  return !!previousEnd && !!start && calculateDistanceNm(previousEnd, start) <= MAX_REPEATED_START_DISTANCE_NM;
}

function getPriority({ name }: GpxPoint, index: number, pointCount: number): number {
  if (index === pointCount - 1) return POINT_PRIORITIES.routeEnd;
  if (index === 0) return POINT_PRIORITIES.routeStart;
  return name === null ? POINT_PRIORITIES.unnamed : POINT_PRIORITIES.named;
}

/** Joins `routes` into one path. A repeated start is merged into the end of the route before it. */
function chainRoutes(routes: GpxRoute[]): DayPoint[] {
  const path: DayPoint[] = [];
  routes.forEach(({ points }, dayIndex) => {
    const previousEnd = path.at(-1);
    points.forEach((point, index) => {
      const { lat, lon, name } = point;
      if (index === 0 && previousEnd && isRepeatedStart(previousEnd, point)) previousEnd.name ??= name;
      else path.push({ lat, lon, name, dayIndex, priority: getPriority(point, index, points.length) });
    });
  });
  return path;
}

function shortenText(text: string, maxLength: number): string {
  return truncateToCodePoints(text, maxLength).trimEnd();
}

/** An export writes "WP n" for an unnamed waypoint; it stays unnamed, so that it is renumbered by later edits. */
function convertToWaypoint(point: GpxPoint, pinNumber: number): Waypoint {
  if (point.name === null || point.name === `WP ${pinNumber}`) return createWaypoint(point);
  return createWaypoint(point, shortenText(point.name, MAX_WAYPOINT_NAME_LENGTH));
}

/** A day has no name of its own, so its note keeps a route name that says something new. */
function convertToNote({ name }: GpxRoute, voyageName: string): string {
  const isRedundant = name === null || name === voyageName || EXPORTED_ROUTE_NAME.test(name);
  return isRedundant ? '' : shortenText(name, MAX_NOTE_LENGTH);
}

function chooseVoyageName({ name, routes }: GpxDocument, fileName: string): string {
  const onlyRouteName = routes.length === 1 ? routes[0]?.name : null;
  return name ?? onlyRouteName ?? (cleanText(fileName.replace(/\.[^.]*$/, '')) || FALLBACK_VOYAGE_NAME);
}

function listNames(points: GpxPoint[]): string[] {
  return points.map(({ name }) => name).filter((name) => name !== null);
}

/** Makes one day of each route of `gpxDocument`, within the limits of a voyage. Throws for more than 60 routes. */
export function planImport(gpxDocument: GpxDocument, fileName: string): ImportPlan {
  const { routes } = gpxDocument;
  if (routes.length > MAX_DAY_COUNT) {
    throw new RangeError(`routes.length must be at most ${MAX_DAY_COUNT}; received ${routes.length}`);
  }
  const voyageName = chooseVoyageName(gpxDocument, fileName);
  const path = chainRoutes(routes);
  const keptPoints = simplifyPath(path, MAX_WAYPOINT_COUNT);
  const keptNames = listNames(keptPoints);
  const listDayWaypoints = (dayIndex: number) =>
    keptPoints.flatMap((point, index) => (point.dayIndex === dayIndex ? convertToWaypoint(point, index + 1) : []));
  const simplification = {
    pointCount: sumBy(routes, ({ points }) => points.length),
    droppedNameCount: listNames(path).length - keptNames.length,
  };

  return {
    name: shortenText(voyageName, MAX_VOYAGE_NAME_LENGTH),
    days: routes.map((route, dayIndex) =>
      createDay({ note: convertToNote(route, voyageName), waypoints: listDayWaypoints(dayIndex) }),
    ),
    simplification: keptPoints.length < path.length ? simplification : null,
    disconnectedRouteCount: listAdjacentPairs(routes).filter(
      ([previous, next]) => !isRepeatedStart(previous.points.at(-1), next.points[0]),
    ).length,
    shortenedNameCount:
      keptNames.filter((name) => countCodePoints(name) > MAX_WAYPOINT_NAME_LENGTH).length +
      (countCodePoints(voyageName) > MAX_VOYAGE_NAME_LENGTH ? 1 : 0),
  };
}

/** Tracks and waypoints often repeat a file's routes, so only the first kind is chosen, up to the day limit. */
export function listDefaultRoutes({ routes }: GpxDocument): GpxRoute[] {
  return routes.filter(({ kind }) => kind === routes[0]?.kind).slice(0, MAX_DAY_COUNT);
}
