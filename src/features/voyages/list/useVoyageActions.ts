import { router } from 'expo-router';
import { useState } from 'react';
import { formatCount } from '../../../domain/format';
import { countWaypoints, duplicateVoyage, renameVoyage, type Voyage } from '../../../domain/voyage';
import type { Confirmation } from '../../../services/Services';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore } from '../../../store/hooks';
import { deleteVoyage, openNewVoyage, openVoyage } from '../../../store/voyageList';
import type { Anchor } from '../../../ui/Touchable';
import { useStableCallback } from '../../../ui/useStableCallback';

function buildDeleteConfirmation(voyage: Voyage): Confirmation {
  const contents = `${formatCount(voyage.days.length, 'day')} and ${formatCount(countWaypoints(voyage), 'waypoint')}`;
  return {
    title: `Delete “${voyage.name}”?`,
    message: `Its ${contents} will be removed from this device. This can't be undone.`,
    confirmLabel: 'Delete',
  };
}

/** `openInPlanner` and `showVoyageMenu` never change identity. `renameSheetProps` is `null` unless that sheet is open. */
export function useVoyageActions() {
  const store = useAppStore();
  const { dialogs, playHaptic } = useServices();
  const [renameTarget, setRenameTarget] = useState<{ voyage: Voyage; anchor: Anchor } | null>(null);

  function startNewVoyage() {
    openNewVoyage(store);
    router.dismissTo('/');
  }

  const openInPlanner = useStableCallback((voyage: Voyage) => {
    openVoyage(store, voyage.id);
    router.dismissTo('/');
  });

  async function confirmDelete(voyage: Voyage) {
    if (!(await dialogs.confirmAction(buildDeleteConfirmation(voyage)))) return;
    deleteVoyage(store, voyage.id);
    playHaptic('medium');
  }

  const showVoyageMenu = useStableCallback((voyage: Voyage, anchor: Anchor) =>
    dialogs.showMenu({
      title: voyage.name,
      anchor,
      items: [
        { label: 'Open', onSelect: () => openInPlanner(voyage) },
        { label: 'Rename', onSelect: () => setRenameTarget({ voyage, anchor }) },
        { label: 'Duplicate', onSelect: () => store.voyages.setRecord(duplicateVoyage(voyage)) },
        { label: 'Delete', isDestructive: true, onSelect: () => void confirmDelete(voyage) },
      ],
    }),
  );

  const renameSheetProps = renameTarget && {
    name: renameTarget.voyage.name,
    anchor: renameTarget.anchor,
    onSave: (name: string) => store.history.commitEdit(renameVoyage(renameTarget.voyage, name)),
    onClose: () => setRenameTarget(null),
  };

  return { startNewVoyage, openInPlanner, showVoyageMenu, renameSheetProps };
}
