import { createTestPackFiles } from '../../test/support/packServices';
import { REGIONS } from '../catalog';
import type { BoundingBox, Coordinate } from '../domain/geo';
import { formatTileName, listPackTiles, listTiles } from './packTiles';
import { createRasterTileLoader } from './tileFiles';
import { buildTileUrl, parseTileHost } from './tileHost';

// Both conversions use the formulas of the OpenStreetMap wiki's "Slippy map tilenames".

function convertToCoordinate(x: number, y: number): Coordinate {
  const lat = (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** 14))) * 180) / Math.PI;
  return { lat, lon: (x / 2 ** 14) * 360 - 180 };
}

function convertToTileName({ lat, lon }: Coordinate, z: number): string {
  const latRadians = (lat * Math.PI) / 180;
  const y = (1 - Math.log(Math.tan(latRadians) + 1 / Math.cos(latRadians)) / Math.PI) / 2;
  return `${z}-${Math.floor(((lon + 180) / 360) * 2 ** z)}-${Math.floor(y * 2 ** z)}`;
}

describe('listTiles', () => {
  // The area lies just inside tile 8/100/100, which spans columns and rows 6400 to 6463 at zoom 14.
  const northWest = convertToCoordinate(6400.5, 6400.5);
  const southEast = convertToCoordinate(6463.5, 6463.5);
  const bbox: BoundingBox = [northWest.lon, southEast.lat, southEast.lon, northWest.lat];

  function listTileNames(z: number, ring: [x: number, y: number][]): string[] {
    const rings = [ring.map(([x, y]) => convertToCoordinate(x, y))];
    return listTiles(bbox, { bbox, rings })
      .filter((tile) => tile.z === z)
      .map(formatTileName)
      .sort();
  }

  it.each([
    [8, 1],
    [9, 4],
    [10, 16],
    [11, 64],
    [12, 0],
    [13, 0],
    [14, 0],
  ])('lists open sea at zoom %i as %i tiles', (z, expectedCount) => {
    expect(listTileNames(z, [])).toHaveLength(expectedCount);
  });

  it.each([
    [12, '12-1602-1605'],
    [13, '13-3205-3210'],
    [14, '14-6410-6420'],
  ])('lists the one tile of an islet at zoom %i', (z, expectedName) => {
    expect(
      listTileNames(z, [
        [6410.2, 6420.2],
        [6410.8, 6420.2],
        [6410.5, 6420.8],
      ]),
    ).toEqual([expectedName]);
  });

  it('lists only the tiles that a diagonal coast passes through', () => {
    const tileNames = listTileNames(14, [
      [6410.5, 6420.2],
      [6412.5, 6422.2],
      [6412.5, 6422.3],
    ]);
    expect(tileNames).toEqual(['14-6410-6420', '14-6411-6420', '14-6411-6421', '14-6412-6421', '14-6412-6422']);
  });

  it('omits the inland tile of an island of 3 by 3 tiles', () => {
    const tileNames = listTileNames(14, [
      [6410.5, 6420.5],
      [6412.5, 6420.5],
      [6412.5, 6422.5],
      [6410.5, 6422.5],
    ]);
    expect(tileNames).toHaveLength(8);
    expect(tileNames).not.toContain('14-6411-6421');
  });

  it('does not treat a clip edge as a coast', () => {
    expect(
      listTileNames(14, [
        [6400.5, 6400.5],
        [6463.5, 6400.5],
        [6463.5, 6463.5],
        [6400.5, 6463.5],
      ]),
    ).toEqual([]);
  });
});

describe('listPackTiles', () => {
  it.each(REGIONS)('covers the charter bases of $name with coast tiles', ({ id, bases }) => {
    const expectedNames = bases.map((base) => convertToTileName(base, 12));
    expect(listPackTiles(id).map(formatTileName)).toEqual(expect.arrayContaining(expectedNames));
  });
});

describe('createRasterTileLoader', () => {
  const roadTownTile = { z: 14, x: 5251, y: 7338 };
  const bytes = new Uint8Array([1]);

  function createLoader(contents: Record<string, Uint8Array>, readyRegionIds = ['st-martin', 'virgin-islands']) {
    return createRasterTileLoader(createTestPackFiles(new Map(Object.entries(contents))), readyRegionIds);
  }

  it('returns a stored tile', async () => {
    const loadTile = createLoader({ 'virgin-islands/14-5251-7338': bytes });
    expect(await loadTile(roadTownTile)).toEqual({ tileId: roadTownTile, bytes });
  });

  it('falls back to the nearest stored ancestor', async () => {
    const loadTile = createLoader({ 'virgin-islands/8-82-114': bytes, 'virgin-islands/11-656-917': bytes });
    expect((await loadTile(roadTownTile))?.tileId).toEqual({ z: 11, x: 656, y: 917 });
  });

  it('skips a tile that the host did not have', async () => {
    const loadTile = createLoader({
      'virgin-islands/8-82-114': bytes,
      'virgin-islands/14-5251-7338': new Uint8Array(),
    });
    expect((await loadTile(roadTownTile))?.tileId.z).toBe(8);
  });

  it('serves a zoom above 14 from zoom 14', async () => {
    const loadTile = createLoader({ 'virgin-islands/14-5251-7338': bytes });
    expect((await loadTile({ z: 16, x: 21005, y: 29353 }))?.tileId).toEqual(roadTownTile);
  });

  it('returns nothing outside the region, although a stored ancestor reaches there', async () => {
    const loadTile = createLoader({ 'virgin-islands/8-82-114': bytes });
    expect(await loadTile({ z: 14, x: 5300, y: 7338 })).toBeNull();
  });

  it('ignores the tiles of a pack that is not ready', async () => {
    const loadTile = createLoader({ 'virgin-islands/14-5251-7338': bytes }, ['st-martin']);
    expect(await loadTile(roadTownTile)).toBeNull();
  });
});

describe('buildTileUrl', () => {
  it('fills in the address for a tile server', () => {
    expect(buildTileUrl('http://localhost/{z}/{x}/{y}.png', { z: 8, x: 82, y: 114 })).toBe(
      'http://localhost/8/82/114.png',
    );
  });

  it('fills in the centre of the tile for a snapshot service', () => {
    // atan(sinh(pi / 2)) is 66.51326 degrees.
    expect(buildTileUrl('http://localhost/?center={lat},{lon}&z={z}', { z: 1, x: 0, y: 0 })).toBe(
      'http://localhost/?center=66.513260,-90.000000&z=1',
    );
  });
});

describe('parseTileHost', () => {
  it.each([undefined, ''])('returns no host for the template %p', (urlTemplate) => {
    expect(parseTileHost(urlTemplate, '© Host')).toBeNull();
  });

  it.each(['https://localhost/{z}/{x}/{y}', 'https://localhost/{lat},{lon},{z}'])('accepts %s', (urlTemplate) => {
    expect(parseTileHost(urlTemplate, '© Host')).toEqual({ urlTemplate, attribution: '© Host' });
  });

  describe.each(['https://localhost/{z}/{x}?key=secret', 'localhost/{z}/{x}/{y}?key=secret'])(
    'with %s',
    (urlTemplate) => {
      beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
      afterEach(() => jest.mocked(console.error).mockRestore());

      it('returns no host', () => {
        expect(parseTileHost(urlTemplate)).toBeNull();
      });

      it('logs an error that names the setting but not its value', () => {
        parseTileHost(urlTemplate);
        expect(console.error).toHaveBeenCalledWith(
          expect.stringMatching(/^EXPO_PUBLIC_TILE_URL_TEMPLATE must(?!.*secret)/),
        );
      });
    },
  );
});
