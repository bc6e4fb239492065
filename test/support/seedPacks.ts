import { createPackStore, PACK_TABLE_ID } from '../../src/packs/packStore';
import { listPackTiles } from '../../src/packs/packTiles';
import { EMPTY_PACK, ESTIMATED_TILE_BYTES, type RegionPack } from '../../src/packs/regionPack';
import { getTilePath } from '../../src/packs/tileFiles';

export type PackSeed = { regionId: string; percentDone: number } & Pick<RegionPack, 'state'> &
  Partial<Pick<RegionPack, 'error'>>;

/** Returns the state file and the tile paths of a user who has these packs. Downloads are queued in array order. */
export function buildSeededPacks(seeds: PackSeed[]): { stateJson: string; tilePaths: string[] } {
  const store = createPackStore();
  const tilePaths = seeds.flatMap(({ regionId, percentDone, ...fields }, queueIndex) => {
    const tiles = listPackTiles(regionId);
    const tilesDone = Math.ceil((tiles.length * percentDone) / 100);
    const progress = { tilesDone, tilesTotal: tiles.length, bytesDone: tilesDone * ESTIMATED_TILE_BYTES };
    store.setRow(PACK_TABLE_ID, regionId, { ...EMPTY_PACK, ...progress, ...fields, queueIndex });
    return tiles.slice(0, tilesDone).map((tile) => getTilePath(regionId, tile));
  });
  return { stateJson: store.getJson(), tilePaths };
}
