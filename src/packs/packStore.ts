import { createStore, type Store } from 'tinybase';
import { createCustomPersister } from 'tinybase/persisters';
import { REGIONS } from '../catalog/regions';
import type { PackFiles } from './PackServices';
import { EMPTY_PACK, regionPackSchema, transitionPack, type PackEvent, type RegionPack } from './regionPack';

export const PACK_TABLE_ID = 'packs';
export const STATE_FILE_PATH = 'state.json';

/** Holds one valid `RegionPack` row per region ID. It is separate from the voyages, so progress never rewrites them. */
export type PackStore = Store;

function resetInvalidRows(store: Store): PackStore {
  const rows = REGIONS.map(({ id }) => {
    const row = store.getRow(PACK_TABLE_ID, id);
    return [id, regionPackSchema.allows(row) ? row : EMPTY_PACK];
  });
  return store.setTables({ [PACK_TABLE_ID]: Object.fromEntries(rows) });
}

export function createPackStore(): PackStore {
  return resetInvalidRows(createStore());
}

export function getPack(store: PackStore, regionId: string): RegionPack {
  return store.getRow(PACK_TABLE_ID, regionId) as RegionPack;
}

export function applyPackEvent(store: PackStore, regionId: string, event: PackEvent): void {
  store.setRow(PACK_TABLE_ID, regionId, transitionPack(getPack(store, regionId), event));
}

/** Lists in queue order. */
export function listRegionIdsInState(store: PackStore, state: RegionPack['state']): string[] {
  return store
    .getSortedRowIds(PACK_TABLE_ID, 'queueIndex')
    .filter((regionId) => getPack(store, regionId).state === state);
}

/** Calls `listener` when a pack changes state, not on progress. Returns the function that removes it. */
export function subscribeToPackStates(store: PackStore, listener: (regionId: string) => void): () => void {
  const listenerId = store.addCellListener(PACK_TABLE_ID, null, 'state', (_store, _tableId, regionId) =>
    listener(regionId),
  );
  return () => void store.delListener(listenerId);
}

/**
 * Loads the state file into `store` and saves it on every later change of state. TinyBase ignores a failure of either,
 * which is safe here: the tile files restore everything but the queue.
 */
export async function persistPackStore(store: PackStore, files: PackFiles): Promise<void> {
  const persister = createCustomPersister(
    store,
    async () => {
      const bytes = await files.readFile(STATE_FILE_PATH);
      return bytes ? resetInvalidRows(createStore().setJson(new TextDecoder().decode(bytes))).getContent() : undefined;
    },
    () => files.writeFile(STATE_FILE_PATH, new TextEncoder().encode(store.getJson())),
    // Nothing else writes the file, so there is no change listener to add or remove.
    () => undefined,
    () => undefined,
  );
  await persister.load();
  subscribeToPackStates(store, () => void persister.save());
}
