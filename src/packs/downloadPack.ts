import type { TileId } from '../render/RasterTile';
import { fetchTile } from './fetchTile';
import type { PackFiles, TileHost } from './PackServices';
import { applyPackEvent, getPack, type PackStore } from './packStore';
import { MIN_PACK_ZOOM } from './packTiles';
import { estimateRemainingBytes, type PackError } from './regionPack';
import { compareStoredTiles, storeTile } from './tileFiles';

/** Free space that downloads leave untouched, so that voyages can still be saved. */
export const RESERVED_BYTES = 100_000_000;

type Download = { regionId: string; store: PackStore; host: TileHost; files: PackFiles; signal: AbortSignal };

function hasEnoughSpace({ regionId, store, files }: Download): boolean {
  return files.getFreeBytes() >= RESERVED_BYTES + estimateRemainingBytes(getPack(store, regionId));
}

async function downloadTile(download: Download, tile: TileId): Promise<PackError | null> {
  const { regionId, store, host, files, signal } = download;
  if (!hasEnoughSpace(download)) return 'storageFull';
  const result = await fetchTile(host, tile, signal);
  if (result.status === 'failed') return result.error;
  // Such a tile has no ancestor to fall back to. A wrong URL template would otherwise give a ready pack with no image.
  if (result.status === 'absent' && tile.z === MIN_PACK_ZOOM) return 'requestFailed';

  const bytes = result.status === 'received' ? result.bytes : new Uint8Array();
  await storeTile(files, regionId, tile, bytes);
  const { tilesDone, tilesTotal, bytesDone } = getPack(store, regionId);
  const progress = { tilesDone: tilesDone + 1, tilesTotal, bytesDone: bytesDone + bytes.length };
  applyPackEvent(store, regionId, { type: 'tilesCounted', progress });
  return null;
}

async function downloadMissingTiles(download: Download): Promise<PackError | null> {
  const { regionId, store, files, signal } = download;
  const { missingTiles, progress } = compareStoredTiles(regionId, await files.listDirectory(regionId));
  applyPackEvent(store, regionId, { type: 'tilesCounted', progress });
  for (const tile of missingTiles) {
    if (signal.aborted) break;
    const error = await downloadTile(download, tile);
    if (error) return error;
  }
  return null;
}

/** Stores the missing tiles of a pack until it is ready, it fails or `signal` aborts. Never rejects. */
export async function downloadPack(download: Download): Promise<void> {
  // iOS reports a full disk with no error code, so the free space identifies the cause of a file error.
  const identifyFileError = (): PackError => (hasEnoughSpace(download) ? 'storageFailed' : 'storageFull');
  const error = await downloadMissingTiles(download).catch(identifyFileError);
  if (error && !download.signal.aborted) applyPackEvent(download.store, download.regionId, { type: 'failed', error });
}
