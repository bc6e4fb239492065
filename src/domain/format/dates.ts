import { DateTime } from 'luxon';

// Calendar dates have no time zone; UTC keeps their arithmetic free of daylight saving.
function parseIsoDate(isoDate: string): DateTime {
  return DateTime.fromISO(isoDate, { zone: 'utc', locale: 'en-US' });
}

export function addDaysToDate(isoDate: string, dayCount: number): string {
  return parseIsoDate(isoDate).plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

/** "Sat 16" */
export function formatWeekdayAndDay(isoDate: string): string {
  return parseIsoDate(isoDate).toFormat('ccc d');
}

/** "Saturday 16 January 2027" */
export function formatFullDate(isoDate: string): string {
  return parseIsoDate(isoDate).toFormat('cccc d LLLL yyyy');
}

/** "16 Jan", "16–22 Jan" or "28 Jan – 3 Feb". */
export function formatDateRange(startIsoDate: string, dayCount: number): string {
  const start = parseIsoDate(startIsoDate);
  const end = start.plus({ days: dayCount - 1 });
  const endText = end.toFormat('d LLL');
  if (dayCount === 1) return endText;
  return start.hasSame(end, 'month') ? `${start.day}–${endText}` : `${start.toFormat('d LLL')} – ${endText}`;
}
