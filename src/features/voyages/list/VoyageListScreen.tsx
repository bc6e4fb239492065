import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import { useServices } from '../../../services/ServicesContext';
import { useFilePicker } from '../../../services/useFilePicker';
import { useSavedVoyages, useSetting } from '../../../store/hooks';
import { HeaderButton } from '../../../ui/HeaderButton';
import { Screen, ScreenTitle } from '../../../ui/Screen';
import { RenameVoyageSheet } from '../../../ui/sheet/RenameVoyageSheet';
import { useLayout } from '../../../ui/useLayout';
import { EmptyVoyageList } from './EmptyVoyageList';
import { InvalidVoyagesNotice } from './InvalidVoyagesNotice';
import { useVoyageActions } from './useVoyageActions';
import { VoyageGrid } from './VoyageGrid';
import { formatListSummary } from './voyageSummary';

export function VoyageListScreen() {
  const voyages = useSavedVoyages();
  const unit = useSetting('unit');
  const { isWide } = useLayout();
  const { startNewVoyage, openInPlanner, showVoyageMenu, renameSheetProps } = useVoyageActions();
  const pickFile = useFilePicker(useServices().fileImport, (uri) =>
    router.push({ pathname: '/import', params: { uri } }),
  );
  const hasVoyages = voyages.length > 0;

  const actions = (
    <>
      <HeaderButton icon={FileDown} label="Import GPX" onPress={pickFile} />
      {hasVoyages && <HeaderButton icon={Plus} label="New voyage" variant="primary" onPress={startNewVoyage} />}
    </>
  );
  const header = (
    <>
      <ScreenTitle title="Voyages" subtitle={isWide && hasVoyages ? formatListSummary(voyages, unit) : undefined} />
      <InvalidVoyagesNotice />
    </>
  );
  return (
    <Screen actions={actions} overlay={renameSheetProps && <RenameVoyageSheet {...renameSheetProps} />}>
      {hasVoyages ? (
        <VoyageGrid voyages={voyages} header={header} onOpen={openInPlanner} onShowMenu={showVoyageMenu} />
      ) : (
        <EmptyVoyageList header={header} onCreate={startNewVoyage} />
      )}
    </Screen>
  );
}
