import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import { StyleSheet, View } from 'react-native';
import { useVoyageExport } from '../../export/useVoyageExport';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/theme';

/** The other two ways to share the voyage. The planner's voyage menu has them too. */
export function DocumentButtons() {
  const { exportPassagePlan, exportGpx, busyMessage } = useVoyageExport(useServices());
  return (
    <View style={styles.row}>
      <Button
        label="Passage plan"
        icon={FileText}
        isBusy={busyMessage !== null}
        onPress={exportPassagePlan}
        style={styles.button}
      />
      <Button label="GPX file" icon={Route} onPress={exportGpx} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, button: { flex: 1 } });
