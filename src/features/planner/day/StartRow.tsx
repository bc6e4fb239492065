import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../../domain/format';
import { Chip } from '../../../ui/Chip';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { useCommands } from '../editing/CommandsProvider';
import { StopMarker } from './StopMarker';
import { WaypointRow } from './WaypointRow';

type StartRowProps = {
  waypointId: string;
  pinNumber: number;
  dayNumber: number;
  name: string;
  isInherited: boolean;
  hasLegs: boolean;
  departureMinuteOfDay: number;
};

/** Where the day starts, with the chip that sets its departure time. */
export const StartRow = memo(function StartRow(props: StartRowProps) {
  const { waypointId, pinNumber, dayNumber, name, isInherited, hasLegs, departureMinuteOfDay } = props;
  const { startActivity } = useCommands();
  const { isTextLarge } = useLayout();
  return (
    <View style={!isTextLarge && styles.row}>
      <View style={!isTextLarge && styles.flexible}>
        <WaypointRow
          waypointId={waypointId}
          description={`Waypoint ${pinNumber}, ${name}, start of day ${dayNumber}`}
          isSwipeable={!isInherited}
        >
          <StopMarker pinNumber={pinNumber} dayNumber={dayNumber} isFirst isLast={!hasLegs || isTextLarge} />
          <Text
            variant={isInherited ? 'body' : 'bodyStrong'}
            color={isInherited ? 'textSecondary' : 'textPrimary'}
            style={styles.flexible}
          >
            {name}
          </Text>
        </WaypointRow>
      </View>
      {hasLegs && (
        <View style={styles.departure}>
          <Chip
            label={`Depart ${formatClockTime(departureMinuteOfDay)}`}
            tone="secondary"
            onPress={(anchor) => startActivity({ kind: 'editDeparture', anchor })}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  departure: { paddingHorizontal: spacing.sm },
});
