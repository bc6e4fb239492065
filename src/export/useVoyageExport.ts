import FileX from 'lucide-react-native/icons/file-x';
import { useRef, useState } from 'react';
import { createFileName, formatCount } from '../domain/format';
import { serializeGpx } from '../domain/gpx';
import { buildRoute, type Voyage } from '../domain/voyage';
import { useTypefaces } from '../render/typefaces';
import type { Confirmation, Services } from '../services/Services';
import { getSettings } from '../store/appStore';
import { useAppStore } from '../store/hooks';
import { getActiveVoyage } from '../store/voyageList';
import { useShowToast } from '../ui/toast/ToastProvider';
import type { Anchor } from '../ui/Touchable';
import { useStableCallback } from '../ui/useStableCallback';
import { buildPassagePlanHtml } from './passagePlan/buildPassagePlanHtml';
import { loadPassagePlanAssets } from './passagePlan/loadPassagePlanAssets';

type VoyageExport = {
  exportGpx: (anchor: Anchor) => void;
  exportPassagePlan: (anchor: Anchor) => void;
  /** What a running export is doing, for the screen to show. */
  busyMessage: string | null;
};

function buildDetourConfirmation(detourCount: number): Confirmation {
  return {
    title: 'Detours are left out',
    message: `The GPX holds your waypoints only. On a plotter, ${formatCount(detourCount, 'leg')} routed around land here will run straight across it.`,
    confirmLabel: 'Export anyway',
  };
}

/**
 * Shares the active voyage, which must have a leg. The functions never change identity, and do nothing while an export
 * is running.
 */
export function useVoyageExport({ dialogs, sharing, readAssetBytes }: Services): VoyageExport {
  const store = useAppStore();
  const typefaces = useTypefaces();
  const showToast = useShowToast();
  const [busyMessage, setBusyMessage] = useState<string | null>(null);
  const isRunningRef = useRef(false);

  async function runExport(shareVoyage: (voyage: Voyage) => Promise<void>, failureText: string) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await shareVoyage(getActiveVoyage(store)).catch(() => showToast({ icon: FileX, text: failureText }));
    isRunningRef.current = false;
    setBusyMessage(null);
  }

  async function shareGpx(voyage: Voyage, anchor: Anchor) {
    const detourCount = buildRoute(voyage.days).legs.filter((leg) => leg.isDetour).length;
    if (detourCount > 0 && !(await dialogs.confirmAction(buildDetourConfirmation(detourCount)))) return;
    await sharing.shareFile({ fileName: createFileName(voyage.name, 'gpx'), contents: serializeGpx(voyage) }, anchor);
  }

  async function sharePassagePlan(voyage: Voyage, anchor: Anchor) {
    setBusyMessage('Drawing the passage plan…');
    const assets = await loadPassagePlanAssets(readAssetBytes, typefaces);
    const html = await buildPassagePlanHtml(voyage, getSettings(store).unit, assets);
    setBusyMessage('Sharing the passage plan…');
    await sharing.sharePdf({ fileName: createFileName(voyage.name, 'pdf'), html }, anchor);
  }

  const exportGpx = useStableCallback((anchor: Anchor) => {
    runExport((voyage) => shareGpx(voyage, anchor), "Couldn't export the GPX file. Try again.");
  });
  const exportPassagePlan = useStableCallback((anchor: Anchor) => {
    runExport((voyage) => sharePassagePlan(voyage, anchor), "Couldn't create the passage plan. Try again.");
  });
  return { exportGpx, exportPassagePlan, busyMessage };
}
