import { buildRectangle, buildRing, buildTestCoast, convertMeters } from '../../../test/support/testCoast';
import { calculatePointDistance, type Coordinate, type Point } from '../geo';
import { buildCoastIndex, type CoastIndex } from './coastIndex';
import { openDeadEnd } from './deadEnds';
import { createFunnel, extendPath, listPathPoints } from './funnel';
import { buildMesh, findTriangleAt } from './mesh';
import { searchMesh } from './meshSearch';
import { routeAroundLand } from './routeAroundLand';
import { findNearestShorePoint } from './shore';
import { simplifyPath } from './simplifyPath';
import { triangulateSheet } from './triangulateSheet';
import { BLOCKED, getTwin, listHalfEdges } from './triangulation';

const island = buildRectangle(4000, 4000, 7000, 7000);
const islandCoast = buildTestCoast(island);
const west = { x: 2000, y: 5000 };
const east = { x: 9000, y: 5000 };

function listTurns(coast: CoastIndex, start: Point, goal: Point): Point[] {
  return (searchMesh(buildMesh(coast), start, goal) as Point[]).slice(1, -1);
}

function findRoute(coast: CoastIndex, from: Coordinate, to: Coordinate) {
  return routeAroundLand(coast, () => buildMesh(coast), from, to);
}

describe('triangulateSheet', () => {
  it('blocks the four edges of the sheet and both sides of each coast segment', () => {
    expect(triangulateSheet(islandCoast).twins.filter((twin) => twin === BLOCKED)).toHaveLength(4 + 2 * 4);
  });

  it('blocks a long coast segment that rocks on both sides keep out of a Delaunay triangulation', () => {
    const rocks = [2000, 4100, 6300, 8000].flatMap((x) => [
      buildRing([x, 5200], [x + 60, 5210], [x, 5260]),
      buildRing([x, 4700], [x + 70, 4710], [x, 4790]),
    ]);
    const coast = buildTestCoast(buildRectangle(1000, 5000, 9000, 5050), ...rocks);
    const { twins } = triangulateSheet(coast);
    expect(twins.filter((twin) => twin === BLOCKED)).toHaveLength(4 + 2 * coast.segments.length);
  });

  it('rejects coasts that cross each other', () => {
    const coast = buildTestCoast(island, buildRectangle(6100, 6200, 8000, 9000));
    expect(() => triangulateSheet(coast)).toThrow('edges must not cross');
  });

  it('shares the vertex where two islands touch', () => {
    const coast = buildTestCoast(island, buildRectangle(7000, 7000, 8000, 9000));
    expect(triangulateSheet(coast).vertices).toHaveLength(4 + 4 + 3);
  });
});

describe('dead ends', () => {
  const bayIsland = buildRing(
    [4000, 4000],
    [7000, 4000],
    [7000, 7000],
    [5600, 7000],
    [5500, 5000],
    [5400, 7000],
    [4000, 7000],
  );
  const mesh = buildMesh(buildTestCoast(bayIsland));
  const bayTriangle = findTriangleAt(mesh, { x: 5500, y: 5500 }) as number;
  const countEntrances = (isOpen: Uint8Array) =>
    listHalfEdges(bayTriangle).filter((halfEdge) => isOpen[getTwin(mesh, halfEdge)]).length;

  it('closes the entrance of a bay', () => {
    expect(countEntrances(mesh.isOpen)).toBe(0);
  });

  it('opens the bay that holds the goal', () => {
    expect(countEntrances(openDeadEnd(mesh, mesh.isOpen, bayTriangle))).toBe(1);
  });
});

describe('extendPath', () => {
  const start = { x: 0, y: 0 };
  const left = { x: -3, y: 4 };
  const right = { x: 3, y: 4 };
  const apex = createFunnel(start);
  const funnel = { left: extendPath(apex, left), right: extendPath(apex, right) };

  it.each([
    ['goes straight to a target that is visible through the portal', { x: 1, y: 9 }, []],
    ['turns at the left end of the portal', { x: -9, y: 5 }, [left]],
    ['turns at the right end of the portal', { x: 9, y: 5 }, [right]],
  ])('%s', (_, target, expectedTurns) => {
    expect(listPathPoints(extendPath(funnel, target))).toEqual([start, ...expectedTurns, target]);
  });

  it('sums the lengths of the segments', () => {
    expect(extendPath(funnel, { x: 15, y: 9 }).lengthMeters).toBeCloseTo(5 + 13);
  });
});

