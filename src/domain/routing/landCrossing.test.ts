import * as fc from 'fast-check';
import { buildRectangle, buildRing, buildTestCoast, convertMeters } from '../../../test/support/testCoast';
import type { Point } from '../geo';
import type { CoastIndex } from './coastIndex';
import { isClipEdge } from './coastlineSheet';
import { findLandSpans } from './landCrossing';
import { isCrossingSegment } from './lineGeometry';
import { createLocalPlane } from './localPlane';
import { buildSegmentGrid, listNearbySegments } from './segmentGrid';
import { findNearestShorePoint, isPointOnLand, snapToWater } from './shore';

const island = buildRectangle(4000, 4000, 7000, 7000);
const islandCoast = buildTestCoast(island);
const mainlandCoast = buildTestCoast(buildRectangle(0, 0, 3000, 20_000));

const matchPoint = (x: number, y: number) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

/** Returns the `x` of both ends of each span, in whole meters. */
function findSpanRanges(coast: CoastIndex, from: Point, to: Point): number[][] {
  const spans = findLandSpans(coast, convertMeters(from.x, from.y), convertMeters(to.x, to.y));
  return spans.map((span) => span.map((end) => Math.round(coast.plane.convertToPoint(end).x)));
}

describe('createLocalPlane', () => {
  it('measures true meters at the middle latitude', () => {
    const expectedMeters = 55_597; // One degree of longitude at 60°: 6,371 km * pi / 180 * cos(60°).
    const { x } = createLocalPlane([10, 59, 12, 61]).convertToPoint({ lat: 60, lon: 11 });
    expect(x).toBeCloseTo(expectedMeters, -1);
  });
});

describe('isClipEdge', () => {
  it('recognizes an edge along the bounding box', () => {
    expect(isClipEdge([0, 0, 2, 2], { lat: 2, lon: 0.5 }, { lat: 2, lon: 1 })).toBe(true);
  });

  it('treats an edge between two sides of the bounding box as coast', () => {
    expect(isClipEdge([0, 0, 2, 2], { lat: 0, lon: 1 }, { lat: 1, lon: 0 })).toBe(false);
  });
});

