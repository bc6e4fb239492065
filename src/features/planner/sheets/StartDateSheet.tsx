import { DateTime } from 'luxon';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFullDate } from '../../../domain/format';
import { setStartDate } from '../../../domain/voyage';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { FormSheet } from '../../../ui/sheet/FormSheet';
import { Text } from '../../../ui/Text';
import type { Anchor } from '../../../ui/Touchable';
import { useCommands } from '../editing/CommandsProvider';
import { usePlan } from '../state/usePlan';

export function StartDateSheet({ anchor }: { anchor: Anchor }) {
  const { DatePicker } = useServices();
  const { editor, endActivity } = useCommands();
  const { startDate } = usePlan().voyage;
  const [initialDate] = useState(() => startDate ?? DateTime.now().toISODate());
  const [isoDate, setIsoDate] = useState(initialDate);

  function saveStartDate(newStartDate: string | null) {
    editor.applyEdit((voyage) => setStartDate(voyage, newStartDate));
    endActivity();
  }

  return (
    <FormSheet
      title="Start date"
      submitLabel="Done"
      anchor={anchor}
      hasChanges={isoDate !== initialDate}
      onSubmit={() => saveStartDate(isoDate)}
      onCancel={endActivity}
    >
      <View style={styles.picker}>
        <DatePicker isoDate={isoDate} onChange={setIsoDate} />
      </View>
      <Text variant="footnote" color="textSecondary" style={styles.caption}>
        Day 1 is {formatFullDate(isoDate)}.{'\n'}Each day then shows its sunrise and sunset.
      </Text>
      {startDate !== null && (
        <Button label="Remove start date" variant="plain" color="danger" onPress={() => saveStartDate(null)} />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' }, caption: { textAlign: 'center' } });
