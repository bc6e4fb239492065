import AnchorIcon from 'lucide-react-native/icons/anchor';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemAt } from '../../../domain/collections';
import { formatClockTime, formatShortDuration } from '../../../domain/format';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { useLiveSchedule } from '../state/LiveScheduleProvider';
import { StopMarker } from './StopMarker';
import { WaypointRow } from './WaypointRow';

type ArrivalTimeProps = { dayNumber: number; legIndex: number; isOvernight: boolean };
// Every prop is a primitive, so an edit renders only the rows that it changes.
type ArrivalRowProps = ArrivalTimeProps & {
  waypointId: string;
  pinNumber: number;
  name: string;
  legText: string;
  description: string;
};

/** The only part of a row that renders during a slider gesture. */
function ArrivalTime({ dayNumber, legIndex, isOvernight }: ArrivalTimeProps) {
  const { arrivalMinuteOfDay, ashoreMinutes } = getItemAt(useLiveSchedule(dayNumber).legTimes, legIndex);
  return (
    <>
      <Text variant={isOvernight ? 'bodyStrong' : 'body'} color={isOvernight ? 'textPrimary' : 'textSecondary'}>
        {formatClockTime(arrivalMinuteOfDay)}
      </Text>
      {ashoreMinutes > 0 && (
        <Text variant="caption" color="textSecondary">
          {formatShortDuration(ashoreMinutes)} ashore
        </Text>
      )}
    </>
  );
}

export const ArrivalRow = memo(function ArrivalRow({
  waypointId,
  pinNumber,
  name,
  legText,
  description,
  ...timeProps
}: ArrivalRowProps) {
  const { isTextLarge } = useLayout();
  const { dayNumber, isOvernight } = timeProps;
  return (
    <WaypointRow waypointId={waypointId} description={description} isSwipeable>
      <StopMarker pinNumber={pinNumber} dayNumber={dayNumber} isFirst={false} isLast={isOvernight} />
      <View style={[styles.content, !isTextLarge && styles.columns]}>
        <View style={styles.flexible}>
          <View style={styles.nameLine}>
            <Text variant="bodyStrong" style={styles.flexible}>
              {name}
            </Text>
            {isOvernight && <Icon glyph={AnchorIcon} color="textSecondary" size={sizes.inlineIcon} />}
          </View>
          <Text variant="footnote" color="textSecondary">
            {legText}
          </Text>
        </View>
        <View style={isTextLarge ? styles.largeTextTimes : styles.times}>
          <ArrivalTime {...timeProps} />
        </View>
      </View>
    </WaypointRow>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: spacing.xs },
  columns: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  flexible: { flexShrink: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  largeTextTimes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
  times: { alignItems: 'flex-end', gap: spacing.xxs },
});
