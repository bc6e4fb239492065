import type { Observable } from '../domain/observable';
import { downloadPack } from './downloadPack';
import { createDownloadQueue } from './downloadQueue';
import type { PackFiles, TileHost } from './PackServices';
import { applyPackEvent, createPackStore, getPack, listRegionIdsInState, type PackStore } from './packStore';
import { listPackTiles } from './packTiles';
import { reconcilePack, restorePacks } from './restorePacks';

export type PackManager = {
  store: PackStore;
  host: TileHost;
  files: PackFiles;
  /** Downloads run only in the foreground. The first call restores the packs from storage. */
  setForeground: (isForeground: boolean) => Promise<void>;
  /** Returns the function that stops watching. */
  watchConnectivity: () => () => void;
  /** Sets `tilesTotal` of a pack that was never requested, for its size estimate. Decodes the coastline. */
  countPackTiles: (regionId: string) => void;
  /** Queues a new download, or the rest of a paused or failed one. Never rejects. */
  requestPack: (regionId: string) => Promise<void>;
  pausePack: (regionId: string) => void;
  /** Rejects when the files cannot be deleted. */
  deletePack: (regionId: string) => Promise<void>;
};

export function createPackManager(host: TileHost, files: PackFiles, isOnline: Observable<boolean>): PackManager {
  const store = createPackStore();
  const queue = createDownloadQueue(store, (regionId, signal) =>
    downloadPack({ regionId, store, host, files, signal }),
  );
  const pausePack = (regionId: string) => applyPackEvent(store, regionId, { type: 'paused' });
  const deletionsByRegionId = new Map<string, Promise<void>>();
  let restoration: Promise<void> | undefined;

  // Waiting packs fail too: the next connection may be metered, so nothing resumes without Retry.
  function failDownloadsIfOffline(): void {
    if (isOnline.getValue()) return;
    for (const regionId of listRegionIdsInState(store, 'downloading')) {
      applyPackEvent(store, regionId, { type: 'failed', error: 'offline' });
    }
  }

  function restorePacksOnce(): Promise<void> {
    restoration ??= restorePacks(store, files).then(failDownloadsIfOffline);
    return restoration;
  }

  async function deletePackFiles(regionId: string): Promise<void> {
    pausePack(regionId);
    await queue.waitForDownload(regionId);
    try {
      await files.deleteDirectory(regionId);
    } catch (error) {
      await reconcilePack(store, files, regionId);
      throw error;
    }
    applyPackEvent(store, regionId, { type: 'deleted' });
  }

  return {
    store,
    host,
    files,
    pausePack,
    watchConnectivity: () => isOnline.subscribe(failDownloadsIfOffline),
    async setForeground(isForeground) {
      await restorePacksOnce();
      queue.setEnabled(isForeground);
    },
    countPackTiles(regionId) {
      if (getPack(store, regionId).tilesTotal > 0) return;
      const progress = { tilesDone: 0, tilesTotal: listPackTiles(regionId).length, bytesDone: 0 };
      applyPackEvent(store, regionId, { type: 'tilesCounted', progress });
    },
    async requestPack(regionId) {
      // Either of these would overwrite the request when it ends.
      await Promise.allSettled([restorePacksOnce(), deletionsByRegionId.get(regionId)]);
      const lastRegionId = listRegionIdsInState(store, 'downloading').at(-1);
      const queueIndex = lastRegionId ? getPack(store, lastRegionId).queueIndex + 1 : 0;
      applyPackEvent(store, regionId, { type: 'requested', queueIndex });
      failDownloadsIfOffline();
    },
    deletePack(regionId) {
      const deletion = deletePackFiles(regionId);
      deletionsByRegionId.set(regionId, deletion);
      return deletion;
    },
  };
}
