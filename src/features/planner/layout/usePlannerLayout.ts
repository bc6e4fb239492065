import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../../ui/useLayout';
import { useObservable, useSelector } from '../../../ui/useObservable';
import { usePlannerState, type Activity } from '../state/plannerState';
import { calculatePlannerLayout, type PlannerLayout } from './plannerLayout';

const SHEET_LOWERING_ACTIVITIES: readonly Activity['kind'][] = ['editWaypoint', 'moveWaypoint', 'editDeparture'];

/** During these activities the panel's sheet is held collapsed, so that the chart shows. */
export function shouldLowerSheet(activity: Activity | null): boolean {
  return activity !== null && SHEET_LOWERING_ACTIVITIES.includes(activity.kind);
}

export function usePlannerLayout(): PlannerLayout {
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const { isWide, isTextLarge } = useLayout();
  const state = usePlannerState();
  const chosenDetent = useObservable(state.detent);
  const isLowered = useSelector(state.activity, (activity) => !isWide && shouldLowerSheet(activity));
  const detent = isLowered ? 'collapsed' : chosenDetent;
  return useMemo(
    () => calculatePlannerLayout({ size: { width, height }, safeArea, isWide, isTextLarge, detent }),
    [width, height, safeArea, isWide, isTextLarge, detent],
  );
}
