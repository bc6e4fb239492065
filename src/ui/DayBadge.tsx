import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getDayColor, useTheme } from './theme';

export const PENNANT = { path: 'M2 1.5L32 4.6L26.6 13L32 21.4L2 24.5Z', width: 34, height: 26 } as const;

type DayBadgeProps = { dayNumber: number; width?: number; isHollow?: boolean };

/** The pennant that stands for a day. A lay day's is hollow. */
export const DayBadge = memo(function DayBadge({ dayNumber, width = PENNANT.width, isHollow = false }: DayBadgeProps) {
  const { scheme, colors } = useTheme();
  const { fill, numeral } = getDayColor(dayNumber, scheme);
  const scale = width / PENNANT.width;
  const height = PENNANT.height * scale;
  const numeralStyle = {
    color: isHollow ? colors.textPrimary : numeral,
    fontSize: Math.max(14 * scale, 10),
    lineHeight: height,
    right: 5 * scale,
  };
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 ${PENNANT.width} ${PENNANT.height}`}>
        <Path
          d={PENNANT.path}
          fill={isHollow ? 'none' : fill}
          stroke={fill}
          strokeWidth={isHollow ? 1.8 : 2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <Text allowFontScaling={false} style={[styles.numeral, numeralStyle]}>
        {dayNumber}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  numeral: { position: 'absolute', top: 0, left: 0, textAlign: 'center', fontWeight: '700' },
});
