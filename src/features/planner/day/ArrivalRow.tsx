import AnchorIcon from 'lucide-react-native/icons/anchor';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlannedDay } from '../../../catalog/plannedDay';
import { getItemAt } from '../../../domain/collections';
import { formatClockTime, formatLeg, formatShortDuration } from '../../../domain/format';
import { useSetting } from '../../../store/hooks';
import { Icon } from '../../../ui/Icon';
import { SlidingView } from '../../../ui/SlidingView';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { useDayValue, useLiveDayValue } from '../state/usePlan';
import { ROW_COLLAPSE_DURATION_MS } from './dayMetrics';
import { LiveDayText } from './LiveDayText';
import { StopMarker } from './StopMarker';
import { WaypointRow } from './WaypointRow';

type ArrivalDetailsProps = {
  pinNumber: number;
  dayNumber: number;
  legIndex: number;
  name: string;
  ashoreMinutes: number;
};
// Every prop is a primitive, so an edit renders only the rows that it changes.
type ArrivalRowProps = ArrivalDetailsProps & { waypointId: string; description: string };

function ArrivalDetails({ pinNumber, dayNumber, legIndex, name, ashoreMinutes }: ArrivalDetailsProps) {
  const isOvernight = useDayValue(dayNumber, ({ legs }) => legIndex === legs.length - 1);
  const isAfterSunset = useLiveDayValue(dayNumber, ({ schedule }) => isOvernight && schedule.minutesAfterSunset > 0);
  const arrivalColor = isOvernight ? 'textPrimary' : 'textSecondary';
  const { isTextLarge } = useLayout();
  const unit = useSetting('unit');

  function formatLegText({ legs }: PlannedDay): string {
    const leg = getItemAt(legs, legIndex);
    return formatLeg(leg, unit) + (leg.isDetour ? ' · around land' : '');
  }

  const formatArrival = ({ schedule }: PlannedDay) =>
    formatClockTime(getItemAt(schedule.legTimes, legIndex).arrivalMinuteOfDay);

  return (
    <>
      <StopMarker pinNumber={pinNumber} dayNumber={dayNumber} isFirst={false} isLast={isOvernight} />
      <View style={[styles.content, !isTextLarge && styles.columns]}>
        <View style={styles.flexible}>
          <View style={styles.nameLine}>
            <Text variant="bodyStrong" style={styles.flexible}>
              {name}
            </Text>
            {isOvernight && <Icon glyph={AnchorIcon} color="textSecondary" size={sizes.inlineIcon} />}
          </View>
          <LiveDayText variant="footnote" color="textSecondary" dayNumber={dayNumber} formatText={formatLegText} />
        </View>
        <View style={isTextLarge ? styles.largeTextTimes : styles.times}>
          <LiveDayText
            variant={isOvernight ? 'bodyStrong' : 'body'}
            color={isAfterSunset ? 'warning' : arrivalColor}
            dayNumber={dayNumber}
            formatText={formatArrival}
          />
          {ashoreMinutes > 0 && (
            <Text variant="caption" color="textSecondary">
              {formatShortDuration(ashoreMinutes)} ashore
            </Text>
          )}
        </View>
      </View>
    </>
  );
}

export const ArrivalRow = memo(function ArrivalRow({ waypointId, description, ...detailsProps }: ArrivalRowProps) {
  return (
    <SlidingView durationMs={ROW_COLLAPSE_DURATION_MS}>
      <WaypointRow waypointId={waypointId} description={description} isSwipeable>
        <ArrivalDetails {...detailsProps} />
      </WaypointRow>
    </SlidingView>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: spacing.xs },
  columns: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  flexible: { flexShrink: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
  largeTextTimes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
  times: { alignItems: 'flex-end', gap: spacing.xxs },
});
