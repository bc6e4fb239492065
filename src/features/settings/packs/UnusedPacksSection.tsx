import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteAllPackFiles, measureAllPackBytes } from '../../../packs/allPackFiles';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Metric } from '../../../ui/Metric';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useShowToast } from '../../../ui/toast/ToastProvider';
import { explainDeletion, formatMegabytes } from './packText';

/** In a build with no tile host, offers to delete the packs of an earlier build. Renders nothing without any. */
export function UnusedPacksSection() {
  const { packFiles, dialogs } = useServices();
  const showToast = useShowToast();
  const [sizeBytes, setSizeBytes] = useState(0);
  useEffect(() => void measureAllPackBytes(packFiles).then(setSizeBytes), [packFiles]);
  if (sizeBytes === 0) return null;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete the old detailed maps?',
      message: explainDeletion(sizeBytes),
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await deleteAllPackFiles(packFiles).catch(() =>
      showToast({ icon: CircleAlert, text: "Couldn't delete the old maps. Try again." }),
    );
    setSizeBytes(await measureAllPackBytes(packFiles));
  }

  return (
    <>
      <SectionHeader title="Storage" />
      <Card style={styles.card}>
        <View style={styles.row}>
          <Metric text={formatMegabytes(sizeBytes)} />
          <Button label="Delete old maps" icon={Trash} onPress={confirmDeletion} />
        </View>
        <Text variant="footnote" color="textSecondary">
          Detailed maps from an earlier version are no longer shown, but still take up space.
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
