import { useCallback, useSyncExternalStore } from 'react';
import { useRow, useTable } from 'tinybase/ui-react';
import { listRegionIdsInState, PACK_TABLE_ID, subscribeToPackStates, type PackStore } from './packStore';
import type { RegionPack } from './regionPack';

export function usePack(store: PackStore, regionId: string): RegionPack {
  return useRow(PACK_TABLE_ID, regionId, store) as RegionPack;
}

export function useAllPacks(store: PackStore): RegionPack[] {
  return Object.values(useTable(PACK_TABLE_ID, store)) as RegionPack[];
}

/** Whether the pack is queued behind another one. */
export function useIsPackWaiting(store: PackStore, regionId: string): boolean {
  const subscribe = useCallback((listener: () => void) => subscribeToPackStates(store, listener), [store]);
  return useSyncExternalStore(subscribe, () => listRegionIdsInState(store, 'downloading').indexOf(regionId) > 0);
}
