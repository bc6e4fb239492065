import { useLayout } from '../../../ui/useLayout';
import { SettingsPage } from '../SettingsPage';
import { RegionList } from './RegionList';

export function RegionsScreen() {
  const { isWide, isTextLarge } = useLayout();
  return (
    <SettingsPage title="Offline regions">
      <RegionList columnCount={isWide && !isTextLarge ? 2 : 1} />
    </SettingsPage>
  );
}
