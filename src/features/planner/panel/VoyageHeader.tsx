import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeDistance,
  describeDuration,
  formatCount,
  formatDistance,
  formatDuration,
} from '../../../domain/format';
import { calculateDurationMinutes } from '../../../domain/schedule';
import { useSetting } from '../../../store/hooks';
import { HeaderDivider } from '../../../ui/Divider';
import { Metric } from '../../../ui/Metric';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { useLiveValue, usePlanValue } from '../state/usePlan';
import { AddDayButton } from './AddDayButton';
import { VoyageTitle } from './VoyageTitle';

function Total({ label, text, description }: { label: string; text: string; description: string }) {
  return (
    <View accessible accessibilityLabel={`${label}, ${description}`}>
      <Metric text={text} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

function DistanceTotal() {
  const distanceNm = useLiveValue(({ route }) => route.distanceNm);
  const unit = useSetting('unit');
  return (
    <Total label="Distance" text={formatDistance(distanceNm, unit)} description={describeDistance(distanceNm, unit)} />
  );
}

function UnderwayTotal() {
  const minutes = useLiveValue(({ route, speedKnots }) => calculateDurationMinutes(route.distanceNm, speedKnots));
  return <Total label="Underway" text={formatDuration(minutes)} description={describeDuration(minutes)} />;
}

export const VoyageHeader = memo(function VoyageHeader() {
  const dayCountText = usePlanValue(({ voyage, days }) => voyage.startDate && formatCount(days.length, 'day'));
  const { isTextVeryLarge } = useLayout();
  return (
    <View>
      <VoyageTitle detail={dayCountText} />
      <View style={styles.totalsRow}>
        <View style={styles.totals}>
          <DistanceTotal />
          <UnderwayTotal />
        </View>
        {!isTextVeryLarge && <AddDayButton />}
      </View>
      <HeaderDivider style={styles.divider} />
    </View>
  );
});

const styles = StyleSheet.create({
  // Touches pass through the totals to the target of the date above them.
  totalsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    pointerEvents: 'box-none',
  },
  totals: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, pointerEvents: 'none' },
  divider: { marginTop: spacing.xxs, marginLeft: spacing.xl, marginRight: spacing.lg },
});
