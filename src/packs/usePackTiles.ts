import { use, useCallback, useMemo, useSyncExternalStore } from 'react';
import type { RasterTileLoader } from '../render/RasterTile';
import { PackManagerContext } from './PackManagerContext';
import { listRegionIdsInState, subscribeToPackStates } from './packStore';
import { createRasterTileLoader } from './tileFiles';

type PackTiles = { loadRasterTile: RasterTileLoader; attribution: string };

/** Returns `null` while no pack is ready. The result changes only when the set of ready packs does. */
export function usePackTiles(): PackTiles | null {
  const manager = use(PackManagerContext);
  const subscribe = useCallback(
    (listener: () => void) => (manager ? subscribeToPackStates(manager.store, listener) : () => undefined),
    [manager],
  );
  // A string, because React compares snapshots by identity.
  const joinedRegionIds = useSyncExternalStore(subscribe, () =>
    manager ? listRegionIdsInState(manager.store, 'ready').sort().join() : '',
  );

  return useMemo(() => {
    if (!manager || joinedRegionIds === '') return null;
    const loadRasterTile = createRasterTileLoader(manager.files, joinedRegionIds.split(','));
    return { loadRasterTile, attribution: manager.host.attribution };
  }, [manager, joinedRegionIds]);
}
