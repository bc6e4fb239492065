import type { PlannedDay } from '../../../catalog/plannedDay';
import { getItemAt } from '../../../domain/collections';
import { useObservable, useSelector } from '../../../ui/useObservable';
import type { Figures, Plan } from './observePlan';
import { usePlannerState } from './plannerState';

/** Renders at every edit and change of selection. */
export function usePlan(): Plan {
  return useObservable(usePlannerState().plan);
}

export function usePlanValue<Value>(selectValue: (plan: Plan) => Value): Value {
  return useSelector(usePlannerState().plan, selectValue);
}

export function useDayValue<Value>(dayNumber: number, selectValue: (day: PlannedDay) => Value): Value {
  return usePlanValue(({ days }) => selectValue(getItemAt(days, dayNumber - 1)));
}

export function useHasWaypoints(): boolean {
  return usePlanValue(({ route }) => route.stops.length > 0);
}

/** Follows each step of a drag or the slider, so only the smallest component that shows a figure should call it. */
export function useLiveValue<Value>(selectValue: (figures: Figures) => Value): Value {
  return useSelector(usePlannerState().liveFigures, selectValue);
}

export function useLiveDayValue<Value>(dayNumber: number, selectValue: (day: PlannedDay) => Value): Value {
  return useLiveValue(({ days }) => selectValue(getItemAt(days, dayNumber - 1)));
}
