import { createContext, useMemo, type PropsWithChildren } from 'react';
import { getItemAt } from '../../../domain/collections';
import { buildDaySchedule, type DaySchedule } from '../../../domain/schedule';
import { useObservable } from '../../../ui/useObservable';
import { useRequiredContext } from '../../../ui/useRequiredContext';
import { usePlannerState } from './plannerState';
import { usePlan } from './PlanProvider';

const LiveScheduleContext = createContext<{ speedKnots: number; schedules: DaySchedule[] } | null>(null);

/** Re-times the voyage at each step of the slider. Only the components that show a time read this context. */
export function LiveScheduleProvider({ children }: PropsWithChildren) {
  const { voyage, days } = usePlan();
  const speedKnots = useObservable(usePlannerState().draftSpeedKnots) ?? voyage.speedKnots;
  const liveSchedule = useMemo(
    () => ({ speedKnots, schedules: days.map((day) => buildDaySchedule(day, day.calendar, speedKnots)) }),
    [days, speedKnots],
  );
  return <LiveScheduleContext value={liveSchedule}>{children}</LiveScheduleContext>;
}

export function useLiveSpeed(): number {
  return useRequiredContext(LiveScheduleContext, 'LiveScheduleContext').speedKnots;
}

export function useLiveSchedule(dayNumber: number): DaySchedule {
  return getItemAt(useRequiredContext(LiveScheduleContext, 'LiveScheduleContext').schedules, dayNumber - 1);
}
