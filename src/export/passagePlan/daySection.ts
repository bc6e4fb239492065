import { checkLegForLand } from '../../catalog';
import type { PlannedDay } from '../../catalog/plannedDay';
import {
  formatBearing,
  formatDayTitle,
  formatFullDate,
  formatLegDistance,
  formatPosition,
  formatShortDuration,
  type UnitSystem,
} from '../../domain/format';
import { LAND_WARNING } from '../../ui/dayWarnings';
import { buildDaylightBlocks } from './daylightBlocks';
import { buildFootnoteBlocks } from './footnotes';
import type { Section } from './Section';
import { buildTableBlocks, renderClockTime, type Columns, type Row } from './tableBlocks';
import { buildContinuationBlock, buildHeadingBlock, buildParagraphBlocks, buildWarningBlock } from './textBlocks';

const COLUMNS: Columns = [
  { title: 'No.', width: 23, align: 'left' },
  { title: 'Waypoint', width: 118, align: 'left' },
  { title: 'Position', width: 146, align: 'left' },
  { title: 'Bearing', width: 40, align: 'right' },
  { title: 'Distance', width: 54, align: 'right' },
  { title: 'Arrive', width: 40, align: 'right' },
  { title: 'Ashore', width: 52, align: 'right' },
  { title: 'Depart', width: 42, align: 'right' },
];

/** Each row has the figures of the leg that arrives at its stop, and the start time of the leg that leaves it. */
function listStopRows({ stops, legs, schedule }: PlannedDay, unit: UnitSystem): Row[] {
  return stops.map(({ pinNumber, displayName, waypoint }, index) => {
    const leg = legs[index - 1];
    const arrival = schedule.legTimes[index - 1];
    const departure = schedule.legTimes[index];
    return {
      number: pinNumber,
      name: displayName,
      warnings: leg && checkLegForLand(leg).status === 'crossesLand' ? [LAND_WARNING.text] : [],
      figures: [
        formatPosition(waypoint),
        leg && leg.bearingDeg !== null && formatBearing(leg.bearingDeg),
        leg && formatLegDistance(leg, unit),
        arrival && renderClockTime(arrival.arrivalMinuteOfDay),
        arrival && arrival.ashoreMinutes > 0 && formatShortDuration(arrival.ashoreMinutes),
        departure && renderClockTime(departure.startMinuteOfDay),
      ],
    };
  });
}

function formatTitle(day: PlannedDay): string {
  const destination = day.legs.at(-1)?.to;
  if (destination) return `To ${destination.displayName}`;
  return day.isLayDay ? formatDayTitle(day) : 'No legs yet';
}

export function buildDaySection(day: PlannedDay, unit: UnitSystem): Section {
  const { dayNumber, isoDate, distanceNm } = day;
  const { underwayMinutes } = day.schedule;
  const overline = isoDate === null ? `Day ${dayNumber}` : `Day ${dayNumber} · ${formatFullDate(isoDate)}`;
  const rows = listStopRows(day, unit);
  return {
    heading: buildHeadingBlock({ overline, title: formatTitle(day), distanceNm, underwayMinutes, unit }),
    continuationTitle: buildContinuationBlock(overline),
    body: [
      ...buildDaylightBlocks(day),
      // The marked rows of a long day may be on a later page.
      ...(day.crossesLand ? [buildWarningBlock("This day's route crosses land")] : []),
      ...(rows.length > 0 ? buildTableBlocks(COLUMNS, rows) : []),
      ...buildFootnoteBlocks([day]),
      ...buildParagraphBlocks(day.day.note, 'note'),
    ],
  };
}
