import type { PlannedDay } from '../../catalog/plannedDay';
import { sumBy } from '../../domain/collections';
import {
  addDaysToDate,
  formatDateRange,
  formatDuration,
  formatLegDistance,
  formatSpeed,
  formatWeekdayAndDay,
  type UnitSystem,
} from '../../domain/format';
import type { Voyage } from '../../domain/voyage';
import { PENNANT } from '../../ui/DayBadge';
import { listDayWarnings } from '../../ui/dayWarnings';
import { getDayColor } from '../../ui/theme';
import { buildFootnoteBlocks } from './footnotes';
import { buildMarkup, type Markup } from './markup';
import type { Section } from './Section';
import { buildTableBlocks, renderClockTime, type Columns, type Row } from './tableBlocks';
import { buildContinuationBlock, buildHeadingBlock } from './textBlocks';

const COLUMNS: Columns = [
  { title: 'Day', width: 29, align: 'left' },
  { title: 'To', width: 172, align: 'left' },
  { title: 'Date', width: 42, align: 'left' },
  { title: 'Distance', width: 58, align: 'right' },
  { title: 'Underway', width: 64, align: 'right' },
  { title: 'Depart', width: 50, align: 'right' },
  { title: 'Arrive', width: 50, align: 'right' },
  { title: 'Sunset', width: 50, align: 'right' },
];
const NO_VALUE = '–';

function renderPennant({ dayNumber, isLayDay }: PlannedDay): Markup {
  const { fill, numeral } = getDayColor(dayNumber, 'light');
  return buildMarkup`<svg viewBox="0 0 ${PENNANT.width} ${PENNANT.height}" style="width: 22pt">
    <path
      d="${PENNANT.path}"
      fill="${isLayDay ? 'none' : fill}"
      stroke="${fill}"
      stroke-width="2"
      stroke-linejoin="round"
    />
    <text
      x="14.5"
      y="18"
      text-anchor="middle"
      font-size="14"
      font-weight="700"
      fill="${isLayDay ? 'currentColor' : numeral}"
    >
      ${dayNumber}
    </text>
  </svg>`;
}

function buildDayRow(day: PlannedDay, unit: UnitSystem): Row {
  const { underwayMinutes, departureMinuteOfDay, arrivalMinuteOfDay, daylight } = day.schedule;
  const isSailing = arrivalMinuteOfDay !== null;
  const hasDetour = day.legs.some((leg) => leg.isDetour);
  return {
    number: renderPennant(day),
    name: day.legs.at(-1)?.to.displayName ?? (day.isLayDay ? 'Lay day' : 'No legs yet'),
    warnings: listDayWarnings(day).map(({ text }) => text),
    figures: [
      day.isoDate === null ? NO_VALUE : formatWeekdayAndDay(day.isoDate),
      isSailing
        ? formatLegDistance({ distanceNm: day.distanceNm, bearingDeg: null, isDetour: hasDetour }, unit)
        : NO_VALUE,
      isSailing ? formatDuration(underwayMinutes) : NO_VALUE,
      isSailing ? renderClockTime(departureMinuteOfDay) : NO_VALUE,
      isSailing ? renderClockTime(arrivalMinuteOfDay) : NO_VALUE,
      daylight?.kind === 'normal' ? renderClockTime(daylight.sunset.minuteOfDay) : NO_VALUE,
    ],
  };
}

/** "Passage plan · 16–22 Jan 2027 · 6.0 kn" */
function formatOverline({ startDate, days, speedKnots }: Voyage, unit: UnitSystem): string {
  const speed = formatSpeed(speedKnots, unit);
  if (startDate === null) return `Passage plan · ${speed}`;
  const [endYear] = addDaysToDate(startDate, days.length - 1).split('-');
  return `Passage plan · ${formatDateRange(startDate, days.length)} ${endYear} · ${speed}`;
}

export function buildOverviewSection(voyage: Voyage, days: PlannedDay[], unit: UnitSystem): Section {
  const overline = formatOverline(voyage, unit);
  const distanceNm = sumBy(days, (day) => day.distanceNm);
  const underwayMinutes = sumBy(days, (day) => day.schedule.underwayMinutes);
  const rows = days.map((day) => buildDayRow(day, unit));
  return {
    heading: buildHeadingBlock({ overline, title: voyage.name, distanceNm, underwayMinutes, unit }),
    continuationTitle: buildContinuationBlock(overline),
    body: [...buildTableBlocks(COLUMNS, rows), ...buildFootnoteBlocks(days)],
  };
}
