import { StyleSheet, View } from 'react-native';
import type { Region } from '../../../catalog';
import { useIsPackWaiting, usePack } from '../../../packs/packHooks';
import type { PackManager } from '../../../packs/packManager';
import { isPackStopped } from '../../../packs/regionPack';
import { spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { PackControl } from './PackControl';
import { formatPackStatus, WAITING_STATUS } from './packText';
import { REGION_NAME_INSET, RegionSummary } from './RegionSummary';
import { usePackActions } from './usePackActions';

export function RegionPackRow({ region, manager }: { region: Region; manager: PackManager }) {
  const { isTextVeryLarge } = useLayout();
  const pack = usePack(manager.store, region.id);
  const isWaiting = useIsPackWaiting(manager.store, region.id);
  const actions = usePackActions(manager, region);
  const status = isWaiting ? WAITING_STATUS : formatPackStatus(pack);
  const isStopped = isPackStopped(pack);
  // The word "Retry" grows with the text; the icons of the other states do not.
  const isStacked = isTextVeryLarge && isStopped;

  return (
    <View style={[styles.row, !isStacked && styles.horizontal]}>
      <View style={!isStacked && styles.flexible}>
        <RegionSummary region={region} status={status} onPress={isStopped ? actions.showStoppedPackMenu : undefined} />
      </View>
      <View style={isStacked && styles.stackedControl}>
        <PackControl regionName={region.name} pack={pack} isWaiting={isWaiting} actions={actions} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 5 },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  stackedControl: { alignSelf: 'flex-start', marginLeft: REGION_NAME_INSET, marginBottom: spacing.md },
});
