import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildPlannedDay } from '../../../catalog/plannedDay';
import { formatClockTime } from '../../../domain/format';
import { setAllDepartures, setDeparture, type Voyage } from '../../../domain/voyage';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { FormSheet } from '../../../ui/sheet/FormSheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import type { Anchor } from '../../../ui/Touchable';
import { DaylightBar } from '../day/DaylightBar';
import { useCommands } from '../editing/CommandsProvider';
import { usePlan } from '../state/usePlan';

/** Sets the selected day's departure time, and previews the arrival while the picker turns. */
export function DepartureSheet({ anchor }: { anchor: Anchor }) {
  const { TimePicker } = useServices();
  const { editor, endActivity } = useCommands();
  const plan = usePlan();
  const { day, dayNumber } = plan.selectedDay;
  const [minuteOfDay, setMinuteOfDay] = useState(day.departureMinuteOfDay);
  const { schedule } = buildPlannedDay(
    { ...plan.selectedDay, day: { ...day, departureMinuteOfDay: minuteOfDay } },
    plan.voyage,
  );

  function saveEdit(editVoyage: (voyage: Voyage) => Voyage) {
    editor.applyEdit(editVoyage);
    endActivity();
  }

  return (
    <FormSheet
      title={`Day ${dayNumber} departure`}
      submitLabel="Done"
      anchor={anchor}
      hasChanges={minuteOfDay !== day.departureMinuteOfDay}
      onSubmit={() => saveEdit((voyage) => setDeparture(voyage, day.id, minuteOfDay))}
      onCancel={endActivity}
    >
      <Card style={styles.preview}>
        {schedule.daylight ? (
          <DaylightBar schedule={schedule} dayNumber={dayNumber} />
        ) : (
          <>
            <Text variant="bodyStrong">Arrive {formatClockTime(schedule.arrivalMinuteOfDay ?? minuteOfDay)}</Text>
            <Text variant="footnote" color="textSecondary">
              Add a start date to see sunrise and sunset.
            </Text>
          </>
        )}
      </Card>
      <View style={styles.picker}>
        <TimePicker minuteOfDay={minuteOfDay} onChange={setMinuteOfDay} />
      </View>
      <Button
        label={`Use ${formatClockTime(minuteOfDay)} for every day`}
        variant="plain"
        color="accent"
        onPress={() => saveEdit((voyage) => setAllDepartures(voyage, minuteOfDay))}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ preview: { padding: spacing.md }, picker: { alignItems: 'center' } });
