import { clampNumber } from '../domain/geo';
import type { DaySchedule, LegTimes } from '../domain/schedule';

/** The SVG view box. It is stretched to the width of the card. */
export const DAYLIGHT_VIEW_BOX = { width: 332, height: 36 };
const ARC_HEIGHT = 26;
const TRACK = { top: 28, height: 6 };
const SAILING_BAR = { top: 27, height: 8 };
const NIGHT_MARGIN_MINUTES = 96;
const ARC_SAMPLE_INTERVAL_MINUTES = 20;

/** An interval in minutes of the day. */
export type TimeSpan = { start: number; end: number };

/** Joins the legs that have no time ashore between them. */
function listUnderwaySpans(legTimes: readonly LegTimes[]): TimeSpan[] {
  const spans: TimeSpan[] = [];
  for (const [index, { startMinuteOfDay, arrivalMinuteOfDay }] of legTimes.entries()) {
    const currentSpan = spans.at(-1);
    if (currentSpan && legTimes[index - 1]?.ashoreMinutes === 0) currentSpan.end = arrivalMinuteOfDay;
    else spans.push({ start: startMinuteOfDay, end: arrivalMinuteOfDay });
  }
  return spans;
}

function clipSpans(spans: TimeSpan[], bounds: TimeSpan): TimeSpan[] {
  return spans
    .map(({ start, end }) => ({ start: Math.max(start, bounds.start), end: Math.min(end, bounds.end) }))
    .filter(({ start, end }) => end > start);
}

/** Returns the SVG path data of each part of the daylight bar. `daylight` runs from sunrise to sunset. */
export function buildDaylightPaths(
  { legTimes, departureMinuteOfDay, arrivalMinuteOfDay }: DaySchedule,
  daylight: TimeSpan,
) {
  const range = { start: daylight.start - NIGHT_MARGIN_MINUTES, end: daylight.end + NIGHT_MARGIN_MINUTES };
  const getX = (minute: number) => (DAYLIGHT_VIEW_BOX.width * (minute - range.start)) / (range.end - range.start);
  const getArcY = (minute: number) =>
    TRACK.top - ARC_HEIGHT * Math.sin((Math.PI * (minute - daylight.start)) / (daylight.end - daylight.start));

  function traceArc({ start, end }: TimeSpan): string {
    const segmentCount = Math.max(Math.ceil((end - start) / ARC_SAMPLE_INTERVAL_MINUTES), 1);
    const minutes = Array.from(
      { length: segmentCount + 1 },
      (_, index) => start + ((end - start) * index) / segmentCount,
    );
    return `M${minutes.map((minute) => `${getX(minute).toFixed(1)} ${getArcY(minute).toFixed(1)}`).join('L')}`;
  }

  const traceAreaUnderArc = (span: TimeSpan) => `${traceArc(span)}V${TRACK.top}H${getX(span.start).toFixed(1)}Z`;

  function traceBar({ start, end }: TimeSpan, { top, height }: typeof TRACK): string {
    const width = getX(end) - getX(start);
    const radius = clampNumber(width / 2, 0, 2.5);
    const traceCorner = (xSign: number, ySign: number) =>
      `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
    const [edgeWidth, edgeHeight] = [width - 2 * radius, height - 2 * radius];
    const rightHalf = `h${edgeWidth}${traceCorner(1, 1)}v${edgeHeight}${traceCorner(-1, 1)}`;
    const leftHalf = `h${-edgeWidth}${traceCorner(-1, -1)}v${-edgeHeight}${traceCorner(1, -1)}`;
    return `M${getX(start) + radius} ${top}${rightHalf}${leftHalf}Z`;
  }

  const traceSailingBars = (spans: TimeSpan[]) => spans.map((span) => traceBar(span, SAILING_BAR)).join('');

  const passage = [{ start: departureMinuteOfDay, end: arrivalMinuteOfDay ?? departureMinuteOfDay }];
  const daylightUnderwaySpans = clipSpans(listUnderwaySpans(legTimes), daylight);
  const darkSpans = [
    ...clipSpans(passage, { ...range, end: daylight.start }),
    ...clipSpans(passage, { ...range, start: daylight.end }),
  ];
  return {
    nightTrack: traceBar(range, TRACK),
    dayTrack: traceBar(daylight, TRACK),
    sunArc: traceArc(daylight),
    sunArea: traceAreaUnderArc(daylight),
    underwayArcs: daylightUnderwaySpans.map(traceArc).join(''),
    underwayAreas: daylightUnderwaySpans.map(traceAreaUnderArc).join(''),
    passageBar: traceSailingBars(clipSpans(passage, daylight)),
    underwayBars: traceSailingBars(daylightUnderwaySpans),
    darkBars: traceSailingBars(darkSpans),
  };
}
