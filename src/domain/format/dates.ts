import { DateTime } from 'luxon';
import { getOrCreate } from '../collections';

// Calendar dates have no time zone; UTC keeps their arithmetic free of daylight saving.
function parseIsoDate(isoDate: string): DateTime {
  return DateTime.fromISO(isoDate, { zone: 'utc', locale: 'en-US' });
}

// Every edit labels every day again, and Luxon's parsing and formatting would dominate that work.
const formattedDates = new Map<string, string>();

function formatDate(isoDate: string, format: string, dayOffset = 0): string {
  return getOrCreate(formattedDates, `${isoDate} ${dayOffset} ${format}`, () =>
    parseIsoDate(isoDate).plus({ days: dayOffset }).toFormat(format),
  );
}

export function addDaysToDate(isoDate: string, dayCount: number): string {
  return formatDate(isoDate, 'yyyy-MM-dd', dayCount);
}

/** "Sat 16" */
export function formatWeekdayAndDay(isoDate: string): string {
  return formatDate(isoDate, 'ccc d');
}

/** "Saturday 16 January 2027" */
export function formatFullDate(isoDate: string): string {
  return formatDate(isoDate, 'cccc d LLLL yyyy');
}

/** "16 Jan", "16–22 Jan" or "28 Jan – 3 Feb". */
export function formatDateRange(startIsoDate: string, dayCount: number): string {
  const start = parseIsoDate(startIsoDate);
  const end = start.plus({ days: dayCount - 1 });
  const endText = end.toFormat('d LLL');
  if (dayCount === 1) return endText;
  return start.hasSame(end, 'month') ? `${start.day}–${endText}` : `${start.toFormat('d LLL')} – ${endText}`;
}
