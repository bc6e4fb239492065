import { checkLegForLand, findTimeZone } from '../../../../catalog';
import { buildDayCalendar, buildDaySchedule, getDayDate, type DaySchedule } from '../../../../domain/schedule';
import type { DayRoute, Leg, Voyage } from '../../../../domain/voyage';

/** A day's route with everything else that the passage plan prints about it. */
export type PlannedDay = DayRoute & {
  isoDate: string | null;
  schedule: DaySchedule;
  landCrossingLegs: Leg[];
  hasUncheckedLegs: boolean;
};

export function buildPlannedDay(dayRoute: DayRoute, { startDate, speedKnots }: Voyage): PlannedDay {
  return {
    ...dayRoute,
    isoDate: getDayDate(startDate, dayRoute.dayNumber),
    schedule: buildDaySchedule(dayRoute, buildDayCalendar(dayRoute, startDate, findTimeZone), speedKnots),
    landCrossingLegs: dayRoute.legs.filter((leg) => checkLegForLand(leg).status === 'crossesLand'),
    hasUncheckedLegs: dayRoute.legs.some((leg) => checkLegForLand(leg).status === 'outsideRegions'),
  };
}
