import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPosition } from '../../../domain/format';
import type { Coordinate } from '../../../domain/geo';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { useAnnouncement } from '../../../ui/screenReader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

/** A waypoint's position, and the action that names it after the nearest place. */
export function NameSuggestion({
  coordinate,
  onSuggest,
}: {
  coordinate: Coordinate;
  onSuggest: (name: string) => void;
}) {
  const { placeNamer } = useServices();
  const [outcome, setOutcome] = useState<string | null>(null);
  useAnnouncement(outcome);

  function suggestName() {
    const name = placeNamer.nameFor(coordinate.lat, coordinate.lon);
    setOutcome(name ? `Nearest place: ${name}` : 'No name found');
    if (name) onSuggest(name);
  }

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Text selectable style={styles.position} variant="footnote" color="textSecondary">
          {formatPosition(coordinate)}
        </Text>
        <Button
          label="Suggest name"
          icon={Signpost}
          variant="plain"
          color="accent"
          onPress={suggestName}
          style={styles.button}
        />
      </View>
      {outcome !== null && (
        <Text variant="footnote" color="textSecondary" style={styles.outcome}>
          {outcome}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  position: { paddingVertical: spacing.sm },
  button: { paddingHorizontal: 0 },
  outcome: { textAlign: 'right', marginTop: -spacing.sm, marginBottom: spacing.sm },
});
