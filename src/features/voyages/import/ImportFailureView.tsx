import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import lighthouseIllustration from '../../../../assets/illustrations/lighthouse.png';
import { useServices } from '../../../services/ServicesContext';
import { useFilePicker } from '../../../services/useFilePicker';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useAnnouncement } from '../../../ui/screenReader';
import { describeFailure } from './importMessages';
import type { ImportFailure } from './useGpxFile';

export function ImportFailureView({ failure }: { failure: ImportFailure }) {
  const { title, detail } = describeFailure(failure);
  const pickFile = useFilePicker(useServices().fileImport, (uri) => router.setParams({ uri }));
  useAnnouncement(title);
  return (
    <EmptyState illustration={lighthouseIllustration} title={title} message={`${detail} Nothing has been imported.`}>
      <Button label="Choose another file" icon={FileDown} variant="primary" size="large" onPress={pickFile} />
    </EmptyState>
  );
}
