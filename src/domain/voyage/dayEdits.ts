import { createDay } from './createVoyage';
import { MAX_DAY_COUNT } from './limits';
import type { AddResult, Day, Voyage } from './types';
import { updateDay } from './updateVoyage';
import { cleanText, noteSchema } from './userText';

export type MergeResult = { status: 'merged'; voyage: Voyage } | { status: 'noNextDay' | 'noteLimitReached' };

function enforceDayLimit(voyage: Voyage): AddResult {
  return voyage.days.length > MAX_DAY_COUNT ? { status: 'dayLimitReached' } : { status: 'added', voyage };
}

export function addDay(voyage: Voyage, newDay: Day = createDay()): AddResult {
  return enforceDayLimit({ ...voyage, days: [...voyage.days, newDay] });
}

export function insertDayAfter(voyage: Voyage, dayId: string, newDay: Day = createDay()): AddResult {
  return enforceDayLimit({ ...voyage, days: voyage.days.flatMap((day) => (day.id === dayId ? [day, newDay] : [day])) });
}

/** Makes `waypointId` the overnight stop of its day. The waypoints after it become a new day. */
export function endDayAtWaypoint(voyage: Voyage, waypointId: string): AddResult {
  const days = voyage.days.flatMap((day) => {
    const keptCount = day.waypoints.findIndex(({ id }) => id === waypointId) + 1;
    if (keptCount === 0) return [day];
    return [
      { ...day, waypoints: day.waypoints.slice(0, keptCount) },
      createDay({ waypoints: day.waypoints.slice(keptCount) }),
    ];
  });
  return enforceDayLimit({ ...voyage, days });
}

/** The merged day keeps the first day's departure time and both notes. */
export function mergeWithNextDay(voyage: Voyage, dayId: string): MergeResult {
  const dayIndex = voyage.days.findIndex(({ id }) => id === dayId);
  const day = voyage.days[dayIndex];
  const nextDay = voyage.days[dayIndex + 1];
  if (!day || !nextDay) return { status: 'noNextDay' };

  const note = [day.note, nextDay.note].filter((text) => text !== '').join('\n');
  if (!noteSchema.allows(note)) return { status: 'noteLimitReached' };

  const mergedDay = { ...day, note, waypoints: [...day.waypoints, ...nextDay.waypoints] };
  return { status: 'merged', voyage: updateDay(deleteDay(voyage, nextDay.id), dayId, () => mergedDay) };
}

/** Removes the day with its waypoints. Deleting the only day leaves an empty one. */
export function deleteDay(voyage: Voyage, dayId: string): Voyage {
  const days = voyage.days.filter(({ id }) => id !== dayId);
  return { ...voyage, days: days.length > 0 ? days : [createDay()] };
}

/** Throws unless the cleaned `note` passes `noteSchema`. */
export function setDayNote(voyage: Voyage, dayId: string, note: string): Voyage {
  return updateDay(voyage, dayId, (day) => ({ ...day, note: noteSchema.assert(cleanText(note)) }));
}

export function setDeparture(voyage: Voyage, dayId: string, departureMinuteOfDay: number): Voyage {
  return updateDay(voyage, dayId, (day) => ({ ...day, departureMinuteOfDay }));
}

export function setAllDepartures(voyage: Voyage, departureMinuteOfDay: number): Voyage {
  return { ...voyage, days: voyage.days.map((day) => ({ ...day, departureMinuteOfDay })) };
}
