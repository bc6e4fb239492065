import * as fc from 'fast-check';
import { isOnLand, loadRegionCoastline } from '../../src/catalog/coastline';
import type { Region } from '../../src/catalog/regions';
import { calculateDestination, calculateDistanceNm, containsCoordinate, type Coordinate } from '../../src/domain/geo';
import { buildRoute, type Leg } from '../../src/domain/voyage';
import { buildVoyage, type WaypointFields } from './voyageBuilders';

export type LegEnds = { from: Coordinate; to: Coordinate };

const MAX_LEG_DISTANCE_NM = 40;

export function buildLeg(from: WaypointFields, to: WaypointFields): Leg {
  return buildRoute(buildVoyage([[from, to]]).days).legs[0] as Leg;
}

/** Generates legs of up to a day's sail between positions in water, 0.01 to 0.5 nm from a vertex of the coast. */
export function createCoastalLegArbitrary(region: Region): fc.Arbitrary<LegEnds> {
  const vertices = loadRegionCoastline(region.id)
    .rings.flat()
    .filter((vertex) => containsCoordinate(region.bbox, vertex));
  const position = fc
    .tuple(fc.nat(vertices.length - 1), fc.nat(359), fc.integer({ min: 1, max: 50 }))
    .map(([index, bearingDeg, hundredthsNm]) =>
      calculateDestination(vertices[index] as Coordinate, bearingDeg, hundredthsNm / 100),
    )
    .filter((coordinate) => !isOnLand(region.id, coordinate));
  return fc
    .noBias(fc.record({ from: position, to: position }))
    .filter(({ from, to }) => calculateDistanceNm(from, to) <= MAX_LEG_DISTANCE_NM);
}
