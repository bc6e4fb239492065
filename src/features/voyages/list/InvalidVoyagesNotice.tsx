import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useSyncExternalStore } from 'react';
import { formatCount } from '../../../domain/format';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore } from '../../../store/hooks';
import { archiveInvalidVoyages } from '../../../store/voyageList';
import { Button } from '../../../ui/Button';
import { useShowToast } from '../../../ui/toast/ToastProvider';
import type { Anchor } from '../../../ui/Touchable';
import { Notice } from '../Notice';

/** Reports stored voyages that failed validation. Renders nothing when there are none. */
export function InvalidVoyagesNotice() {
  const { storage, sharing, dialogs } = useServices();
  const showToast = useShowToast();
  const store = useAppStore();
  const invalidRowCount = useSyncExternalStore(store.voyages.subscribe, () => store.voyages.listInvalidRowIds().length);
  if (invalidRowCount === 0) return null;

  async function exportData(anchor: Anchor) {
    try {
      await sharing.shareFile(await storage.exportStoredData(), anchor);
    } catch {
      showToast({ icon: FileX, text: "Couldn't export the file" });
    }
  }

  async function confirmArchiving() {
    const isConfirmed = await dialogs.confirmAction({
      title: `Set aside ${formatCount(invalidRowCount, 'voyage')}?`,
      message: "The data stays in the saved file, but the app won't offer it again. Backups resume at the next launch.",
      confirmLabel: 'Set aside',
    });
    if (isConfirmed) archiveInvalidVoyages(store);
  }

  return (
    <Notice
      isWarning
      title={`${formatCount(invalidRowCount, 'voyage')} couldn't be opened`}
      detail={`${invalidRowCount === 1 ? 'It is' : 'They are'} still kept in the saved file. Backups are paused meanwhile.`}
    >
      <Button label="Export the file" icon={Share} variant="raised" onPress={exportData} />
      <Button label="Set aside" variant="plain" color="warning" onPress={confirmArchiving} />
    </Notice>
  );
}
