import { buildDayCalendar, buildDaySchedule, getDayDate, type DayCalendar, type DaySchedule } from '../domain/schedule';
import type { Day, DayRoute, Voyage } from '../domain/voyage';
import { checkLegForLand, findTimeZone } from '.';

export type PlannedDay = DayRoute & {
  isoDate: string | null;
  calendar: DayCalendar | null;
  schedule: DaySchedule;
  crossesLand: boolean;
  hasUncheckedLeg: boolean;
};

// An edit leaves most days untouched, and their sun times with them.
const calendarsByDay = new WeakMap<Day, { inputKey: string; calendar: DayCalendar | null }>();

function getCalendar(dayRoute: DayRoute, startDate: string | null): DayCalendar | null {
  const start = dayRoute.stops[0]?.waypoint;
  const inputKey = `${startDate} ${dayRoute.dayNumber} ${start?.lat} ${start?.lon}`;
  const cachedEntry = calendarsByDay.get(dayRoute.day);
  if (cachedEntry?.inputKey === inputKey) return cachedEntry.calendar;
  const calendar = buildDayCalendar(dayRoute, startDate, findTimeZone);
  calendarsByDay.set(dayRoute.day, { inputKey, calendar });
  return calendar;
}

export function buildPlannedDay(dayRoute: DayRoute, { startDate, speedKnots }: Voyage): PlannedDay {
  const calendar = getCalendar(dayRoute, startDate);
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
