import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../../domain/format';
import type { DaySchedule } from '../../../domain/schedule';
import { Icon } from '../../../ui/Icon';
import { InlineAlert } from '../../../ui/InlineAlert';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { DaylightGraphic } from './DaylightGraphic';

const SunIcons = memo(function SunIcons({ isEarly, isLate }: { isEarly: boolean; isLate: boolean }) {
  return (
    <View style={styles.icons}>
      <Icon glyph={Sunrise} color={isEarly ? 'warning' : 'textSecondary'} size={sizes.smallIcon} />
      <Icon glyph={Sunset} color={isLate ? 'warning' : 'textSecondary'} size={sizes.smallIcon} />
    </View>
  );
});

/** Shows the day's passage against its daylight. Without a start date it shows nothing. */
export function DaylightBar({ schedule, dayNumber }: { schedule: DaySchedule; dayNumber: number }) {
  const { daylight, departureMinuteOfDay, arrivalMinuteOfDay, minutesBeforeSunrise, minutesAfterSunset } = schedule;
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
      <DaylightGraphic schedule={schedule} dayNumber={dayNumber} />
      <SunIcons isEarly={minutesBeforeSunrise > 0} isLate={minutesAfterSunset > 0} />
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
