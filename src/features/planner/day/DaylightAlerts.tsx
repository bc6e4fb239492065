import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { describeDuration, formatShortDuration } from '../../../domain/format';
import type { DaySchedule } from '../../../domain/schedule';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { InlineAlert } from '../../../ui/InlineAlert';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useCommands } from '../editing/CommandsProvider';

function DaylightAlert({ icon, minutes, relation }: { icon: IconGlyph; minutes: number; relation: string }) {
  const { startActivity } = useCommands();
  return (
    <Touchable
      accessibilityLabel={`${describeDuration(minutes)} ${relation}`}
      accessibilityHint="Changes the departure time"
      onPress={(anchor) => startActivity({ kind: 'editDeparture', anchor })}
      style={styles.alert}
    >
      <InlineAlert isWarning icon={icon} message={`${formatShortDuration(minutes)} ${relation}`}>
        <Icon glyph={ChevronRight} color="warning" />
      </InlineAlert>
    </Touchable>
  );
}

export const DaylightAlerts = memo(function DaylightAlerts({
  minutesBeforeSunrise,
  minutesAfterSunset,
}: Pick<DaySchedule, 'minutesBeforeSunrise' | 'minutesAfterSunset'>) {
  return (
    <>
      {minutesBeforeSunrise > 0 && (
        <DaylightAlert icon={Sunrise} minutes={minutesBeforeSunrise} relation="before sunrise" />
      )}
      {minutesAfterSunset > 0 && <DaylightAlert icon={Moon} minutes={minutesAfterSunset} relation="after sunset" />}
    </>
  );
});

const styles = StyleSheet.create({ alert: { marginHorizontal: spacing.sm, marginBottom: spacing.sm } });
