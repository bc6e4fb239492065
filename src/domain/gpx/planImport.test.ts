import { buildWavyPath } from '../../../test/support/gpxBuilders';
import type { Coordinate } from '../geo';
import { listDefaultRoutes, planImport, type ImportPlan } from './planImport';
import type { GpxRoute } from './types';

const SPLIT = { lat: 43.5, lon: 16.44, name: 'Split' };
const MILNA = { lat: 43.33, lon: 16.43, name: 'Milna' };
const HVAR = { lat: 43.17, lon: 16.43, name: 'Hvar' };
const VIS = { lat: 43.07, lon: 16.19, name: 'Vis' };

function buildGpxRoute(points: (Coordinate & { name?: string })[], fields: Partial<GpxRoute> = {}): GpxRoute {
  return { kind: 'route', name: null, points: points.map((point) => ({ name: null, ...point })), ...fields };
}

const planRoutes = (...routes: GpxRoute[]) => planImport({ name: null, routes }, 'summer.gpx');
const listPlannedWaypoints = ({ days }: ImportPlan) => days.flatMap((day) => day.waypoints);
const listNamesByDay = ({ days }: ImportPlan) => days.map((day) => day.waypoints.map(({ name }) => name));

describe('days', () => {
  it('does not duplicate a repeated start', () => {
    const plan = planRoutes(buildGpxRoute([SPLIT, MILNA]), buildGpxRoute([MILNA, HVAR]));
    expect(listNamesByDay(plan)).toEqual([['Split', 'Milna'], ['Hvar']]);
  });

  it('gives an unnamed end the name of the start that repeats it', () => {
    const plan = planRoutes(buildGpxRoute([SPLIT, { lat: 43.33001, lon: 16.43 }]), buildGpxRoute([MILNA, HVAR]));
    expect(listNamesByDay(plan)).toEqual([['Split', 'Milna'], ['Hvar']]);
  });

  it('keeps a start that is away from the previous end', () => {
    const plan = planRoutes(buildGpxRoute([SPLIT, MILNA]), buildGpxRoute([HVAR, VIS]));
    expect(listNamesByDay(plan)[1]).toEqual(['Hvar', 'Vis']);
  });

  it('counts a route that starts away from the previous end', () => {
    const plan = planRoutes(buildGpxRoute([SPLIT, MILNA]), buildGpxRoute([HVAR, VIS]));
    expect(plan.disconnectedRouteCount).toBe(1);
  });

  it("keeps a route's name as its day's note", () => {
    const plan = planRoutes(buildGpxRoute([SPLIT, MILNA], { name: 'Shakedown' }), buildGpxRoute([MILNA, HVAR]));
    expect(plan.days.map(({ note }) => note)).toEqual(['Shakedown', '']);
  });

  it('throws for more than 60 routes', () => {
    expect(() => planRoutes(...Array(61).fill(buildGpxRoute([SPLIT])))).toThrow(RangeError);
  });
});

describe('names', () => {
  it.each([
    ['Dalmatia', 'To Milna', 'Dalmatia'],
    [null, 'To Milna', 'To Milna'],
    [null, null, 'summer'],
  ])('with document name %p and route name %p, the voyage is %p', (name, routeName, expectedName) => {
    const routes = [buildGpxRoute([SPLIT, MILNA], { name: routeName })];
    expect(planImport({ name, routes }, 'summer.gpx').name).toBe(expectedName);
  });

  it('shortens long names by code point and counts them', () => {
    const routes = [buildGpxRoute([{ ...SPLIT, name: '🐙'.repeat(41) }])];
    expect(planImport({ name: 'v'.repeat(61), routes }, 'summer.gpx')).toMatchObject({
      name: 'v'.repeat(60),
      days: [{ waypoints: [{ name: '🐙'.repeat(40) }] }],
      shortenedNameCount: 2,
    });
  });
});

describe('simplification', () => {
  it('leaves 100 points alone', () => {
    expect(planRoutes(buildGpxRoute(buildWavyPath(SPLIT, VIS, 100))).simplification).toBeNull();
  });

  it('reduces 101 points to 100', () => {
    const plan = planRoutes(buildGpxRoute(buildWavyPath(SPLIT, VIS, 101)));
    expect(listPlannedWaypoints(plan)).toHaveLength(100);
  });

  it('reports the original point count', () => {
    const plan = planRoutes(buildGpxRoute(buildWavyPath(SPLIT, VIS, 101)));
    expect(plan.simplification).toEqual({ pointCount: 101, droppedNameCount: 0 });
  });

  it('keeps a named point that adds nothing to the shape', () => {
    const points = [SPLIT, { ...SPLIT, name: 'Fuel dock' }, ...buildWavyPath(SPLIT, VIS, 500)];
    expect(listNamesByDay(planRoutes(buildGpxRoute(points)))[0]).toContain('Fuel dock');
  });

  it('keeps a sharp turn across the antimeridian', () => {
    const turn = { lat: -16.9, lon: -179.95 };
    const westPart = buildWavyPath({ lat: -17, lon: 179 }, { lat: -17, lon: 179.99 }, 300);
    const eastPart = buildWavyPath({ lat: -17, lon: -179.9 }, { lat: -17, lon: -179 }, 300);
    const plan = planRoutes(buildGpxRoute([...westPart, turn, ...eastPart]));
    expect(listPlannedWaypoints(plan)).toContainEqual(expect.objectContaining(turn));
  });

  it('counts the named points that do not fit', () => {
    const points = buildWavyPath(SPLIT, VIS, 130).map((point, index) => ({ ...point, name: `Mark ${index}` }));
    expect(planRoutes(buildGpxRoute(points)).simplification?.droppedNameCount).toBe(30);
  });

  it('keeps the end of each of 60 routes', () => {
    const ends = Array.from({ length: 60 }, (_, lat) => ({ lat, lon: 20 }));
    const plan = planRoutes(...ends.map((end) => buildGpxRoute([SPLIT, MILNA, end])));
    expect(plan.days.map((day) => day.waypoints.at(-1))).toMatchObject(ends);
  });
});

describe('listDefaultRoutes', () => {
  it('leaves out tracks when the file has routes', () => {
    const route = buildGpxRoute([SPLIT, MILNA]);
    expect(listDefaultRoutes({ name: null, routes: [route, { ...route, kind: 'track' }] })).toEqual([route]);
  });

  it('stops at 60 routes', () => {
    expect(listDefaultRoutes({ name: null, routes: Array(61).fill(buildGpxRoute([SPLIT])) })).toHaveLength(60);
  });
});