describe('listNearbySegments', () => {
  it('includes every segment that the line crosses, also at the edges of cells', () => {
    const halfCells = fc.integer({ min: -12, max: 12 }).map((count) => count * 250);
    const point = fc.record({ x: halfCells, y: halfCells });
    const property = fc.property(point, point, fc.record({ start: point, end: point }), (from, to, segment) => {
      fc.pre(isCrossingSegment(from, to, segment));
      expect(listNearbySegments(buildSegmentGrid([segment]), from, to, 0)).toEqual([segment]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('includes a segment in another cell within the padding', () => {
    const grid = buildSegmentGrid([{ start: { x: 100, y: 1100 }, end: { x: 200, y: 1100 } }]);
    expect(listNearbySegments(grid, { x: 0, y: 900 }, { x: 5000, y: 900 }, 200)).toHaveLength(1);
  });

  it('omits a segment that shares a cell with the line but lies beyond the padding', () => {
    const grid = buildSegmentGrid([{ start: { x: 100, y: 300 }, end: { x: 400, y: 320 } }]);
    expect(listNearbySegments(grid, { x: 0, y: 100 }, { x: 450, y: 100 }, 150)).toEqual([]);
  });

  it('omits a segment that is inside the bounding box of the line but far from it', () => {
    const grid = buildSegmentGrid([{ start: { x: 4000, y: 100 }, end: { x: 4100, y: 100 } }]);
    expect(listNearbySegments(grid, { x: 0, y: 0 }, { x: 5000, y: 5000 }, 0)).toEqual([]);
  });
});

describe('isPointOnLand', () => {
  it.each([
    ['inside an island', { x: 5000, y: 5000 }, true],
    ['west of an island', { x: 3000, y: 5000 }, false],
    ['east of an island', { x: 8000, y: 5000 }, false],
  ])('classifies a point %s', (_, point, expected) => {
    expect(isPointOnLand(islandCoast, point)).toBe(expected);
  });

  it('finds water level with each vertex of an island', () => {
    const coast = buildTestCoast(buildRing([5000, 4000], [6000, 5000], [5000, 6000], [4000, 5500]));
    expect(coast.segments.filter(({ start }) => isPointOnLand(coast, { x: 1000, y: start.y }))).toEqual([]);
  });
});

describe('findNearestShorePoint', () => {
  it('finds a shore close by', () => {
    expect(findNearestShorePoint(islandCoast, { x: 3900, y: 4200 })).toEqual(matchPoint(4000, 4200));
  });

  it('finds a distant shore rather than a clip edge close by', () => {
    expect(findNearestShorePoint(mainlandCoast, { x: 100, y: 5000 })).toEqual(matchPoint(3000, 5000));
  });
});

describe('snapToWater', () => {
  it('leaves a point in water unchanged', () => {
    expect(snapToWater(islandCoast, { x: 3999, y: 5000 })).toEqual({ x: 3999, y: 5000 });
  });

  it('moves a point on land to 25 m off the nearest shore', () => {
    expect(snapToWater(islandCoast, { x: 4900, y: 5500 })).toEqual(matchPoint(3975, 5500));
  });

  it('moves a point that lies exactly on the coast', () => {
    const vertices = islandCoast.segments.map(({ start }) => start);
    expect(vertices.filter((vertex) => snapToWater(islandCoast, vertex) === vertex)).toEqual([]);
  });

  it('finds the water of a narrow inlet', () => {
    const coast = buildTestCoast(island, buildRectangle(1000, 4000, 3990, 7000));
    expect(snapToWater(coast, { x: 4100, y: 5500 })).toEqual(matchPoint(3995, 5500));
  });

  it('rejects a point more than 0.5 nm inland', () => {
    expect(snapToWater(islandCoast, { x: 4950, y: 5500 })).toBeNull();
  });

  it('does not move a point across a clip edge', () => {
    expect(snapToWater(mainlandCoast, { x: 100, y: 5000 })).toBeNull();
  });
});

describe('findLandSpans', () => {
  const westWater = { x: 1000, y: 5500 };
  const eastWater = { x: 10_000, y: 5500 };
  const westQuay = { x: 4040, y: 5500 };
  const twoIslandCoast = buildTestCoast(island, buildRectangle(2000, 5000, 2100, 6000));

  it('finds nothing on a leg that passes close to land', () => {
    expect(findSpanRanges(islandCoast, { x: 1000, y: 3999 }, { x: 9000, y: 3999 })).toEqual([]);
  });

  it('lists each island in the order of the leg', () => {
    expect(findSpanRanges(twoIslandCoast, eastWater, westWater)).toEqual([
      [7000, 4000],
      [2100, 2000],
    ]);
  });

  it('finds an island beyond a vertex that the leg only touches', () => {
    const coast = buildTestCoast(island, buildRing([2000, 5500], [2500, 6000], [1500, 6000]));
    expect(findSpanRanges(coast, westWater, eastWater)).toContainEqual([4000, 7000]);
  });

  it('finds the land ahead of a pin that lies exactly on the coast', () => {
    expect(findSpanRanges(islandCoast, { x: 4000, y: 5500 }, eastWater)).toEqual([[4000, 7000]]);
  });

  it('ignores the quay that a leg starts on', () => {
    expect(findSpanRanges(islandCoast, westQuay, westWater)).toEqual([]);
  });

  it('ignores the quay that a leg ends on', () => {
    expect(findSpanRanges(islandCoast, westWater, westQuay)).toEqual([]);
  });

  it('ignores the land between a pin in a harbour town and its shore', () => {
    expect(findSpanRanges(islandCoast, { x: 4600, y: 5500 }, westWater)).toEqual([]);
  });

  it('reports an island beyond the quay, without the quay', () => {
    expect(findSpanRanges(twoIslandCoast, westQuay, westWater)).toEqual([[2100, 2000]]);
  });

  it('reports a leg that leaves a quay overland', () => {
    expect(findSpanRanges(islandCoast, westQuay, eastWater)).toEqual([[4040, 7000]]);
  });

  it('reports a leg that runs from a quay along the shore, over more than 0.5 nm of land', () => {
    expect(findSpanRanges(islandCoast, { x: 4500, y: 4040 }, { x: 8500, y: 3960 })).toEqual([[4500, 6500]]);
  });

  it('reports the land between a pin far inland and the sea', () => {
    expect(findSpanRanges(islandCoast, { x: 5500, y: 5500 }, westWater)).toEqual([[5500, 4000]]);
  });

  it('reports a leg wholly over land, even between two quays', () => {
    expect(findSpanRanges(islandCoast, { x: 4500, y: 4040 }, { x: 6500, y: 4040 })).toEqual([[4500, 6500]]);
  });

  it('finds nothing on a zero-length leg on a quay', () => {
    expect(findSpanRanges(islandCoast, westQuay, westQuay)).toEqual([]);
  });
});
