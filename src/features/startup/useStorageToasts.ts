import { usePathname } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { formatCount } from '../../domain/format';
import { useAppStore, useAutosave } from '../../store/hooks';
import { useShowToast } from '../../ui/toast/ToastProvider';
import { useObservable } from '../../ui/useObservable';

/** Reports, once per launch, the stored voyages that failed validation. The voyage list keeps the details. */
export function useInvalidVoyageToast(): void {
  const { voyages } = useAppStore();
  const showToast = useShowToast();
  useEffect(() => {
    const invalidCount = voyages.listInvalidRowIds().length;
    if (invalidCount === 0) return;
    showToast({
      icon: TriangleAlert,
      text: `${formatCount(invalidCount, 'voyage')} couldn't be opened. Nothing has been deleted.`,
    });
  }, [showToast, voyages]);
}

/** Reports a failed save on every screen but the planner, which has a banner for it. */
export function useSaveFailureToast(): void {
  const { hasFailed, flushChanges } = useAutosave();
  const hasSaveFailed = useObservable(hasFailed);
  const pathname = usePathname();
  const showToast = useShowToast();
  useEffect(() => {
    if (!hasSaveFailed || pathname === '/') return;
    showToast({ icon: TriangleAlert, text: "Couldn't save", action: { label: 'Retry', onPress: flushChanges } });
  }, [flushChanges, hasSaveFailed, pathname, showToast]);
}
