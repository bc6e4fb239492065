import { useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import type { Day } from '../../../domain/voyage';
import { useDisplaySettings } from '../../../ui/displaySettings';
import { spacing } from '../../../ui/theme';
import { usePlannerState } from '../state/plannerState';

type ListGeometry = { scrollOffset: number; listHeight: number; cardFrame: LayoutRectangle | null };

function hasAppendedWaypoint(previousDay: Day, day: Day): boolean {
  return (
    day.waypoints.length > previousDay.waypoints.length && day.waypoints.at(-1)?.id !== previousDay.waypoints.at(-1)?.id
  );
}

/** Scrolls the day list to a newly selected day's card, and to its last row when a waypoint is appended. */
export function useSelectedDayScroll() {
  const { plan } = usePlannerState();
  const { isMotionReduced } = useDisplaySettings();
  const scrollRef = useRef<ScrollView>(null);
  const geometryRef = useRef<ListGeometry>({ scrollOffset: 0, listHeight: 0, cardFrame: null });
  const revealedDayRef = useRef<Day | null>(null);

  // The list and the card report their first layout in either order.
  function revealCard(measuredGeometry: Partial<ListGeometry>) {
    const { scrollOffset, listHeight, cardFrame } = Object.assign(geometryRef.current, measuredGeometry);
    if (!cardFrame || listHeight === 0) return;
    const selectedDay = plan.getValue().selectedDay.day;
    const previousDay = revealedDayRef.current;
    revealedDayRef.current = selectedDay;
    const offsetShowingBottom = Math.max(scrollOffset, cardFrame.y + cardFrame.height + spacing.xs - listHeight);
    const animated = previousDay !== null && !isMotionReduced;

    if (previousDay?.id !== selectedDay.id) {
      scrollRef.current?.scrollTo({ y: Math.min(cardFrame.y, offsetShowingBottom), animated });
    } else if (hasAppendedWaypoint(previousDay, selectedDay)) {
      scrollRef.current?.scrollTo({ y: offsetShowingBottom, animated });
    }
  }

  return {
    scrollRef,
    handleCardLayout: ({ nativeEvent }: LayoutChangeEvent) => revealCard({ cardFrame: nativeEvent.layout }),
    handleListLayout: ({ nativeEvent }: LayoutChangeEvent) => revealCard({ listHeight: nativeEvent.layout.height }),
    handleListScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      geometryRef.current.scrollOffset = nativeEvent.contentOffset.y;
    },
  };
}
