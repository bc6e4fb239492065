import { DateTime, IANAZone } from 'luxon';
import memoizeOne from 'memoize-one';
import { getOrCreate } from '../collections';

export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** A calendar date (YYYY-MM-DD) in an IANA time zone. */
export type LocalDate = { isoDate: string; timeZone: string };

// Each offset lookup formats a date through Intl, which is too slow to repeat for every arrival of a slider step.
const midnightOffsetCache = new Map<string, number>();

function getOffsetAtUtcMidnight(timeZone: string, epochDay: number): number {
  return getOrCreate(midnightOffsetCache, `${timeZone} ${epochDay}`, () =>
    IANAZone.create(timeZone).offset(epochDay * MS_PER_DAY),
  );
}

/** `null` when the offset changes during the UTC day. */
function getConstantOffsetMinutes(timeZone: string, epochDay: number): number | null {
  const offsetMinutes = getOffsetAtUtcMidnight(timeZone, epochDay);
  return offsetMinutes === getOffsetAtUtcMidnight(timeZone, epochDay + 1) ? offsetMinutes : null;
}

/** A clock time that daylight saving skips moves forward by the length of the gap. */
export function convertToEpochMs({ isoDate, timeZone }: LocalDate, minuteOfDay: number): number {
  const epochDay = Date.parse(isoDate) / MS_PER_DAY;
  const offsetMinutes = getOffsetAtUtcMidnight(timeZone, epochDay - 1);
  const isNearTransition = offsetMinutes !== getOffsetAtUtcMidnight(timeZone, epochDay + 2);
  if (!isNearTransition) return epochDay * MS_PER_DAY + (minuteOfDay - offsetMinutes) * MS_PER_MINUTE;

  const clockTime = { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
  return DateTime.fromISO(isoDate, { zone: timeZone }).set(clockTime).toMillis();
}

/**
 * Returns a function that converts an instant to the local clock time, in minutes from the midnight that starts
 * `isoDate`. The next date starts at 1440.
 */
export function createMinuteOfDayConverter({ isoDate, timeZone }: LocalDate): (epochMs: number) => number {
  const utcMidnightEpochMs = Date.parse(isoDate);
  const getDayOffsetMinutes = memoizeOne((epochDay: number) => getConstantOffsetMinutes(timeZone, epochDay));
  return (epochMs) => {
    const offsetMinutes =
      getDayOffsetMinutes(Math.floor(epochMs / MS_PER_DAY)) ?? IANAZone.create(timeZone).offset(epochMs);
    return (epochMs - utcMidnightEpochMs) / MS_PER_MINUTE + offsetMinutes;
  };
}
