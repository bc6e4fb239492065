import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAutosave } from '../../../store/hooks';
import { StatusBanner } from './StatusBanner';

export function SaveFailureBanner() {
  const { flushChanges } = useAutosave();
  return (
    <StatusBanner
      isWarning
      icon={TriangleAlert}
      title="Couldn't save"
      detail="Recent changes aren't stored yet."
      actionLabel="Retry"
      onAction={flushChanges}
    />
  );
}
