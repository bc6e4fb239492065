import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Divider } from '../../../ui/Divider';
import { SlidingView } from '../../../ui/SlidingView';
import { spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { DayCard } from '../day/DayCard';
import { DAY_CARD_INSET, DAY_CARD_PADDING, DAY_SELECTION_DURATION_MS, DAY_TEXT_INDENT } from '../day/dayMetrics';
import { DaySummary } from '../day/DaySummary';
import { FirstDayCard } from '../day/FirstDayCard';
import { usePlannerLayout } from '../layout/usePlannerLayout';
import { usePlannerState } from '../state/plannerState';
import { useHasWaypoints, usePlanValue } from '../state/usePlan';
import { AddDayButton } from './AddDayButton';
import { CruisingGroundPicker } from './CruisingGroundPicker';
import { DayListFooter } from './DayListFooter';
import { DayStrip } from './DayStrip';
import { useSelectedDayScroll } from './useSelectedDayScroll';
import { VoyageHeader } from './VoyageHeader';

/** In a window shorter than this the header scrolls with the days, or it would leave them no room. */
const MIN_FIXED_HEADER_WINDOW_HEIGHT = 500;

/** The voyage header over every day, or with `isSelectedDayOnly` the day strip over the selected day. */
export function DayList({ isSelectedDayOnly = false }: { isSelectedDayOnly?: boolean }) {
  const dayCount = usePlanValue(({ days }) => days.length);
  const selectedDayNumber = usePlanValue(({ selectedDay }) => selectedDay.dayNumber);
  const hasNote = usePlanValue(({ selectedDay }) => selectedDay.day.note !== '');
  const hasWaypoints = useHasWaypoints();
  const { scrollRef, handleCardLayout, handleListLayout, handleListScroll } = useSelectedDayScroll();
  const { isTextVeryLarge } = useLayout();
  const { size } = usePlannerLayout();
  const { dayListMoveCount } = usePlannerState();
  const reportListMove = () => dayListMoveCount.setValue(dayListMoveCount.getValue() + 1);

  const header = isSelectedDayOnly ? <DayStrip /> : <VoyageHeader />;
  const isHeaderFixed = isSelectedDayOnly || (!isTextVeryLarge && size.height >= MIN_FIXED_HEADER_WINDOW_HEIGHT);
  const isVoyageEmpty = !hasWaypoints && dayCount === 1 && !hasNote;
  const dayNumbers = isSelectedDayOnly
    ? [selectedDayNumber]
    : Array.from({ length: dayCount }, (_, index) => index + 1);

  return (
    <>
      {isHeaderFixed && header}
      <ScrollView
        ref={scrollRef}
        testID="day-list"
        scrollEventThrottle={50}
        onLayout={handleListLayout}
        onScroll={(event) => {
          handleListScroll(event);
          reportListMove();
        }}
        onContentSizeChange={reportListMove}
      >
        {!isHeaderFixed && header}
        {dayNumbers.map((dayNumber) =>
          dayNumber === selectedDayNumber ? (
            <View key={`card-${dayNumber}`} onLayout={handleCardLayout} style={styles.inset}>
              {isVoyageEmpty ? <FirstDayCard /> : <DayCard />}
            </View>
          ) : (
            <SlidingView key={`summary-${dayNumber}`} durationMs={DAY_SELECTION_DURATION_MS}>
              {dayNumber > 1 && dayNumber !== selectedDayNumber + 1 && <Divider style={styles.divider} />}
              <DaySummary dayNumber={dayNumber} />
            </SlidingView>
          ),
        )}
        {isTextVeryLarge && !isSelectedDayOnly && (
          <View style={styles.inset}>
            <AddDayButton />
          </View>
        )}
        {!hasWaypoints && <CruisingGroundPicker />}
        {hasWaypoints && dayNumbers.includes(dayCount) && <DayListFooter />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: DAY_CARD_INSET, paddingVertical: spacing.xs },
  divider: { marginLeft: DAY_CARD_INSET + DAY_TEXT_INDENT, marginRight: DAY_CARD_INSET + DAY_CARD_PADDING },
});
