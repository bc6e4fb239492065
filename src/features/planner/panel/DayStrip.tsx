import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { DayBadge } from '../../../ui/DayBadge';
import { useDisplaySettings } from '../../../ui/displaySettings';
import { createStyles, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useCommands } from '../editing/CommandsProvider';
import { usePlan } from '../state/usePlan';
import { AddDayButton } from './AddDayButton';

/** Up to this many days leave room for the label of "Add day". */
const MAX_DAY_COUNT_WITH_LABEL = 4;
const LEADING_DAY_COUNT = 3;

/** One pennant per day, for choosing a day while the sheet is too low for the list. */
export function DayStrip() {
  const styles = useStyles();
  const { days, selectedDay } = usePlan();
  const { selectDay } = useCommands();
  const { isMotionReduced } = useDisplaySettings();
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = Math.max(selectedDay.dayNumber - 1 - LEADING_DAY_COUNT, 0) * sizes.minTouchTarget;

  useEffect(
    () => scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced }),
    [scrollOffset, isMotionReduced],
  );

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollTo({ x: scrollOffset, animated: false })}
        style={styles.days}
      >
        {days.map(({ day, dayNumber, isLayDay }) => (
          <Touchable
            key={day.id}
            accessibilityLabel={`Select day ${dayNumber}`}
            aria-selected={day === selectedDay.day}
            onPress={() => selectDay(day.id)}
            style={[styles.day, day === selectedDay.day && styles.selectedDay]}
          >
            <DayBadge dayNumber={dayNumber} width={28} isHollow={isLayDay} />
          </Touchable>
        ))}
      </ScrollView>
      <AddDayButton isCompact={days.length > MAX_DAY_COUNT_WITH_LABEL} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  days: { flexGrow: 0 },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field, borderCurve: 'continuous' },
  selectedDay: { borderWidth: 1.5, borderColor: colors.textPrimary, backgroundColor: colors.surfaceRaised },
}));
