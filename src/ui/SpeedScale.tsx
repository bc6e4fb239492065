import { memo } from 'react';
import { View, type DimensionValue } from 'react-native';
import { UNITS, type UnitSystem } from '../domain/format';
import { MAX_SPEED_KNOTS, MIN_SPEED_KNOTS, SPEED_STEP_KNOTS } from '../domain/voyage';
import { Text } from './Text';
import { createStyles } from './theme';

const SPEED_RANGE_KNOTS = MAX_SPEED_KNOTS - MIN_SPEED_KNOTS;
const TICK_COUNT = SPEED_RANGE_KNOTS / SPEED_STEP_KNOTS + 1;
const LABEL_WIDTH = 24;
const LABELLED_SPEEDS: Record<UnitSystem, number[]> = {
  nautical: [2, 4, 6, 8, 10, 12, 15],
  statute: [3, 6, 9, 12, 15, 17],
};

function getLabelOffset(speed: number, unit: UnitSystem): DimensionValue {
  return `${(100 * (speed / UNITS[unit].perNm - MIN_SPEED_KNOTS)) / SPEED_RANGE_KNOTS}%`;
}

/** The graduations under the speed slider: one tick per step. */
export const SpeedScale = memo(function SpeedScale({ unit }: { unit: UnitSystem }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.scale}>
      {Array.from({ length: TICK_COUNT }, (_, index) => (
        <View key={index} style={[styles.tick, index % 2 === 0 && styles.majorTick]} />
      ))}
      {LABELLED_SPEEDS[unit].map((speed) => (
        <Text
          key={`label-${speed}`}
          allowFontScaling={false}
          variant="scaleLabel"
          color="textSecondary"
          style={[styles.label, { left: getLabelOffset(speed, unit) }]}
        >
          {speed}
        </Text>
      ))}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  scale: { height: 24, flexDirection: 'row', justifyContent: 'space-between' },
  tick: { width: 1, height: 3, backgroundColor: colors.iconTertiary },
  majorTick: { height: 6 },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
}));
