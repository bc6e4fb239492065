import { StyleSheet, View } from 'react-native';
import {
  describeDistance,
  describeDuration,
  describeSpeed,
  formatCount,
  formatDistance,
  formatDuration,
  formatSpeed,
} from '../../domain/format';
import { calculateDurationMinutes } from '../../domain/schedule';
import { useSetting } from '../../store/hooks';
import { HeaderDivider } from '../../ui/Divider';
import { Metric } from '../../ui/Metric';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import type { ItineraryPreview } from './itineraryPreview';

type FigureProps = { text: string; caption: string; accessibilityLabel: string };

function Figure({ text, caption, accessibilityLabel }: FigureProps) {
  return (
    <View accessible accessibilityLabel={accessibilityLabel}>
      <Metric text={text} />
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

export function ItineraryHeader({ preview: { itinerary, route, area, baseName } }: { preview: ItineraryPreview }) {
  const { isTextLarge } = useLayout();
  const unit = useSetting('unit');
  const speedKnots = useSetting('defaultSpeedKnots');
  const durationMinutes = calculateDurationMinutes(route.distanceNm, speedKnots);
  const longestDayNm = Math.max(...route.days.map((dayRoute) => dayRoute.distanceNm));
  return (
    <View>
      <Text variant="sectionHeader" color="textSecondary">
        {`${area} · ${formatCount(route.days.length, 'day')} from ${baseName}`}
      </Text>
      {/* Scaled up, the large title would break "Whitsundays" across two lines. */}
      <Text accessibilityRole="header" variant="title2" style={!isTextLarge && styles.largeTitle}>
        {itinerary.destination}
      </Text>
      <View style={styles.figures}>
        <Figure
          text={formatDistance(route.distanceNm, unit)}
          caption="Distance"
          accessibilityLabel={`Distance, ${describeDistance(route.distanceNm, unit)}`}
        />
        <Figure
          text={formatDuration(durationMinutes)}
          caption={`Underway at ${formatSpeed(speedKnots, unit)}`}
          accessibilityLabel={`Underway at ${describeSpeed(speedKnots, unit)}, ${describeDuration(durationMinutes)}`}
        />
        <Figure
          text={formatDistance(longestDayNm, unit)}
          caption="Longest day"
          accessibilityLabel={`Longest day, ${describeDistance(longestDayNm, unit)}`}
        />
      </View>
      <HeaderDivider />
    </View>
  );
}

const styles = StyleSheet.create({
  largeTitle: { fontSize: 31, lineHeight: 38 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
