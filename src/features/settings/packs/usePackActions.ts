import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { Region } from '../../../catalog';
import type { PackManager } from '../../../packs/packManager';
import { getPack } from '../../../packs/packStore';
import { useServices } from '../../../services/ServicesContext';
import { useShowToast } from '../../../ui/toast/ToastProvider';
import type { Anchor } from '../../../ui/Touchable';
import { explainDeletion, explainStoppedPack } from './packText';

export type PackActions = {
  requestPack: () => void;
  pausePack: () => void;
  confirmDeletion: () => void;
  /** For a paused or failed pack, whose row has room for Retry alone. */
  showStoppedPackMenu: (anchor: Anchor) => void;
};

export function usePackActions(manager: PackManager, region: Region): PackActions {
  const { dialogs } = useServices();
  const showToast = useShowToast();
  const requestPack = () => void manager.requestPack(region.id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete the detailed map of ${region.name}?`,
      message: explainDeletion(getPack(manager.store, region.id).bytesDone),
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await manager
      .deletePack(region.id)
      .catch(() => showToast({ icon: CircleAlert, text: "Couldn't delete the detailed map. Try again." }));
  }

  function showStoppedPackMenu(anchor: Anchor): void {
    dialogs.showMenu({
      anchor,
      title: `${region.name}: ${explainStoppedPack(getPack(manager.store, region.id))}`,
      items: [
        { label: 'Retry', onSelect: requestPack },
        { label: 'Delete download', isDestructive: true, onSelect: () => void confirmDeletion() },
      ],
    });
  }

  return { requestPack, pausePack: () => manager.pausePack(region.id), confirmDeletion, showStoppedPackMenu };
}
