import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkLegForLand } from '../../../catalog';
import { getItemAt } from '../../../domain/collections';
import { describeDuration, describeLeg, formatClockTime, type UnitSystem } from '../../../domain/format';
import type { LegTimes } from '../../../domain/schedule';
import { MAX_WAYPOINT_COUNT, type Leg } from '../../../domain/voyage';
import { useSetting } from '../../../store/hooks';
import { Chip } from '../../../ui/Chip';
import { InlineAlert } from '../../../ui/InlineAlert';
import { SlidingView } from '../../../ui/SlidingView';
import { spacing } from '../../../ui/theme';
import { useCommands } from '../editing/CommandsProvider';
import { usePlan } from '../state/usePlan';
import { ArrivalRow } from './ArrivalRow';
import { ROW_COLLAPSE_DURATION_MS } from './dayMetrics';
import { StartRow } from './StartRow';

/** Fills the tallest panel. The rows of a longer day follow in a background render. */
const INITIAL_ROW_COUNT = 24;

function describeArrival(leg: Leg, { arrivalMinuteOfDay, ashoreMinutes }: LegTimes, unit: UnitSystem): string {
  const { pinNumber, displayName } = leg.to;
  const ashore = ashoreMinutes > 0 ? `, ${describeDuration(ashoreMinutes)} ashore` : '';
  return `Waypoint ${pinNumber}, ${displayName}, ${describeLeg(leg, unit)}, arrive ${formatClockTime(arrivalMinuteOfDay)}${ashore}`;
}

const LandAlert = memo(function LandAlert({ arrivalWaypointId }: { arrivalWaypointId: string }) {
  const { routeLeg } = useCommands();
  return (
    <SlidingView durationMs={ROW_COLLAPSE_DURATION_MS} style={styles.alert}>
      <InlineAlert isWarning icon={TriangleAlert} message="Leg crosses land">
        <Chip label="Route around land" tone="warning" onPress={() => routeLeg(arrivalWaypointId)} />
      </InlineAlert>
    </SlidingView>
  );
});

/** The start of the selected day, which must have a waypoint, then one row per leg. */
export function StopList() {
  const unit = useSetting('unit');
  const { dayNumber, stops, legs, schedule } = usePlan().selectedDay;
  const start = getItemAt(stops, 0);
  const maxRowCount = useDeferredValue(MAX_WAYPOINT_COUNT, INITIAL_ROW_COUNT);
  return (
    <View style={styles.list}>
      <StartRow
        key={start.waypoint.id}
        waypointId={start.waypoint.id}
        pinNumber={start.pinNumber}
        dayNumber={dayNumber}
        name={start.displayName}
        isInherited={start.dayNumber !== dayNumber}
        hasLegs={legs.length > 0}
        departureMinuteOfDay={schedule.departureMinuteOfDay}
      />
      {legs.slice(0, maxRowCount).map((leg, legIndex) => (
        <Fragment key={leg.to.waypoint.id}>
          <ArrivalRow
            // A new key fades the row in again when its leg gains or loses a detour.
            key={String(leg.isDetour)}
            waypointId={leg.to.waypoint.id}
            pinNumber={leg.to.pinNumber}
            dayNumber={dayNumber}
            legIndex={legIndex}
            name={leg.to.displayName}
            ashoreMinutes={getItemAt(schedule.legTimes, legIndex).ashoreMinutes}
            description={describeArrival(leg, getItemAt(schedule.legTimes, legIndex), unit)}
          />
          {checkLegForLand(leg).status === 'crossesLand' && <LandAlert arrivalWaypointId={leg.to.waypoint.id} />}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Rows that slide up after a deletion start below the list's new edge.
  list: { overflow: 'hidden', paddingBottom: spacing.xs },
  alert: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
