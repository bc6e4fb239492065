import * as fc from 'fast-check';
import { buildLeg, createCoastalLegArbitrary } from '../../../test/support/coastalLegs';
import { countCoastContacts } from '../../../test/support/coastContacts';
import { PASSAGES } from '../../../test/support/passages';
import { calculatePathDistanceNm, containsCoordinate, type BoundingBox, type Coordinate } from '../../domain/geo';
import type { Detour } from '../../domain/voyage';
import { REGIONS } from '../regions';
import { checkLegForLand, findDetour, getCoastlineBbox, isOnLand } from '.';
import { findCoveringRegionId } from './coveringRegion';

const roadTown = { lat: 18.4235, lon: -64.6165 };
const caneGardenBay = { lat: 18.428, lon: -64.661 };
const sageMountain = { lat: 18.41, lon: -64.645 };
const drakeChannelWest = { lat: 18.38, lon: -64.6 };
const drakeChannelEast = { lat: 18.41, lon: -64.5 };
const englishHarbour = { lat: 17.003, lon: -61.762 };

function requireDetour(from: Coordinate, to: Coordinate): Detour {
  const result = findDetour(from, to);
  if (result.status !== 'found') throw new Error(`status must be "found"; received "${result.status}"`);
  return result.detour;
}

describe.each(PASSAGES)('the detour from $from.name to $to.name', ({ regionId, from, to, expectedDistanceNm }) => {
  it(`is within 5% of ${expectedDistanceNm} nm`, () => {
    const distanceNm = calculatePathDistanceNm([from, ...requireDetour(from, to).points, to]);
    expect(Math.abs(distanceNm / expectedDistanceNm - 1)).toBeLessThan(0.05);
  });

  it('touches the coast only to reach an end that is on a quay', () => {
    const expectedContactCount = [from, to].filter((end) => isOnLand(regionId, end)).length;
    expect(countCoastContacts(regionId, [from, ...requireDetour(from, to).points, to])).toBe(expectedContactCount);
  });
});

describe('findDetour', () => {
  /** The way out of this gulf, around the Datça peninsula, lies outside the sheet of its region. */
  const gulfOfGokova: BoundingBox = [27.67, 36.78, 28.35, 37.17];

  it.each(REGIONS)('keeps random legs in $name off the land and inside the data', (region) => {
    const legs = createCoastalLegArbitrary(region).filter(
      ({ from, to }) => !containsCoordinate(gulfOfGokova, from) && !containsCoordinate(gulfOfGokova, to),
    );
    const property = fc.property(legs, ({ from, to }) => {
      const { points } = requireDetour(from, to);
      expect(countCoastContacts(region.id, [from, ...points, to])).toBe(0);
      expect(points.filter((point) => !containsCoordinate(getCoastlineBbox(region), point))).toEqual([]);
    });
    fc.assert(property, { seed: 2027, numRuns: 40 });
  });

  it('copies only the coordinates of the ends, and has no points when no land is in the way', () => {
    const namedStart = { ...drakeChannelWest, name: 'Start' };
    expect(requireDetour(namedStart, drakeChannelEast)).toEqual({
      from: drakeChannelWest,
      to: drakeChannelEast,
      points: [],
    });
  });

  it('rounds the turning points to six decimal digits', () => {
    const degrees = requireDetour(roadTown, caneGardenBay).points.flatMap(({ lat, lon }) => [lat, lon]);
    expect(degrees).toEqual(degrees.map((value) => Number(value.toFixed(6))));
  });

  it('finds the same path in both directions', () => {
    expect(requireDetour(caneGardenBay, roadTown).points.reverse()).toEqual(
      requireDetour(roadTown, caneGardenBay).points,
    );
  });

  it('reports an end far inland', () => {
    expect(findDetour(roadTown, sageMountain)).toEqual({ status: 'endpointInland' });
  });

  it('finds no path where the way around lies outside the data', () => {
    const marmaris = { lat: 36.849, lon: 28.279 };
    const sedirIsland = { lat: 37, lon: 28.2 };
    expect(findDetour(marmaris, sedirIsland)).toEqual({ status: 'notFound' });
  });

  it('reports an end outside the regions', () => {
    expect(findDetour(roadTown, englishHarbour)).toEqual({ status: 'outsideRegions' });
  });

  it('reports a leg from one region to another as outside the regions', () => {
    const marigot = { lat: 18.07, lon: -63.087 };
    expect(findDetour(roadTown, marigot)).toEqual({ status: 'outsideRegions' });
  });
});

describe('findCoveringRegionId', () => {
  const lavrion = { lat: 37.711, lon: 24.06 };

  it.each([
    ['saronic', 'Poros', { lat: 37.499, lon: 23.45 }],
    ['cyclades', 'Naousa', { lat: 37.126, lon: 25.236 }],
  ])('chooses %s from Lavrion, which two sheets cover, to %s', (expectedRegionId, _, to) => {
    expect(findCoveringRegionId(lavrion, to)).toBe(expectedRegionId);
  });

  it('prefers the sheet with more room when two cover both ends', () => {
    const korissia = { lat: 37.663, lon: 24.312 };
    expect(findCoveringRegionId(lavrion, korissia)).toBe('cyclades');
  });
});

describe('checkLegForLand', () => {
  it('reports the span of a leg across Tortola', () => {
    const expectedSpan = [
      { lat: expect.closeTo(18.424), lon: expect.closeTo(-64.618) },
      { lat: expect.closeTo(18.428), lon: expect.closeTo(-64.659) },
    ];
    expect(checkLegForLand(buildLeg(roadTown, caneGardenBay))).toEqual({
      status: 'crossesLand',
      landSpans: [expectedSpan],
    });
  });

  it('finds no crossing in open water', () => {
    expect(checkLegForLand(buildLeg(drakeChannelWest, drakeChannelEast))).toEqual({ status: 'noCrossingFound' });
  });

  it('finds no crossing on a leg with a detour', () => {
    const leg = buildLeg(roadTown, { ...caneGardenBay, detour: requireDetour(roadTown, caneGardenBay) });
    expect(checkLegForLand(leg)).toEqual({ status: 'noCrossingFound' });
  });

  it('does not check a leg that leaves the regions', () => {
    expect(checkLegForLand(buildLeg(roadTown, englishHarbour))).toEqual({ status: 'outsideRegions' });
  });

  it('returns the same object for another leg with the same ends', () => {
    expect(checkLegForLand(buildLeg(roadTown, caneGardenBay))).toBe(checkLegForLand(buildLeg(roadTown, caneGardenBay)));
  });

  it('evicts a result after 2,000 other legs', () => {
    const firstCheck = checkLegForLand(buildLeg(roadTown, caneGardenBay));
    for (let index = 0; index < 2000; index++) checkLegForLand(buildLeg(roadTown, { lat: index / 1000, lon: 0 }));
    expect(checkLegForLand(buildLeg(roadTown, caneGardenBay))).not.toBe(firstCheck);
  });
});
