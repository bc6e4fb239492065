import type { PlannedDay } from '../../catalog/plannedDay';
import { formatClockTime, formatShortDuration } from '../../domain/format';
import type { DaySchedule } from '../../domain/schedule';
import { buildDaylightPaths, DAYLIGHT_VIEW_BOX, type TimeSpan } from '../../ui/daylightPaths';
import { COLORS, getDayColor } from '../../ui/theme';
import { buildMarkup, type Markup } from './markup';
import type { Block } from './pageLayout';
import { TEXT_METRICS } from './styleSheet';
import { buildParagraphBlocks, buildWarningBlock } from './textBlocks';

const BAR_MARGIN = 12;
const BAR_HEIGHT = 40;
const BLOCK_HEIGHT = BAR_MARGIN + BAR_HEIGHT + TEXT_METRICS.sunTimes.lineHeight;

function renderBar({ dayNumber, schedule }: PlannedDay, daylightSpan: TimeSpan): Markup {
  const { daylightFill, daylightStroke, nightFill, warning } = COLORS.light;
  const { fill: dayFill } = getDayColor(dayNumber, 'light');
  const paths = buildDaylightPaths(schedule, daylightSpan);
  return buildMarkup`<svg
    viewBox="0 0 ${DAYLIGHT_VIEW_BOX.width} ${DAYLIGHT_VIEW_BOX.height}"
    preserveAspectRatio="none"
    style="width: 100%; height: ${BAR_HEIGHT}pt"
  >
    <path d="${paths.sunArea}" fill="${daylightFill}" fill-opacity="0.4" />
    <path d="${paths.underwayAreas}" fill="${dayFill}" fill-opacity="0.16" />
    <path d="${paths.sunArc}" fill="none" stroke="${daylightStroke}" stroke-width="0.6" />
    <path d="${paths.underwayArcs}" fill="none" stroke="${dayFill}" stroke-width="1.6" />
    <path d="${paths.nightTrack}" fill="${nightFill}" />
    <path d="${paths.dayTrack}" fill="${daylightFill}" />
    <path d="${paths.passageBar}" fill="${dayFill}" fill-opacity="0.3" />
    <path d="${paths.underwayBars}" fill="${dayFill}" />
    <path d="${paths.darkBars}" fill="${warning}" />
  </svg>`;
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
  const daylightSpan = { start: daylight.sunrise.minuteOfDay, end: daylight.sunset.minuteOfDay };
  const arrival = arrivalMinuteOfDay !== null && buildMarkup`<b>Arrive ${formatClockTime(arrivalMinuteOfDay)}</b> · `;
  const markup = buildMarkup`<div style="padding-top: ${BAR_MARGIN}pt">
    ${renderBar(day, daylightSpan)}
    <p class="sunTimes">
      <span>Sunrise ${formatClockTime(daylightSpan.start)}</span>
      <span>${arrival}Sunset ${formatClockTime(daylightSpan.end)}</span>
    </p>
  </div>`;
  return [{ markup, height: BLOCK_HEIGHT }, ...listDarknessWarnings(day.schedule).map(buildWarningBlock)];
}
