import { SettingsPage } from '../SettingsPage';
import { RegionList } from './RegionList';

export function RegionsScreen() {
  return (
    <SettingsPage title="Offline regions">
      <RegionList columnCount={1} />
    </SettingsPage>
  );
}
