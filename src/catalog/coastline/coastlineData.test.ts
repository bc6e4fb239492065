import { listAdjacentPairs, sumBy } from '../../domain/collections';
import { containsCoordinate, isSameCoordinate, type BoundingBox, type Coordinate } from '../../domain/geo';
import { isClipEdge } from '../../domain/routing';
import { getRegion, REGIONS } from '../regions';
import * as coastline from '.';
import type * as dataFiles from './dataFiles';

const { getCoastlineBbox, isOnLand, loadRegionCoastline, loadWorldCoastline, measureShoreDistanceNm } = coastline;

/** The shoelace formula. Positive for a counterclockwise ring. */
function calculateSignedArea(ring: Coordinate[]): number {
  return sumBy(listAdjacentPairs(ring), ([from, to]) => (from.lon - to.lon) * (from.lat + to.lat)) / 2;
}

function listInvalidRings({ bbox, rings }: coastline.CoastlineSheet): Coordinate[][] {
  const isClosed = (ring: Coordinate[]) => isSameCoordinate(ring.at(0) as Coordinate, ring.at(-1) as Coordinate);
  const isInside = (ring: Coordinate[]) => ring.every((vertex) => containsCoordinate(bbox, vertex));
  return rings.filter((ring) => !isClosed(ring) || !isInside(ring) || calculateSignedArea(ring) <= 0);
}

function listCoastEdges({ bbox, rings }: coastline.CoastlineSheet): [Coordinate, Coordinate][] {
  return rings.flatMap(listAdjacentPairs).filter(([from, to]) => !isClipEdge(bbox, from, to));
}

describe.each(REGIONS)('the coastline of $name', (region) => {
  it('has exactly the bounding box of getCoastlineBbox', () => {
    expect(loadRegionCoastline(region.id).bbox).toEqual(getCoastlineBbox(region));
  });

  it('has only closed, counterclockwise rings inside its bounding box', () => {
    expect(listInvalidRings(loadRegionCoastline(region.id))).toEqual([]);
  });

  it('has every charter base in water', () => {
    expect(region.bases.filter((base) => isOnLand(region.id, base))).toEqual([]);
  });
});

describe('loadRegionCoastline', () => {
  it('names an unknown region in its error', () => {
    expect(() => loadRegionCoastline('atlantis')).toThrow('received "atlantis"');
  });

  it('has no coast at an inland corner of the sheet', () => {
    const inlandBosnia: BoundingBox = [17, 44, 18, 45];
    const coastVertices = listCoastEdges(loadRegionCoastline('dalmatia')).flat();
    expect(coastVertices.filter((vertex) => containsCoordinate(inlandBosnia, vertex))).toEqual([]);
  });
});

describe('measureShoreDistanceNm', () => {
  it('measures one minute of latitude north of the northernmost land as 1 nm', () => {
    const vertices = loadRegionCoastline('virgin-islands').rings.flat();
    const { lat, lon } = vertices.reduce((northernmost, vertex) =>
      vertex.lat > northernmost.lat ? vertex : northernmost,
    );
    expect(measureShoreDistanceNm('virgin-islands', { lat: lat + 1 / 60, lon })).toBeCloseTo(1);
  });
});

describe.each(['overview', 'coarse', 'fine'] as const)('the %s world coastline', (detail) => {
  const loadWorld = () => loadWorldCoastline([-180, -90, 180, 90], detail);

  it('has only closed, counterclockwise rings inside their cells', () => {
    expect(loadWorld().flatMap(listInvalidRings)).toEqual([]);
  });

  it('covers 29% of the globe', () => {
    const projectEqualArea = ({ lat, lon }: Coordinate) => ({
      lat: Math.sin((lat * Math.PI) / 180) / 2,
      lon: lon / 360,
    });
    const rings = loadWorld().flatMap((sheet) => sheet.rings);
    expect(sumBy(rings, (ring) => calculateSignedArea(ring.map(projectEqualArea)))).toBeCloseTo(0.29);
  });

  it.each<[string, BoundingBox]>([
    ['between the cells of the Sahara', [-5, 14, 25, 28]],
    ['west of the antimeridian in Chukotka', [179, 66.5, 180, 68]],
    ['east of the antimeridian in Chukotka', [-180, 66.5, -179, 68]],
  ])('has no coast %s', (_, inlandBbox) => {
    const middles = loadWorldCoastline(inlandBbox, detail)
      .flatMap(listCoastEdges)
      .map(([from, to]) => ({ lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 }));
    expect(middles.filter((middle) => containsCoordinate(inlandBbox, middle))).toEqual([]);
  });
});

describe('lazy loading', () => {
  const antigua: BoundingBox = [-62, 16.9, -61.6, 17.2];
  const roadTown = { lat: 18.4235, lon: -64.6165 };
  const caneGardenBay = { lat: 18.428, lon: -64.661 };

  /** Returns a new instance of the module, with empty caches, and a count of its reads of data files. */
  function importCoastline() {
    jest.resetModules();
    const { REGION_FILES, WORLD_FILES } = jest.requireActual<typeof dataFiles>('./dataFiles');
    const fileTables = [REGION_FILES, ...Object.values(WORLD_FILES)] as Record<string, () => unknown>[];
    const spies = fileTables.flatMap((table) => Object.keys(table).map((key) => jest.spyOn(table, key)));
    const countFileReads = () => sumBy(spies, (spy) => spy.mock.calls.length);
    return { instance: jest.requireActual<typeof coastline>('.'), countFileReads };
  }

  it('reads no file for the bounding box of a region', () => {
    const { instance, countFileReads } = importCoastline();
    instance.getCoastlineBbox(getRegion('dalmatia'));
    expect(countFileReads()).toBe(0);
  });

  it('reads one file, once, for any number of queries in a region', () => {
    const { instance, countFileReads } = importCoastline();
    instance.loadRegionCoastline('virgin-islands');
    instance.findDetour(roadTown, caneGardenBay);
    expect(countFileReads()).toBe(1);
  });

  it('reads one file of the world for one island', () => {
    const { instance, countFileReads } = importCoastline();
    instance.loadWorldCoastline(antigua, 'fine');
    expect(countFileReads()).toBe(1);
  });

  it('returns only the cells that touch the bounding box', () => {
    expect(loadWorldCoastline(antigua, 'fine').map(({ bbox }) => bbox)).toEqual([[-63, 15, -60, 18]]);
  });

  it('decodes a cell once', () => {
    expect(loadWorldCoastline(antigua, 'fine')[0]).toBe(loadWorldCoastline(antigua, 'fine')[0]);
  });

  it('is not prepared for a leg over land before the first detour of its region', () => {
    expect(importCoastline().instance.isRoutingPrepared(roadTown, caneGardenBay)).toBe(false);
  });

  it('is prepared after the first detour of the region', () => {
    const { instance } = importCoastline();
    instance.findDetour(caneGardenBay, roadTown);
    expect(instance.isRoutingPrepared(roadTown, caneGardenBay)).toBe(true);
  });

  it('is prepared for a leg in open water, which needs no mesh', () => {
    expect(importCoastline().instance.isRoutingPrepared({ lat: 18.38, lon: -64.6 }, { lat: 18.41, lon: -64.5 })).toBe(
      true,
    );
  });
});
