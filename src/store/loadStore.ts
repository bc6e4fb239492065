import { createAppStore, type AppStore } from './appStore';
import { parseStoredContent } from './parseStoredContent';
import { ensureActiveVoyage, listSavedVoyages } from './voyageList';
import type { VoyageStorage } from './VoyageStorage';

export type RestorableBackup = { savedAt: string; voyageCount: number; store: AppStore };
export type LoadFailure = { status: 'unreadable' | 'newerFormat'; backup: RestorableBackup | null };
export type LoadResult = { status: 'loaded'; store: AppStore } | LoadFailure;

async function findRestorableBackup(storage: VoyageStorage): Promise<RestorableBackup | null> {
  const backup = await storage.readBackup().catch(() => null);
  const result = backup && parseStoredContent(backup.json);
  if (!backup || result?.status !== 'parsed') return null;
  return { savedAt: backup.savedAt, voyageCount: listSavedVoyages(result.store).length, store: result.store };
}

function completeLoad(store: AppStore): LoadResult {
  ensureActiveVoyage(store);
  return { status: 'loaded', store };
}

/** Never writes to the stored data. A load in which every voyage is valid becomes the backup. */
export async function loadStore(storage: VoyageStorage): Promise<LoadResult> {
  let json: string | null;
  try {
    json = await storage.readStoreJson();
  } catch {
    return { status: 'unreadable', backup: await findRestorableBackup(storage) };
  }

  if (json === null) {
    // A backup without stored data means that the data was lost, not that this is the first launch.
    const backup = await findRestorableBackup(storage);
    return backup ? { status: 'unreadable', backup } : completeLoad(createAppStore());
  }

  const result = parseStoredContent(json);
  if (result.status !== 'parsed') return { status: result.status, backup: await findRestorableBackup(storage) };

  if (result.store.voyages.listInvalidRowIds().length === 0) {
    // A failed write leaves the previous backup intact, and must not keep valid voyages from opening.
    await storage.writeBackup({ savedAt: new Date().toISOString(), json }).catch(() => undefined);
  }
  return completeLoad(result.store);
}

/** Archives the stored data and saves `store` in its place. */
export async function replaceStoredData(storage: VoyageStorage, store: AppStore): Promise<void> {
  await storage.archiveStoredData();
  await storage.saveStore(store.tinybaseStore);
}
