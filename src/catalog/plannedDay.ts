import { checkLegForLand, findTimeZone } from '.';
import { buildDayCalendar, buildDaySchedule, getDayDate, type DayCalendar, type DaySchedule } from '../domain/schedule';
import type { DayRoute, Voyage } from '../domain/voyage';

export type PlannedDay = DayRoute & {
  isoDate: string | null;
  calendar: DayCalendar | null;
  schedule: DaySchedule;
  crossesLand: boolean;
  hasUncheckedLeg: boolean;
};

export function buildPlannedDay(dayRoute: DayRoute, { startDate, speedKnots }: Voyage): PlannedDay {
  const calendar = buildDayCalendar(dayRoute, startDate, findTimeZone);
  const landStatuses = dayRoute.legs.map((leg) => checkLegForLand(leg).status);
  return {
    ...dayRoute,
    isoDate: getDayDate(startDate, dayRoute.dayNumber),
    calendar,
    schedule: buildDaySchedule(dayRoute, calendar, speedKnots),
    crossesLand: landStatuses.includes('crossesLand'),
    hasUncheckedLeg: landStatuses.includes('outsideRegions'),
  };
}
