import { StyleSheet, View } from 'react-native';
import { formatDistance, formatDuration } from '../../../domain/format';
import { calculateDurationMinutes } from '../../../domain/schedule';
import { useSetting } from '../../../store/hooks';
import { Divider } from '../../../ui/Divider';
import { spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { DaySummary } from '../day/DaySummary';
import { usePlan } from '../state/usePlan';
import { DayStrip } from './DayStrip';
import { VoyageTitle } from './VoyageTitle';

export function CollapsedSheetContent() {
  const { voyage, route, selectedDay } = usePlan();
  const { isTextLarge } = useLayout();
  const distance = formatDistance(route.distanceNm, useSetting('unit'));
  const duration = formatDuration(calculateDurationMinutes(route.distanceNm, voyage.speedKnots));
  return (
    <View style={styles.content}>
      <VoyageTitle detail={`${distance} · ${duration}`} isSingleLine />
      <DayStrip />
      {!isTextLarge && (
        <View>
          <Divider style={styles.divider} />
          <DaySummary dayNumber={selectedDay.dayNumber} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs + spacing.xxs },
  divider: { marginHorizontal: spacing.xl },
});
