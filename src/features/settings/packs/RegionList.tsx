import { Fragment, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { REGIONS, type Region } from '../../../catalog';
import { PackManagerContext } from '../../../packs/PackManagerContext';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { Introduction } from '../Introduction';
import { BUILT_IN } from './packText';
import { RegionPackRow } from './RegionPackRow';
import { REGION_NAME_INSET, RegionSummary } from './RegionSummary';
import { StorageSection } from './StorageSection';
import { UnusedPacksSection } from './UnusedPacksSection';
import { usePackAnnouncements } from './usePackAnnouncements';
import { usePackEstimates } from './usePackEstimates';

const INTRODUCTION_TEXT = 'Their charts are built in, with nothing to download.';
const GROUP_TITLES: Record<Region['group'], string> = {
  caribbean: 'Caribbean & Bahamas',
  mediterranean: 'Mediterranean',
  indoPacific: 'Pacific & Indian Ocean',
};

function RegionGroup({ group }: Pick<Region, 'group'>) {
  const manager = use(PackManagerContext);
  return (
    <>
      <SectionHeader title={GROUP_TITLES[group]} />
      <Card>
        {REGIONS.filter((region) => region.group === group).map((region, index) => (
          <Fragment key={region.id}>
            {index > 0 && <Divider style={styles.rowDivider} />}
            {manager ? (
              <RegionPackRow region={region} manager={manager} />
            ) : (
              <RegionSummary region={region} status={[BUILT_IN]} />
            )}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

export function RegionList({ columnCount }: { columnCount: 1 | 2 }) {
  const manager = use(PackManagerContext);
  usePackEstimates(manager);
  usePackAnnouncements(manager);
  const hasTwoColumns = columnCount === 2;
  return (
    <>
      <Introduction
        heading={`All ${REGIONS.length} regions work offline`}
        text={manager ? `${INTRODUCTION_TEXT} Detailed maps are optional.` : INTRODUCTION_TEXT}
      />
      <View style={hasTwoColumns && styles.columns}>
        <View style={hasTwoColumns && styles.column}>
          <RegionGroup group="caribbean" />
          {hasTwoColumns && <RegionGroup group="indoPacific" />}
        </View>
        <View style={hasTwoColumns && styles.column}>
          <RegionGroup group="mediterranean" />
          {!hasTwoColumns && <RegionGroup group="indoPacific" />}
          {manager ? (
            <StorageSection store={manager.store} />
          ) : (
            <>
              <Text variant="footnote" color="textSecondary" style={styles.footnote}>
                {"Detailed maps aren't available in this version."}
              </Text>
              <UnusedPacksSection />
            </>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  rowDivider: { marginLeft: REGION_NAME_INSET },
  footnote: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
