import AnchorIcon from 'lucide-react-native/icons/anchor';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayTitle, formatDistance, formatDuration } from '../../../domain/format';
import { useSetting } from '../../../store/hooks';
import { DayBadge } from '../../../ui/DayBadge';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useLayout } from '../../../ui/useLayout';
import { useCommands } from '../editing/CommandsProvider';
import { useDayValue } from '../state/usePlan';
import { DAY_CARD_INSET, DAY_CARD_PADDING } from './dayMetrics';
import { describeDay, formatDaySubtitle } from './daySummaryText';
import { DayWarningLine } from './DayWarningLine';
import { LiveDayText } from './LiveDayText';

const DayHeadline = memo(function DayHeadline({ dayNumber }: { dayNumber: number }) {
  const unit = useSetting('unit');
  const { isTextLarge } = useLayout();
  const title = useDayValue(dayNumber, formatDayTitle);
  const subtitle = useDayValue(dayNumber, formatDaySubtitle);
  const hasLegs = useDayValue(dayNumber, ({ legs }) => legs.length > 0);
  const isLayDay = useDayValue(dayNumber, (day) => day.isLayDay);
  return (
    <View style={[styles.row, isTextLarge && styles.largeTextRow]}>
      <DayBadge dayNumber={dayNumber} isHollow={isLayDay} />
      <View style={[styles.content, isTextLarge && styles.largeTextContent]}>
        <View style={styles.titles}>
          <Text variant="title3">{title}</Text>
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        {hasLegs && (
          <View style={isTextLarge ? styles.largeTextFigures : styles.figures}>
            <LiveDayText
              variant="bodyStrong"
              dayNumber={dayNumber}
              formatText={({ distanceNm }) => formatDistance(distanceNm, unit)}
            />
            <LiveDayText
              variant="footnote"
              color="textSecondary"
              dayNumber={dayNumber}
              formatText={({ schedule }) => formatDuration(schedule.underwayMinutes)}
            />
          </View>
        )}
      </View>
      {isLayDay && <Icon glyph={AnchorIcon} color="textSecondary" />}
    </View>
  );
});

type DaySummaryProps = { dayNumber: number; isExpanded?: boolean };

/** A collapsed day, or with `isExpanded` the header of the selected day's card. A press selects and frames the day. */
export const DaySummary = memo(function DaySummary({ dayNumber, isExpanded = false }: DaySummaryProps) {
  const { selectDay } = useCommands();
  const unit = useSetting('unit');
  const dayId = useDayValue(dayNumber, ({ day }) => day.id);
  const description = useDayValue(dayNumber, (day) => describeDay(day, unit));
  return (
    <Touchable
      accessibilityLabel={description}
      aria-expanded={isExpanded}
      onPress={() => selectDay(dayId)}
      style={[styles.summary, !isExpanded && styles.collapsed]}
    >
      <DayHeadline dayNumber={dayNumber} />
      {!isExpanded && <DayWarningLine dayNumber={dayNumber} />}
    </Touchable>
  );
});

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
  titles: { flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
  largeTextFigures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
});