describe('searchMesh', () => {
  it('passes an island on its shorter side', () => {
    expect(Math.min(...listTurns(islandCoast, west, east).map(({ y }) => y))).toBeLessThan(4000);
  });

  it('turns a cable off the land in open water', () => {
    const clearancesMeters = listTurns(islandCoast, west, east).map((turn) =>
      calculatePointDistance(turn, findNearestShorePoint(islandCoast, turn)),
    );
    expect(Math.min(...clearancesMeters)).toBeGreaterThan(185);
  });

  it('follows the middle of a narrow channel that is the only way', () => {
    const coast = buildTestCoast(buildRectangle(5000, 0, 6000, 2990), buildRectangle(5000, 3010, 6000, 20_000));
    expect(listTurns(coast, west, east)).toContainEqual({ x: expect.closeTo(5000), y: expect.closeTo(3000) });
  });

  it('prefers a short way around to a narrow channel', () => {
    const coast = buildTestCoast(buildRectangle(5000, 4500, 6000, 4990), buildRectangle(5000, 5010, 6000, 7000));
    expect(Math.min(...listTurns(coast, west, east).map(({ y }) => y))).toBeLessThan(4500);
  });
});

describe('simplifyPath', () => {
  it('removes the turns that avoid nothing', () => {
    const path = [west, { x: 1000, y: 4000 }, { x: 3000, y: 3000 }, { x: 2000, y: 1000 }];
    expect(simplifyPath(islandCoast, path)).toEqual([west, { x: 2000, y: 1000 }]);
  });

  it('keeps a turn that avoids land', () => {
    const path = [west, { x: 5500, y: 1000 }, east];
    expect(simplifyPath(islandCoast, path)).toEqual(path);
  });

  it('keeps a turn that provides the stand-off', () => {
    const path = [
      { x: 2000, y: 3950 },
      { x: 5500, y: 3000 },
      { x: 9000, y: 3950 },
    ];
    expect(simplifyPath(islandCoast, path)).toEqual(path);
  });

  it('merges two close turns around a headland into one', () => {
    const path = [
      { x: 3700, y: 6000 },
      { x: 3700, y: 3900 },
      { x: 3900, y: 3700 },
      { x: 6000, y: 3700 },
    ];
    expect(simplifyPath(islandCoast, path).slice(1, -1)).toEqual([{ x: 3700, y: expect.closeTo(3700) }]);
  });
});

describe('routeAroundLand', () => {
  const from = convertMeters(west.x, west.y);
  const to = convertMeters(east.x, east.y);

  it('does not load the mesh when no land is in the way', () => {
    const loadMesh = jest.fn();
    routeAroundLand(islandCoast, loadMesh, from, convertMeters(2000, 9000));
    expect(loadMesh).not.toHaveBeenCalled();
  });

  it('leaves a pin on a quay by the nearest water', () => {
    const { lat, lon } = convertMeters(3975, 5000);
    const expectedPoint = { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) };
    expect(findRoute(islandCoast, convertMeters(4040, 5000), to)).toHaveProperty('detour.points.0', expectedPoint);
  });

  it('does not route around the clip edges of a mainland', () => {
    const coast = buildTestCoast(buildRectangle(5000, 0, 6000, 20_000));
    expect(findRoute(coast, from, to)).toEqual({ status: 'notFound' });
  });

  it('gives a turning point to a long leg whose great circle alone crosses land', () => {
    // The great circle from 60°N 0°E to 60°N 6°E reaches 60.034°N: atan(tan(60°) / cos(3°)).
    const ring = [
      { lat: 60.02, lon: 2.9 },
      { lat: 60.02, lon: 3.1 },
      { lat: 60.05, lon: 3 },
      { lat: 60.02, lon: 2.9 },
    ];
    const coast = buildCoastIndex({ bbox: [-1, 59, 7, 61], rings: [ring] });
    expect(findRoute(coast, { lat: 60, lon: 0 }, { lat: 60, lon: 6 })).toHaveProperty('detour.points', [
      { lat: 60, lon: 3 },
    ]);
  });
});
