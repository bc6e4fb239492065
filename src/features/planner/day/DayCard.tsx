import { StyleSheet, View } from 'react-native';
import type { PlannedDay } from '../../../catalog/plannedDay';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { FadeInView } from '../../../ui/FadeInView';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useDayValue, useLiveDayValue, usePlanValue } from '../state/usePlan';
import { DayCardFooter } from './DayCardFooter';
import { DaylightAlerts } from './DaylightAlerts';
import { DaylightBar } from './DaylightBar';
import { DAY_CARD_PADDING, DAY_SELECTION_DURATION_MS, DAY_TEXT_INDENT } from './dayMetrics';
import { DaySummary } from './DaySummary';
import { StopList } from './StopList';

function LiveDaylight({ dayNumber }: { dayNumber: number }) {
  const schedule = useLiveDayValue(dayNumber, (day) => day.schedule);
  return (
    <>
      <View style={styles.daylight}>
        <DaylightBar schedule={schedule} dayNumber={dayNumber} />
      </View>
      <DaylightAlerts
        minutesBeforeSunrise={schedule.minutesBeforeSunrise}
        minutesAfterSunset={schedule.minutesAfterSunset}
      />
    </>
  );
}

function chooseHint({ stops, legs, isLayDay, hasUncheckedLeg }: PlannedDay): string | null {
  const [start] = stops;
  if (hasUncheckedLeg) return 'Land is not checked outside or between the 16 cruising grounds.';
  if (!start || legs.length > 0) return null;
  if (isLayDay) return `The boat stays at ${start.displayName}. Tap the chart to add a stop.`;
  return `Starts at ${start.displayName}. Tap the chart to add the next stop.`;
}

/** The selected day, expanded. */
export function DayCard() {
  const dayNumber = usePlanValue(({ selectedDay }) => selectedDay.dayNumber);
  const dayId = useDayValue(dayNumber, ({ day }) => day.id);
  const note = useDayValue(dayNumber, ({ day }) => day.note);
  const hasWaypoints = useDayValue(dayNumber, ({ day }) => day.waypoints.length > 0);
  const hasDaylight = useDayValue(dayNumber, ({ calendar, legs }) => calendar !== null && legs.length > 0);
  const hint = useDayValue(dayNumber, chooseHint);
  return (
    <Card testID="day-card" style={styles.card}>
      <DaySummary dayNumber={dayNumber} isExpanded />
      <FadeInView durationMs={DAY_SELECTION_DURATION_MS}>
        {hasDaylight && <LiveDaylight dayNumber={dayNumber} />}
        {hasWaypoints && (
          <>
            <Divider style={styles.divider} />
            <StopList />
          </>
        )}
        {hint !== null && (
          <Text variant="footnote" color="textSecondary" style={styles.hint}>
            {hint}
          </Text>
        )}
        <Divider style={styles.divider} />
        <DayCardFooter dayId={dayId} dayNumber={dayNumber} note={note} />
      </FadeInView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xxs },
  daylight: { paddingHorizontal: DAY_CARD_PADDING, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  divider: { marginHorizontal: DAY_CARD_PADDING },
  hint: { paddingLeft: DAY_TEXT_INDENT, paddingRight: DAY_CARD_PADDING, paddingBottom: spacing.md },
});
