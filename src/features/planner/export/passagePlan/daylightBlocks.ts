import { formatClockTime, formatShortDuration } from '../../../../domain/format';
import { clampNumber } from '../../../../domain/geo';
import type { DaySchedule } from '../../../../domain/schedule';
import { COLORS, getDayColor } from '../../../../ui/theme';
import { html, type Markup } from './markup';
import { CONTENT_WIDTH, type Block } from './pageLayout';
import type { PlannedDay } from './plannedDay';
import { buildParagraphBlocks, buildWarningBlock } from './textBlocks';

const NIGHT_MARGIN_MINUTES = 96;
const ARC_HEIGHT = 26;
const ARC_SEGMENT_COUNT = 32;
const TRACK_TOP = 42;
const TRACK_HEIGHT = 6;
const BLOCK_HEIGHT = 70;

const colors = COLORS.light;

type Interval = { startMinute: number; endMinute: number };
type BandStyle = { fill: string; stroke: string; strokeWidth: number };

/** Returns functions that draw an interval on a bar that spans `daylight` and a margin of night at each end. */
function createBarPainter(daylight: Interval) {
  const daylightMinutes = daylight.endMinute - daylight.startMinute;
  const pointsPerMinute = CONTENT_WIDTH / (daylightMinutes + 2 * NIGHT_MARGIN_MINUTES);
  const getX = (minute: number) =>
    clampNumber((minute - daylight.startMinute + NIGHT_MARGIN_MINUTES) * pointsPerMinute, 0, CONTENT_WIDTH);
  const getArcY = (x: number) => {
    const daylightFraction = (x / pointsPerMinute - NIGHT_MARGIN_MINUTES) / daylightMinutes;
    return TRACK_TOP - ARC_HEIGHT * Math.sin(Math.PI * clampNumber(daylightFraction, 0, 1));
  };

  function renderTrack({ startMinute, endMinute }: Interval, fill: string, opacity = 1): Markup {
    const x = getX(startMinute);
    return html`<rect
      x="${x}"
      y="${TRACK_TOP}"
      width="${getX(endMinute) - x}"
      height="${TRACK_HEIGHT}"
      rx="2"
      fill="${fill}"
      opacity="${opacity}"
    />`;
  }

  function renderBand(interval: Interval, { fill, stroke, strokeWidth }: BandStyle): Markup {
    const startX = getX(interval.startMinute);
    const endX = getX(interval.endMinute);
    const arc = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
      const x = startX + ((endX - startX) * index) / ARC_SEGMENT_COUNT;
      return `${x.toFixed(2)},${getArcY(x).toFixed(2)}`;
    }).join(' ');
    return html`<path d="M${arc}V${TRACK_TOP}H${startX}Z" fill="${fill}" opacity="0.22" />
      <path d="M${arc}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}" />
      ${renderTrack(interval, fill)}`;
  }

  return { renderTrack, renderBand };
}

function renderBar({ dayNumber, schedule }: PlannedDay, daylight: Interval): Markup {
  const { renderTrack, renderBand } = createBarPainter(daylight);
  const { fill } = getDayColor(dayNumber, 'light');
  const { departureMinuteOfDay, arrivalMinuteOfDay, legTimes } = schedule;
  const passage = { startMinute: departureMinuteOfDay, endMinute: arrivalMinuteOfDay ?? departureMinuteOfDay };
  const legs = legTimes.map((times) => ({ startMinute: times.startMinuteOfDay, endMinute: times.arrivalMinuteOfDay }));
  const shapes = [
    renderTrack({ startMinute: -Infinity, endMinute: Infinity }, colors.nightFill),
    renderBand(daylight, { fill: colors.daylightFill, stroke: colors.daylightStroke, strokeWidth: 0.8 }),
    renderTrack(passage, fill, 0.3),
    ...legs.map((leg) => renderBand(leg, { fill, stroke: fill, strokeWidth: 2 })),
  ];
  return html`<svg viewBox="0 0 ${CONTENT_WIDTH} ${TRACK_TOP + TRACK_HEIGHT}">${shapes}</svg>`;
}

function listDarknessWarnings({ minutesBeforeSunrise, minutesAfterSunset }: DaySchedule): string[] {
  const warnings = [];
  if (minutesBeforeSunrise > 0) warnings.push(`Departs ${formatShortDuration(minutesBeforeSunrise)} before sunrise`);
  if (minutesAfterSunset > 0) warnings.push(`Arrives ${formatShortDuration(minutesAfterSunset)} after sunset`);
  return warnings;
}

/** Returns the daylight bar and its warnings. A voyage without a start date has neither. */
export function buildDaylightBlocks(day: PlannedDay): Block[] {
  const { daylight, arrivalMinuteOfDay } = day.schedule;
  if (daylight === null) return [];
  if (daylight.kind !== 'normal') {
    return daylight.kind === 'polarDay'
      ? buildParagraphBlocks('The sun does not set on this day.', 'footnote')
      : [buildWarningBlock('The sun does not rise on this day')];
  }
  const interval = { startMinute: daylight.sunrise.minuteOfDay, endMinute: daylight.sunset.minuteOfDay };
  const arrival = arrivalMinuteOfDay !== null && html`<b>Arrive ${formatClockTime(arrivalMinuteOfDay)}</b> · `;
  const markup = html`<div style="height: ${BLOCK_HEIGHT}pt">
    ${renderBar(day, interval)}
    <p class="sunTimes">
      <span>Sunrise ${formatClockTime(interval.startMinute)}</span>
      <span>${arrival}Sunset ${formatClockTime(interval.endMinute)}</span>
    </p>
  </div>`;
  return [{ markup, height: BLOCK_HEIGHT }, ...listDarknessWarnings(day.schedule).map(buildWarningBlock)];
}
