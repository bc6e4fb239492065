import { getRegion } from '../catalog/regions';
import type { RasterTileLoader, TileId } from '../render/RasterTile';
import type { DirectoryListing, PackFiles } from './PackServices';
import {
  formatTileName,
  getAncestorTile,
  isTileInBbox,
  listPackTiles,
  MAX_PACK_ZOOM,
  MIN_PACK_ZOOM,
} from './packTiles';
import type { PackProgress } from './regionPack';

// Outside every pack's directory, so that each file in such a directory is a complete tile.
const TEMPORARY_TILE_PATH = 'tile.tmp';

export function getTilePath(regionId: string, tile: TileId): string {
  return `${regionId}/${formatTileName(tile)}`;
}

/** Empty `bytes` record that the host has no such tile, so that it is not requested again. */
export async function storeTile(files: PackFiles, regionId: string, tile: TileId, bytes: Uint8Array): Promise<void> {
  await files.writeFile(TEMPORARY_TILE_PATH, bytes);
  await files.moveFile(TEMPORARY_TILE_PATH, getTilePath(regionId, tile));
}

/** A directory that cannot be listed holds no usable tile, so it is listed as empty. */
export function listStoredTiles(files: PackFiles, regionId: string): Promise<DirectoryListing> {
  return files.listDirectory(regionId).catch(() => ({ fileNames: [], sizeBytes: 0 }));
}

/** Compares the `listing` of a pack's directory with the tiles that the pack consists of. */
export function compareStoredTiles(
  regionId: string,
  listing: DirectoryListing,
): { missingTiles: TileId[]; progress: PackProgress } {
  const tiles = listPackTiles(regionId);
  const storedNames = new Set(listing.fileNames);
  const missingTiles = tiles.filter((tile) => !storedNames.has(formatTileName(tile)));
  const tilesDone = tiles.length - missingTiles.length;
  return { missingTiles, progress: { tilesDone, tilesTotal: tiles.length, bytesDone: listing.sizeBytes } };
}

export function createRasterTileLoader(files: PackFiles, readyRegionIds: readonly string[]): RasterTileLoader {
  return async (requestedTile) => {
    // A low-zoom ancestor reaches far beyond its region, where it would be enlarged to a blur.
    const regionIds = readyRegionIds.filter((regionId) => isTileInBbox(requestedTile, getRegion(regionId).bbox));
    for (let z = Math.min(requestedTile.z, MAX_PACK_ZOOM); z >= MIN_PACK_ZOOM; z -= 1) {
      const tileId = getAncestorTile(requestedTile, z);
      for (const regionId of regionIds) {
        // The pack can be deleted during the read.
        const bytes = await files.readFile(getTilePath(regionId, tileId)).catch(() => null);
        if (bytes && bytes.length > 0) return { tileId, bytes };
      }
    }
    return null;
  };
}
