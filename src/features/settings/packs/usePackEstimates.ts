import { useEffect } from 'react';
import { REGIONS } from '../../../catalog';
import type { PackManager } from '../../../packs/packManager';
import { waitForPaint } from '../../../ui/waitForPaint';

async function countTilesOfEveryPack(manager: PackManager, signal: AbortSignal): Promise<void> {
  for (const { id } of REGIONS) {
    await waitForPaint();
    if (signal.aborted) return;
    manager.countPackTiles(id);
  }
}

/** Fills in the size estimates after the screen has appeared, one pack per frame. */
export function usePackEstimates(manager: PackManager | null): void {
  useEffect(() => {
    if (!manager) return;
    const controller = new AbortController();
    void countTilesOfEveryPack(manager, controller.signal);
    return () => controller.abort();
  }, [manager]);
}
