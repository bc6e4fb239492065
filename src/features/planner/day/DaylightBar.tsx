import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path as SvgPath } from 'react-native-svg';
import { formatClockTime } from '../../../domain/format';
import type { DaySchedule } from '../../../domain/schedule';
import { buildDaylightPaths, DAYLIGHT_VIEW_BOX } from '../../../ui/daylightPaths';
import { Icon } from '../../../ui/Icon';
import { InlineAlert } from '../../../ui/InlineAlert';
import { Text } from '../../../ui/Text';
import { getDayColor, sizes, spacing, useTheme } from '../../../ui/theme';

// Four of the bar's paths depend on the sun alone, and need no render during a slider gesture.
const Path = memo(SvgPath);

type DaylightBarProps = { schedule: DaySchedule; dayNumber: number };

const DaylightGraphic = memo(function DaylightGraphic({ schedule, dayNumber }: DaylightBarProps) {
  const { scheme, colors } = useTheme();
  const { fill: dayFill } = getDayColor(dayNumber, scheme);
  const { daylight } = schedule;
  if (daylight?.kind !== 'normal') return null;
  const paths = buildDaylightPaths(schedule, { start: daylight.sunrise.minuteOfDay, end: daylight.sunset.minuteOfDay });
  const { width, height } = DAYLIGHT_VIEW_BOX;
  return (
    <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
      <Path d={paths.sunArea} fill={colors.daylightFill} fillOpacity={0.4} />
      <Path d={paths.underwayAreas} fill={dayFill} fillOpacity={0.16} />
      <Path d={paths.sunArc} fill="none" stroke={colors.daylightStroke} strokeWidth={0.8} />
      <Path d={paths.underwayArcs} fill="none" stroke={dayFill} strokeWidth={2} strokeLinecap="round" />
      <Path d={paths.nightTrack} fill={colors.nightFill} />
      <Path d={paths.dayTrack} fill={colors.daylightFill} />
      <Path d={paths.passageBar} fill={dayFill} fillOpacity={0.3} />
      <Path d={paths.underwayBars} fill={dayFill} />
      <Path d={paths.darkBars} fill={colors.warning} />
    </Svg>
  );
});

/** Shows the day's passage against its daylight. Without a start date it shows nothing. */
export function DaylightBar({ schedule, dayNumber }: DaylightBarProps) {
  const { daylight, departureMinuteOfDay, arrivalMinuteOfDay, minutesBeforeSunrise, minutesAfterSunset } = schedule;
  // The times render with the edit, and the drawing in a background render directly after it.
  const drawnSchedule = useDeferredValue(schedule);
  if (!daylight) return null;
  if (daylight.kind !== 'normal') {
    const isNight = daylight.kind === 'polarNight';
    return (
      <InlineAlert
        isWarning={isNight}
        icon={isNight ? Moon : Sun}
        message={isNight ? "The sun doesn't rise on this day" : "The sun doesn't set on this day"}
      />
    );
  }

  const sunrise = formatClockTime(daylight.sunrise.minuteOfDay);
  const sunset = formatClockTime(daylight.sunset.minuteOfDay);
  const arrival = formatClockTime(arrivalMinuteOfDay ?? departureMinuteOfDay);
  return (
    <View accessible accessibilityLabel={`Sunrise ${sunrise}, arrive ${arrival}, sunset ${sunset}`}>
      <DaylightGraphic schedule={drawnSchedule} dayNumber={dayNumber} />
      <View style={styles.icons}>
        <Icon glyph={Sunrise} color={minutesBeforeSunrise > 0 ? 'warning' : 'textSecondary'} size={sizes.smallIcon} />
        <Icon glyph={Sunset} color={minutesAfterSunset > 0 ? 'warning' : 'textSecondary'} size={sizes.smallIcon} />
      </View>
      <View style={styles.times}>
        <Text variant="footnote" color="textSecondary">
          {sunrise}
        </Text>
        <Text variant="footnote" color="textSecondary">
          <Text variant="footnoteStrong" color={minutesAfterSunset > 0 ? 'warning' : 'textPrimary'}>
            Arrive {arrival}
          </Text>
          {` · sunset ${sunset}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icons: {
    position: 'absolute',
    top: 6,
    left: spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
