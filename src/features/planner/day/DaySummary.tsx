import AnchorIcon from 'lucide-react-native/icons/anchor';
import { StyleSheet, View } from 'react-native';
import {
  describeDistance,
  describeDuration,
  formatCount,
  formatDayTitle,
  formatDistance,
  formatDuration,
  formatFullDate,
  formatWeekdayAndDay,
  type UnitSystem,
} from '../../../domain/format';
import { useSetting } from '../../../store/hooks';
import { DayBadge } from '../../../ui/DayBadge';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useLayout } from '../../../ui/useLayout';
import { useCommands } from '../editing/CommandsProvider';
import { useLiveSchedule } from '../state/LiveScheduleProvider';
import type { PlannedDay } from '../state/plannedDay';
import { DAY_CARD_INSET, DAY_CARD_PADDING, DAY_TEXT_INDENT } from './dayMetrics';
import { listDayWarnings } from './dayWarnings';

const formatLegCount = ({ legs }: PlannedDay) => (legs.length === 0 ? 'No legs yet' : formatCount(legs.length, 'leg'));

/** "Day 3 · Mon 18 · 3 legs". The day number is left out when it is already the title. */
function formatSubtitle(plannedDay: PlannedDay): string {
  const dayLabel = `Day ${plannedDay.dayNumber}`;
  const date = plannedDay.isoDate && formatWeekdayAndDay(plannedDay.isoDate);
  return [formatDayTitle(plannedDay) !== dayLabel && dayLabel, date, formatLegCount(plannedDay)]
    .filter(Boolean)
    .join(' · ');
}

function describeDay(plannedDay: PlannedDay, unit: UnitSystem): string {
  const { dayNumber, isoDate, legs, distanceNm, schedule, crossesLand } = plannedDay;
  const names = new Set([`Day ${dayNumber}`, formatDayTitle(plannedDay)]);
  const figures =
    legs.length === 0 ? [] : [describeDistance(distanceNm, unit), describeDuration(schedule.underwayMinutes)];
  const warnings = listDayWarnings(schedule, crossesLand).map(({ text }) => text);
  return [...names, isoDate && formatFullDate(isoDate), formatLegCount(plannedDay), ...figures, ...warnings]
    .filter(Boolean)
    .join(', ');
}

function UnderwayTime({ dayNumber }: { dayNumber: number }) {
  return (
    <Text variant="footnote" color="textSecondary">
      {formatDuration(useLiveSchedule(dayNumber).underwayMinutes)}
    </Text>
  );
}

function WarningLine({ plannedDay }: { plannedDay: PlannedDay }) {
  const warnings = listDayWarnings(useLiveSchedule(plannedDay.dayNumber), plannedDay.crossesLand);
  return (
    <View style={styles.warningLine}>
      {warnings.map(({ icon, text }) => (
        <View key={text} style={styles.warning}>
          <Icon glyph={icon} color="warning" size={sizes.inlineIcon} />
          <Text variant="footnoteMedium" color="warning" style={styles.flexibleText}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A collapsed day, or with `isExpanded` the header of the selected day's card. A press selects and frames the day. */
export function DaySummary({ plannedDay, isExpanded = false }: { plannedDay: PlannedDay; isExpanded?: boolean }) {
  const { selectDay } = useCommands();
  const { isTextLarge } = useLayout();
  const unit = useSetting('unit');
  const { day, dayNumber, legs, distanceNm, isLayDay } = plannedDay;
  return (
    <Touchable
      accessibilityLabel={describeDay(plannedDay, unit)}
      aria-expanded={isExpanded}
      onPress={() => selectDay(day.id)}
      style={[styles.summary, !isExpanded && styles.collapsed]}
    >
      <View style={[styles.row, isTextLarge && styles.largeTextRow]}>
        <DayBadge dayNumber={dayNumber} isHollow={isLayDay} />
        <View style={[styles.content, isTextLarge && styles.largeTextContent]}>
          <View style={styles.flexibleText}>
            <Text variant="title3">{formatDayTitle(plannedDay)}</Text>
            <Text variant="footnote" color="textSecondary">
              {formatSubtitle(plannedDay)}
            </Text>
          </View>
          {legs.length > 0 && (
            <View style={isTextLarge ? styles.largeTextFigures : styles.figures}>
              <Text variant="bodyStrong">{formatDistance(distanceNm, unit)}</Text>
              <UnderwayTime dayNumber={dayNumber} />
            </View>
          )}
        </View>
        {isLayDay && <Icon glyph={AnchorIcon} color="textSecondary" />}
      </View>
      {!isExpanded && <WarningLine plannedDay={plannedDay} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.sm },
  collapsed: { marginHorizontal: DAY_CARD_INSET },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: DAY_CARD_PADDING },
  largeTextRow: { alignItems: 'flex-start' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  largeTextContent: { flexDirection: 'column', alignItems: 'stretch' },
  flexibleText: { flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
  largeTextFigures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
  warningLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingLeft: DAY_TEXT_INDENT },
  warning: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxs },
});
