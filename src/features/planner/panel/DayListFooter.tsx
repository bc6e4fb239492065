import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../../domain/format';
import { getBaseStatus, MAX_WAYPOINT_COUNT } from '../../../domain/voyage';
import { useSetting } from '../../../store/hooks';
import { Chip } from '../../../ui/Chip';
import { Icon } from '../../../ui/Icon';
import { InlineAlert } from '../../../ui/InlineAlert';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { DAY_CARD_INSET } from '../day/dayMetrics';
import { useCommands } from '../editing/CommandsProvider';
import { usePlan } from '../state/usePlan';

export function DayListFooter() {
  const { route } = usePlan();
  const { returnToBase } = useCommands();
  const unit = useSetting('unit');
  const baseStatus = getBaseStatus(route);
  return (
    <View style={styles.footer}>
      {baseStatus.status === 'endsAway' && (
        <InlineAlert icon={House} message={`Ends ${formatDistance(baseStatus.distanceNm, unit)} from base`}>
          <Chip label="Return to base" tone="primary" onPress={returnToBase} />
        </InlineAlert>
      )}
      {baseStatus.status === 'endsAtBase' && (
        <View style={styles.status}>
          <Icon glyph={CircleCheck} color="success" size={sizes.smallIcon} />
          <Text variant="footnote" color="textSecondary">
            Ends at base
          </Text>
        </View>
      )}
      <Text variant="caption" color="textSecondary" style={styles.count}>
        {route.stops.length} of {MAX_WAYPOINT_COUNT} waypoints · Bearings are true
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: DAY_CARD_INSET, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.iconGap,
    paddingTop: spacing.xs,
  },
  count: { textAlign: 'center' },
});
