import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findStop } from '../../../domain/voyage';
import { Chip } from '../../../ui/Chip';
import { DayBadge } from '../../../ui/DayBadge';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { useCommands } from '../editing/CommandsProvider';
import type { SearchPurpose } from '../state/plannerState';
import { usePlan } from '../state/usePlan';

const MAX_LISTED_STOP_COUNT = 2;

function SelectedDayTarget() {
  const { days, selectedDay } = usePlan();
  const { addDay, selectDay } = useCommands();
  const { isTextLarge } = useLayout();
  const { dayNumber, stops } = selectedDay;
  const nextDay = days[dayNumber];
  const latestNames = stops.slice(-MAX_LISTED_STOP_COUNT).map((stop) => stop.displayName);
  return (
    <View style={[styles.target, !isTextLarge && styles.row]}>
      {!isTextLarge && <DayBadge dayNumber={dayNumber} width={28} />}
      <View accessible style={!isTextLarge && styles.summary}>
        <Text variant="footnoteStrong">Adding to Day {dayNumber}</Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
          {latestNames.join(' → ') || 'Begin with your base'}
        </Text>
      </View>
      {stops.length > 0 && (
        <Chip label="Next day" tone="secondary" onPress={() => (nextDay ? selectDay(nextDay.day.id) : addDay())} />
      )}
    </View>
  );
}

/** Says what choosing a result will do. */
export const SearchTarget = memo(function SearchTarget({ purpose }: { purpose: SearchPurpose }) {
  const { route } = usePlan();
  if (purpose.kind === 'add') return <SelectedDayTarget />;
  const name = findStop(route, purpose.waypointId)?.displayName;
  return (
    <Text variant="footnoteStrong" style={styles.target}>
      {purpose.kind === 'insert' ? `Insert a waypoint before ${name}` : `Move ${name} to…`}
    </Text>
  );
});

const styles = StyleSheet.create({
  target: { paddingTop: spacing.sm, paddingLeft: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52 },
  summary: { flex: 1 },
});
