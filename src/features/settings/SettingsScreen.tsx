import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { REGIONS } from '../../catalog';
import { Card } from '../../ui/Card';
import { spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { AboutSection } from './about/AboutSection';
import { NavigationRow } from './NavigationRow';
import { RegionList } from './packs/RegionList';
import { PreferenceSections } from './PreferenceSections';
import { SettingsPage } from './SettingsPage';

const MIN_THREE_COLUMN_WIDTH = 1120;

export function SettingsScreen() {
  const { width } = useWindowDimensions();
  const { isWide, isTextLarge } = useLayout();
  const hasRoomForRegions = isWide && !isTextLarge;
  return (
    <SettingsPage title="Settings" backLabel="Chart">
      {hasRoomForRegions ? (
        <View style={styles.columns}>
          <View style={styles.preferenceColumn}>
            <PreferenceSections />
            <AboutSection />
          </View>
          <View style={styles.regionColumn}>
            <RegionList columnCount={width >= MIN_THREE_COLUMN_WIDTH ? 2 : 1} />
          </View>
        </View>
      ) : (
        <>
          <PreferenceSections />
          <Card style={styles.regionsLink}>
            <NavigationRow
              icon={MapIcon}
              label="Offline regions"
              value={`All ${REGIONS.length} built in`}
              href="/settings/regions"
            />
          </Card>
          <AboutSection />
        </>
      )}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xl },
  preferenceColumn: { width: 346 },
  regionColumn: { flex: 1 },
  regionsLink: { marginTop: spacing.lg },
});
