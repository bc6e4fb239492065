import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Divider } from '../../../ui/Divider';
import { spacing } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { DayCard } from '../day/DayCard';
import { DAY_CARD_INSET, DAY_CARD_PADDING, DAY_TEXT_INDENT } from '../day/dayMetrics';
import { DaySummary } from '../day/DaySummary';
import { FirstDayCard } from '../day/FirstDayCard';
import { usePlannerLayout } from '../layout/usePlannerLayout';
import { usePlan } from '../state/usePlan';
import { CruisingGroundPicker } from './CruisingGroundPicker';
import { DayListFooter } from './DayListFooter';
import { DayStrip } from './DayStrip';
import { useSelectedDayScroll } from './useSelectedDayScroll';
import { VoyageHeader } from './VoyageHeader';

/** In a window shorter than this the header scrolls with the days, or it would leave them no room. */
const MIN_FIXED_HEADER_WINDOW_HEIGHT = 500;

/** The voyage header over every day, or with `isSelectedDayOnly` the day strip over the selected day. */
export function DayList({ isSelectedDayOnly = false }: { isSelectedDayOnly?: boolean }) {
  const { days, selectedDay, route } = usePlan();
  const { scrollRef, handleCardLayout, handleListLayout, handleListScroll } = useSelectedDayScroll(selectedDay.day);
  const { isTextVeryLarge } = useLayout();
  const { size } = usePlannerLayout();
  const header = isSelectedDayOnly ? <DayStrip /> : <VoyageHeader />;
  const isHeaderFixed = isSelectedDayOnly || (!isTextVeryLarge && size.height >= MIN_FIXED_HEADER_WINDOW_HEIGHT);
  const isVoyageEmpty = route.stops.length === 0 && days.length === 1 && selectedDay.day.note === '';
  const listedDays = isSelectedDayOnly ? [selectedDay] : days;

  return (
    <>
      {isHeaderFixed && header}
      <ScrollView
        ref={scrollRef}
        testID="day-list"
        scrollEventThrottle={50}
        onLayout={handleListLayout}
        onScroll={handleListScroll}
      >
        {!isHeaderFixed && header}
        {listedDays.map((day, index) =>
          day === selectedDay ? (
            <View key={day.day.id} onLayout={handleCardLayout} style={styles.card}>
              {isVoyageEmpty ? <FirstDayCard plannedDay={day} /> : <DayCard plannedDay={day} />}
            </View>
          ) : (
            <Fragment key={day.day.id}>
              {index > 0 && days[index - 1] !== selectedDay && <Divider style={styles.divider} />}
              <DaySummary plannedDay={day} />
            </Fragment>
          ),
        )}
        {route.stops.length === 0 && <CruisingGroundPicker />}
        {route.stops.length > 0 && listedDays.at(-1) === days.at(-1) && <DayListFooter />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: DAY_CARD_INSET, paddingVertical: spacing.xs },
  divider: { marginLeft: DAY_CARD_INSET + DAY_TEXT_INDENT, marginRight: DAY_CARD_INSET + DAY_CARD_PADDING },
});
