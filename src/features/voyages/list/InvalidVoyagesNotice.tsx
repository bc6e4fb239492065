import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { formatCount } from '../../../domain/format';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { useShowToast } from '../../../ui/toast/ToastProvider';
import type { Anchor } from '../../../ui/Touchable';
import { Notice } from '../Notice';

/** Reports stored voyages that failed validation. Renders nothing when there are none. */
export function InvalidVoyagesNotice() {
  const { storage, sharing } = useServices();
  const showToast = useShowToast();
  const invalidRowCount = useAppStore().voyages.countInvalidRows();
  if (invalidRowCount === 0) return null;

  async function exportData(anchor: Anchor) {
    try {
      await sharing.shareFile(await storage.exportStoredData(), anchor);
    } catch {
      showToast({ icon: FileX, text: "Couldn't export the file" });
    }
  }

  return (
    <Notice
      isWarning
      title={`${formatCount(invalidRowCount, 'voyage')} couldn't be opened`}
      detail={`${invalidRowCount === 1 ? 'It is' : 'They are'} still kept in the saved file.`}
    >
      <Button label="Export the file" icon={Share} variant="raised" onPress={exportData} />
    </Notice>
  );
}
