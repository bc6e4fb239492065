import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { countWaypoints, reverseVoyage } from '../../../domain/voyage';
import { useServices } from '../../../services/ServicesContext';
import { useFilePicker } from '../../../services/useFilePicker';
import { useAppStore } from '../../../store/hooks';
import { openNewVoyage } from '../../../store/voyageList';
import type { Anchor } from '../../../ui/Touchable';
import { useCommands } from '../editing/CommandsProvider';
import { useExportCommands } from '../state/ExportProvider';

/** Returns the function that opens the voyage menu. */
export function useVoyageMenu(): (anchor: Anchor) => void {
  const { dialogs, fileImport } = useServices();
  const { editor, startActivity, routeAllLegs } = useCommands();
  const { exportGpx, exportPassagePlan } = useExportCommands();
  const store = useAppStore();
  const importGpx = useFilePicker(fileImport, (uri) => router.push({ pathname: '/import', params: { uri } }));

  return (anchor) => {
    const voyage = editor.getVoyage();
    const isDisabled = countWaypoints(voyage) < 2;
    const items = [
      { label: 'Rename voyage', onSelect: () => startActivity({ kind: 'renameVoyage', anchor }) },
      {
        label: voyage.startDate === null ? 'Add a start date' : 'Change start date',
        onSelect: () => startActivity({ kind: 'editStartDate', anchor }),
      },
      {
        label: 'Reverse voyage',
        isDisabled,
        onSelect: () => editor.applyEdit(reverseVoyage, { icon: ArrowLeftRight, text: 'Reversed the voyage' }),
      },
      { label: 'Route all legs around land', isDisabled, onSelect: routeAllLegs },
      { label: 'Passage plan (PDF)', isDisabled, onSelect: () => exportPassagePlan(anchor) },
      { label: 'Export GPX', isDisabled, onSelect: () => exportGpx(anchor) },
      { label: 'Import GPX', onSelect: importGpx },
      { label: 'New voyage', onSelect: () => openNewVoyage(store) },
    ];
    dialogs.showMenu({ items, anchor });
  };
}
