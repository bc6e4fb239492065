import { StyleSheet, View } from 'react-native';
import { getItemAt } from '../../../domain/collections';
import { formatClockTime } from '../../../domain/format';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { useCommands } from '../editing/CommandsProvider';
import { Chip } from '../panel/Chip';
import type { PlannedDay } from '../state/plannedDay';
import { StopMarker } from './StopMarker';
import { WaypointRow } from './WaypointRow';

/** Where the day starts, with the chip that sets its departure time. */
export function StartRow({ plannedDay }: { plannedDay: PlannedDay }) {
  const { startActivity } = useCommands();
  const { isTextLarge } = useLayout();
  const { dayNumber, stops, legs, schedule } = plannedDay;
  const start = getItemAt(stops, 0);
  const isInherited = start.dayNumber !== dayNumber;
  return (
    <View style={!isTextLarge && styles.row}>
      <View style={!isTextLarge && styles.flexible}>
        <WaypointRow
          key={start.waypoint.id}
          waypointId={start.waypoint.id}
          description={`Waypoint ${start.pinNumber}, ${start.displayName}, start of day ${dayNumber}`}
          isSwipeable={!isInherited}
        >
          <StopMarker
            pinNumber={start.pinNumber}
            dayNumber={dayNumber}
            isFirst
            isLast={legs.length === 0 || isTextLarge}
          />
          <Text
            variant={isInherited ? 'body' : 'bodyStrong'}
            color={isInherited ? 'textSecondary' : 'textPrimary'}
            style={styles.flexible}
          >
            {start.displayName}
          </Text>
        </WaypointRow>
      </View>
      {legs.length > 0 && (
        <View style={styles.departure}>
          <Chip
            label={`Depart ${formatClockTime(schedule.departureMinuteOfDay)}`}
            tone="quiet"
            onPress={(anchor) => startActivity({ kind: 'editDeparture', anchor })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  departure: { paddingHorizontal: spacing.sm },
});
