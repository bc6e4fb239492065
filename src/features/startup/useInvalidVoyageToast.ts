import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { formatCount } from '../../domain/format';
import { useAppStore } from '../../store/hooks';
import { useShowToast } from '../../ui/toast/ToastProvider';

/** Reports, once per launch, the stored voyages that failed validation. The voyage list keeps the details. */
export function useInvalidVoyageToast(): void {
  const { voyages } = useAppStore();
  const showToast = useShowToast();
  useEffect(() => {
    const invalidCount = voyages.countInvalidRows();
    if (invalidCount === 0) return;
    showToast({
      icon: TriangleAlert,
      text: `${formatCount(invalidCount, 'voyage')} couldn't be opened. Nothing has been deleted.`,
    });
  }, [showToast, voyages]);
}
