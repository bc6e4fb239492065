import { createContext, useMemo, type PropsWithChildren } from 'react';
import { getItemAt } from '../../../domain/collections';
import { buildRoute, moveWaypoint, type Voyage, type VoyageRoute } from '../../../domain/voyage';
import { useActiveVoyage, useStoredSelectedDayId } from '../../../store/hooks';
import { useObservable } from '../../../ui/useObservable';
import { useRequiredContext } from '../../../ui/useRequiredContext';
import { buildPlannedDay, type PlannedDay } from './plannedDay';
import { usePlannerState } from './plannerState';
import { findSelectedDayIndex } from './selectedDay';

/** All that the chart draws. It does not change with speed. */
type ChartedRoute = { route: VoyageRoute; selectedDayId: string };
export type Plan = { voyage: Voyage; route: VoyageRoute; days: PlannedDay[]; selectedDay: PlannedDay };

const ChartedRouteContext = createContext<ChartedRoute | null>(null);
const PlanContext = createContext<Plan | null>(null);

export const useChartedRoute = () => useRequiredContext(ChartedRouteContext, 'ChartedRouteContext');
export const usePlan = () => useRequiredContext(PlanContext, 'PlanContext');

/** Derives legs and schedules from the active voyage, with a dragged pin at its current position. */
export function PlanProvider({ children }: PropsWithChildren) {
  const voyage = useActiveVoyage();
  const draggedPin = useObservable(usePlannerState().draggedPin);
  const selectedDayIndex = findSelectedDayIndex(voyage, useStoredSelectedDayId(voyage.id));

  const shownDays = useMemo(
    () => (draggedPin ? moveWaypoint(voyage, draggedPin.waypointId, draggedPin.coordinate) : voyage).days,
    [draggedPin, voyage],
  );
  const route = useMemo(() => buildRoute(shownDays), [shownDays]);
  const days = useMemo(() => route.days.map((dayRoute) => buildPlannedDay(dayRoute, voyage)), [route, voyage]);
  const selectedDay = getItemAt(days, selectedDayIndex);
  const selectedDayId = selectedDay.day.id;

  const chartedRoute = useMemo(() => ({ route, selectedDayId }), [route, selectedDayId]);
  const plan = useMemo(() => ({ voyage, route, days, selectedDay }), [voyage, route, days, selectedDay]);
  return (
    <ChartedRouteContext value={chartedRoute}>
      <PlanContext value={plan}>{children}</PlanContext>
    </ChartedRouteContext>
  );
}
