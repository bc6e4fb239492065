import { StyleSheet, View } from 'react-native';
import { describeDuration, formatClockTime, formatShortDuration } from '../../../domain/format';
import { SegmentedControl, type Segment } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

const SEGMENTS: Segment<number>[] = [
  { value: 0, label: 'None' },
  ...[30, 60, 120, 180].map((value) => ({
    value,
    label: formatShortDuration(value),
    accessibilityLabel: describeDuration(value),
  })),
];

type TimeAshorePickerProps = { arrivalMinuteOfDay: number; minutes: number; onChange: (minutes: number) => void };

export function TimeAshorePicker({ arrivalMinuteOfDay, minutes, onChange }: TimeAshorePickerProps) {
  const leaveText = minutes > 0 ? ` · leave ${formatClockTime(arrivalMinuteOfDay + minutes)}` : '';
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="sectionHeader" color="textSecondary">
          Time ashore
        </Text>
        <Text variant="footnote" color="textSecondary">
          {`Arrive ${formatClockTime(arrivalMinuteOfDay)}${leaveText}`}
        </Text>
      </View>
      <SegmentedControl accessibilityLabel="Time ashore" segments={SEGMENTS} value={minutes} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
