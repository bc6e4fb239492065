import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getDayColor, radii, spacing, useTheme } from '../../../ui/theme';
import { DAY_GUTTER_WIDTH } from './dayMetrics';

type StopMarkerProps = { pinNumber: number; dayNumber: number; isFirst: boolean; isLast: boolean };

/** A row's numbered circle, joined by a line to the rows above and below. The day's start is hollow. */
export const StopMarker = memo(function StopMarker({ pinNumber, dayNumber, isFirst, isLast }: StopMarkerProps) {
  const { scheme, colors } = useTheme();
  const { fill, numeral } = getDayColor(dayNumber, scheme);
  const lineStyle = { backgroundColor: fill };
  return (
    <View aria-hidden style={styles.column}>
      <View style={[styles.line, !isFirst && lineStyle]} />
      <View style={[styles.circle, { borderColor: fill }, !isFirst && lineStyle]}>
        <Text
          allowFontScaling={false}
          style={[
            styles.numeral,
            pinNumber >= 100 && styles.threeDigitNumeral,
            { color: isFirst ? colors.textPrimary : numeral },
          ]}
        >
          {pinNumber}
        </Text>
      </View>
      <View style={[styles.line, !isLast && lineStyle]} />
    </View>
  );
});

const styles = StyleSheet.create({
  column: { width: DAY_GUTTER_WIDTH, alignSelf: 'stretch', alignItems: 'center', gap: spacing.xxs },
  line: { flex: 1, width: 2 },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.capsule,
  },
  numeral: { fontSize: 12, fontWeight: '700' },
  threeDigitNumeral: { fontSize: 10 },
});
