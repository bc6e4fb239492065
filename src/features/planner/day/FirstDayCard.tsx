import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Card } from '../../../ui/Card';
import { getDayColor, spacing, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useCommands } from '../editing/CommandsProvider';
import { DAY_CARD_PADDING } from './dayMetrics';
import { DaySummary } from './DaySummary';

/** The only day of a voyage that has nothing in it yet, with a sketch of a route that opens the search. */
export function FirstDayCard() {
  const { scheme, colors } = useTheme();
  const { startActivity } = useCommands();
  const { fill } = getDayColor(1, scheme);
  return (
    <Card testID="day-card" style={styles.card}>
      <View style={styles.summary}>
        <DaySummary dayNumber={1} isExpanded />
      </View>
      <Touchable
        accessibilityLabel="Add waypoint"
        onPress={(anchor) => startActivity({ kind: 'search', purpose: { kind: 'add' }, anchor })}
      >
        <Svg width={104} height={44}>
          <Path
            d="M9 30L52 13L96 28"
            fill="none"
            stroke={colors.iconTertiary}
            strokeWidth={1.2}
            strokeDasharray="2 4"
          />
          <Circle cx={9} cy={30} r={6} fill={colors.surfaceRaised} stroke={fill} strokeWidth={2.2} />
          <Circle cx={52} cy={13} r={5} fill={colors.surfaceRaised} stroke={colors.iconTertiary} strokeWidth={1.4} />
          <Circle cx={96} cy={28} r={5} fill={colors.surfaceRaised} stroke={colors.iconTertiary} strokeWidth={1.4} />
        </Svg>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingVertical: spacing.xs,
    paddingRight: DAY_CARD_PADDING,
  },
  summary: { flex: 1 },
});
