import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeSpeed, formatSpeed, type UnitSystem } from '../domain/format';
import { MAX_SPEED_KNOTS, MIN_SPEED_KNOTS, snapSpeed, SPEED_STEP_KNOTS } from '../domain/voyage';
import { IconButton } from './IconButton';
import { Metric } from './Metric';
import { ADJUST_ACTIONS } from './screenReader';
import { SpeedScale } from './SpeedScale';
import { Text } from './Text';
import { sizes, spacing, useTheme } from './theme';
import { useLayout } from './useLayout';
import { useStableCallback } from './useStableCallback';

/** The system thumb. Its centre stops half of this short of each end of the track. */
const THUMB_SIZE = 28;
const STEPPER_DIAMETER = 52;

type SpeedTrackProps = {
  speedKnots: number;
  unit: UnitSystem;
  /** Called at every step of a gesture. */
  onPreview: (speedKnots: number) => void;
  /** Called once, at the end of a gesture. */
  onCommit: (speedKnots: number) => void;
};
type SpeedSliderProps = SpeedTrackProps & { accessibilityLabel: string; caption?: string };

/** The system slider moves its own thumb, so this does not render during a gesture. */
const SpeedTrack = memo(function SpeedTrack({ speedKnots, unit, onPreview, onCommit }: SpeedTrackProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.flexible}>
      <View style={styles.scale}>
        <SpeedScale unit={unit} />
      </View>
      <Slider
        testID="speed-slider"
        minimumValue={MIN_SPEED_KNOTS}
        maximumValue={MAX_SPEED_KNOTS}
        step={SPEED_STEP_KNOTS}
        value={speedKnots}
        minimumTrackTintColor={colors.primaryFill}
        maximumTrackTintColor={colors.separator}
        onValueChange={(value) => onPreview(snapSpeed(value))}
        onSlidingComplete={(value) => onCommit(snapSpeed(value))}
        style={styles.slider}
      />
    </View>
  );
});

/** The current speed beside its slider, which becomes a stepper at very large text sizes. */
export function SpeedSlider({ accessibilityLabel, caption, speedKnots, unit, onPreview, onCommit }: SpeedSliderProps) {
  const [speedAtGestureStart, setSpeedAtGestureStart] = useState<number | null>(null);
  const handlePreview = useStableCallback((newSpeedKnots: number) => {
    setSpeedAtGestureStart(speedAtGestureStart ?? speedKnots);
    onPreview(newSpeedKnots);
  });
  const handleCommit = useStableCallback((newSpeedKnots: number) => {
    setSpeedAtGestureStart(null);
    onCommit(newSpeedKnots);
  });
  const { isTextVeryLarge } = useLayout();
  const stepSpeed = (stepCount: number) => onCommit(snapSpeed(speedKnots + stepCount * SPEED_STEP_KNOTS));
  const metric = <Metric text={formatSpeed(speedKnots, unit)} />;

  if (isTextVeryLarge) {
    return (
      <View style={styles.row}>
        <View
          accessible
          accessibilityLabel={`${accessibilityLabel}, ${describeSpeed(speedKnots, unit)}`}
          style={styles.flexible}
        >
          {metric}
        </View>
        <IconButton
          icon={Minus}
          accessibilityLabel="Slower"
          diameter={STEPPER_DIAMETER}
          isDisabled={speedKnots <= MIN_SPEED_KNOTS}
          onPress={() => stepSpeed(-1)}
        />
        <IconButton
          icon={Plus}
          accessibilityLabel="Faster"
          diameter={STEPPER_DIAMETER}
          isDisabled={speedKnots >= MAX_SPEED_KNOTS}
          onPress={() => stepSpeed(1)}
        />
      </View>
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={describeSpeed(speedKnots, unit)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => stepSpeed(nativeEvent.actionName === 'increment' ? 1 : -1)}
      style={styles.row}
    >
      <View style={styles.reading}>
        {caption !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {caption}
          </Text>
        )}
        {metric}
      </View>
      <SpeedTrack
        speedKnots={speedAtGestureStart ?? speedKnots}
        unit={unit}
        onPreview={handlePreview}
        onCommit={handleCommit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  // Wide enough for "17.3 mph", so that the track does not move under the finger.
  reading: { minWidth: 84 },
  slider: { height: sizes.minTouchTarget, marginBottom: spacing.md },
  scale: { position: 'absolute', left: THUMB_SIZE / 2, right: THUMB_SIZE / 2, bottom: spacing.xxs },
});
