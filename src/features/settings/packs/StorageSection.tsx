import { StyleSheet, View } from 'react-native';
import { sumBy } from '../../../domain/collections';
import { formatCount } from '../../../domain/format';
import { useAllPacks } from '../../../packs/packHooks';
import type { PackStore } from '../../../packs/packStore';
import { isPackStopped } from '../../../packs/regionPack';
import { Card } from '../../../ui/Card';
import { Metric } from '../../../ui/Metric';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { formatMegabytes } from './packText';

export function StorageSection({ store }: { store: PackStore }) {
  const packs = useAllPacks(store);
  const readyCount = packs.filter(({ state }) => state === 'ready').length;
  return (
    <>
      <SectionHeader title="Storage" />
      <Card accessible style={styles.card}>
        <View style={styles.figures}>
          <Metric text={formatMegabytes(sumBy(packs, ({ bytesDone }) => bytesDone))} />
          <Text variant="footnote" color="textSecondary">
            {readyCount === 0 ? 'No detailed maps yet' : `${formatCount(readyCount, 'detailed map')} ready`}
          </Text>
        </View>
        <Text variant="footnote" color="textSecondary">
          Retry continues where a download stopped. Deleting a detailed map keeps the built-in chart.
          {packs.some(isPackStopped) && ' Tap an unfinished download to delete it.'}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
