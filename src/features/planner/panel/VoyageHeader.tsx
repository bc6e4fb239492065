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
import { useLiveSpeed } from '../state/LiveScheduleProvider';
import { usePlan } from '../state/PlanProvider';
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

function UnderwayTotal({ distanceNm }: { distanceNm: number }) {
  const minutes = calculateDurationMinutes(distanceNm, useLiveSpeed());
  return <Total label="Underway" text={formatDuration(minutes)} description={describeDuration(minutes)} />;
}

export function VoyageHeader() {
  const { voyage, route } = usePlan();
  const { isTextVeryLarge } = useLayout();
  const unit = useSetting('unit');
  return (
    <View>
      <VoyageTitle detail={voyage.startDate === null ? null : formatCount(voyage.days.length, 'day')} />
      <View style={styles.totalsRow}>
        <View style={styles.totals}>
          <Total
            label="Distance"
            text={formatDistance(route.distanceNm, unit)}
            description={describeDistance(route.distanceNm, unit)}
          />
          <UnderwayTotal distanceNm={route.distanceNm} />
        </View>
        {!isTextVeryLarge && <AddDayButton />}
      </View>
      <HeaderDivider style={styles.divider} />
    </View>
  );
}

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
