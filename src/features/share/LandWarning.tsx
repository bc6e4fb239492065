import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { checkLegForLand } from '../../catalog';
import type { Leg } from '../../domain/voyage';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles, radii, sizes, spacing } from '../../ui/theme';

const MAX_LISTED_DAY_COUNT = 4;

function formatDays(dayNumbers: readonly number[]): string {
  if (dayNumbers.length > MAX_LISTED_DAY_COUNT) return `on ${dayNumbers.length} days`;
  return `on ${dayNumbers.length === 1 ? 'day' : 'days'} ${dayNumbers.join(', ')}`;
}

/** Repeats the planner's warning for the legs on the card. */
export const LandWarning = memo(function LandWarning({ legs }: { legs: readonly Leg[] }) {
  const styles = useStyles();
  const crossingLegs = legs.filter((leg) => checkLegForLand(leg).status === 'crossesLand');
  if (crossingLegs.length === 0) return null;
  const dayNumbers = [...new Set(crossingLegs.map((leg) => leg.to.dayNumber))];
  return (
    <View accessible accessibilityRole="alert" style={styles.warning}>
      <Icon glyph={TriangleAlert} color="warning" size={sizes.smallIcon} />
      <Text variant="footnote" color="warning" style={styles.text}>
        <Text variant="footnoteStrong" color="warning">
          Leg crosses land
        </Text>{' '}
        {formatDays(dayNumbers)}
      </Text>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  warning: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.thumbnail,
    borderCurve: 'continuous',
    backgroundColor: colors.warningFill,
  },
  text: { flexShrink: 1 },
}));
