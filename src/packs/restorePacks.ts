import { REGIONS } from '../catalog/regions';
import { waitForPaint } from '../ui/waitForPaint';
import type { PackFiles } from './PackServices';
import { applyPackEvent, getPack, persistPackStore, type PackStore } from './packStore';
import { compareStoredTiles, listStoredTiles } from './tileFiles';

/** Corrects the state of a pack from its files. Decodes the coastline only when the number of files differs. */
export async function reconcilePack(store: PackStore, files: PackFiles, regionId: string): Promise<void> {
  const listing = await listStoredTiles(files, regionId);
  if (listing.fileNames.length === getPack(store, regionId).tilesDone) return;
  applyPackEvent(store, regionId, { type: 'tilesCounted', progress: compareStoredTiles(regionId, listing).progress });
}

export async function restorePacks(store: PackStore, files: PackFiles): Promise<void> {
  await persistPackStore(store, files);
  for (const { id } of REGIONS) {
    await reconcilePack(store, files, id);
    // Listing a directory blocks the JavaScript thread on iOS.
    if (getPack(store, id).tilesDone > 0) await waitForPaint();
  }
}
