import { View } from 'react-native';
import type { ItineraryDay } from '../../catalog';
import { describeDistance, describeDuration, formatDistance, formatDuration } from '../../domain/format';
import { calculateDurationMinutes } from '../../domain/schedule';
import { useSetting } from '../../store/hooks';
import { DayBadge } from '../../ui/DayBadge';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useLayout } from '../../ui/useLayout';

/** Without `onPress` the row is plain text. */
type ItineraryDayRowProps = { day: ItineraryDay; distanceNm: number; isSelected: boolean; onPress?: () => void };

export function ItineraryDayRow({ day, distanceNm, isSelected, onPress }: ItineraryDayRowProps) {
  const styles = useStyles();
  const { isTextLarge } = useLayout();
  const unit = useSetting('unit');
  const durationMinutes = calculateDurationMinutes(distanceNm, useSetting('defaultSpeedKnots'));
  const spokenFigures = `${describeDistance(distanceNm, unit)}, ${describeDuration(durationMinutes)}`;
  const rowProps = {
    accessibilityLabel: `Day ${day.index}, ${day.title}, ${spokenFigures}. ${day.notes}`,
    style: [styles.row, isSelected && styles.selected],
  };

  const content = (
    <>
      <DayBadge dayNumber={day.index} width={31} />
      <View style={styles.text}>
        <View style={!isTextLarge && styles.heading}>
          <Text variant="title3">{day.title}</Text>
          <Text variant="footnote" color="textSecondary">
            <Text variant="footnoteStrong">{formatDistance(distanceNm, unit)}</Text>
            {` · ${formatDuration(durationMinutes)}`}
          </Text>
        </View>
        <Text variant="footnote" color="textSecondary" style={styles.notes}>
          {day.notes}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      aria-selected={isSelected}
      accessibilityHint="Shows the day on the chart"
      onPress={onPress}
      {...rowProps}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The negative margin lets the selection's fill extend past the text on both sides.
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: -spacing.md,
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  selected: { backgroundColor: colors.controlFill },
  text: { flex: 1, gap: spacing.xxs },
  notes: { fontVariant: ['proportional-nums'] },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
