import { useEffect } from 'react';
import { getRegion } from '../../../catalog';
import type { PackManager } from '../../../packs/packManager';
import { getPack, subscribeToPackStates } from '../../../packs/packStore';
import { useScreenReader } from '../../../ui/screenReader';
import { describeRegionStatus, formatPackStatus } from './packText';

/** Has the screen reader speak when a download finishes or fails. */
export function usePackAnnouncements(manager: PackManager | null): void {
  const { announceText } = useScreenReader();
  useEffect(() => {
    if (!manager) return;
    return subscribeToPackStates(manager.store, (regionId) => {
      const pack = getPack(manager.store, regionId);
      if (pack.state !== 'ready' && pack.state !== 'failed') return;
      announceText(describeRegionStatus(getRegion(regionId).name, formatPackStatus(pack)));
    });
  }, [announceText, manager]);
}
