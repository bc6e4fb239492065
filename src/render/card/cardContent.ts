import {
  formatCount,
  formatDateRange,
  formatDayTitle,
  formatDistance,
  formatDuration,
  formatFullDate,
  formatLegDistance,
  type UnitSystem,
} from '../../domain/format';
import type { Coordinate } from '../../domain/geo';
import { calculateDurationMinutes, getDayDate } from '../../domain/schedule';
import type { DayRoute, Stop, Voyage, VoyageRoute } from '../../domain/voyage';
import { listOvernightStops } from '../route/listOvernightStops';
import type { OverlayPin } from '../route/routeOverlay';

export type LogEntry = { symbol?: OverlayPin['symbol']; name: string; detail: string };
type CardPin = Pick<OverlayPin, 'coordinate' | 'symbol' | 'name' | 'hasRing'>;

/** What a card says and shows, apart from its caption. */
export type CardContent = {
  title: string;
  subtitle: string;
  distance: string;
  duration: string;
  waypointCount: number;
  logEntries: LogEntry[];
  dayBars: { distanceNm: number; isHighlighted: boolean }[];
  dayBarLabels: [leading: string, trailing: string];
  paths: Coordinate[][];
  pins: CardPin[];
};

/** Without `dayRoute`, the card shows the whole voyage. */
type CardSubject = { voyage: Voyage; route: VoyageRoute; dayRoute?: DayRoute; unit: UnitSystem };

const MAX_LOG_ENTRY_COUNT = 8;

function truncateLog(entries: LogEntry[]): LogEntry[] {
  if (entries.length <= MAX_LOG_ENTRY_COUNT) return entries;
  const firstEntries = entries.slice(0, MAX_LOG_ENTRY_COUNT - 2);
  return [
    ...firstEntries,
    { name: `+${entries.length - firstEntries.length - 1} more`, detail: '' },
    ...entries.slice(-1),
  ];
}

function createNamedPin({ waypoint }: Stop, symbol: CardPin['symbol']): CardPin {
  return { coordinate: waypoint, symbol, name: waypoint.name ?? undefined, hasRing: symbol === 'anchor' };
}

function listVoyagePins(route: VoyageRoute): CardPin[] {
  const overnightStops = listOvernightStops(route);
  return route.stops.map((stop, index) => {
    if (index === 0) return createNamedPin(stop, 'anchor');
    return overnightStops.includes(stop) ? createNamedPin(stop, stop.dayNumber) : { coordinate: stop.waypoint };
  });
}

function listVoyageLog({ route, unit }: CardSubject): LogEntry[] {
  const baseEntries = route.stops
    .slice(0, 1)
    .map((base): LogEntry => ({ symbol: 'anchor', name: base.displayName, detail: 'Start' }));
  const dayEntries = route.days.flatMap(({ dayNumber, stops, legs, distanceNm, isLayDay }) => {
    const lastStop = stops.at(-1);
    if (!lastStop || (legs.length === 0 && !isLayDay)) return [];
    const detail = `Day ${dayNumber} · ${isLayDay ? 'Lay day' : formatDistance(distanceNm, unit)}`;
    return { symbol: dayNumber, name: lastStop.displayName, detail };
  });
  return [...baseEntries, ...dayEntries];
}

function formatVoyageSubtitle({ startDate, days }: Voyage): string {
  const dayCount = formatCount(days.length, 'day');
  const endYear = getDayDate(startDate, days.length)?.slice(0, 4);
  return startDate === null ? dayCount : `${dayCount} · ${formatDateRange(startDate, days.length)} ${endYear}`;
}

function describeVoyage(subject: CardSubject) {
  const { voyage, route, unit } = subject;
  const ends = [...route.stops.slice(0, 1), ...route.stops.slice(1).slice(-1)].map((stop) => stop.displayName);
  const longestDayNm = Math.max(...route.days.map((day) => day.distanceNm));
  return {
    title: voyage.name,
    subtitle: formatVoyageSubtitle(voyage),
    logEntries: truncateLog(listVoyageLog(subject)),
    dayBarLabels: [ends.join(' to '), `Longest day ${formatDistance(longestDayNm, unit)}`],
    pins: listVoyagePins(route),
  } satisfies Partial<CardContent>;
}

function describeDay({ voyage, unit }: CardSubject, dayRoute: DayRoute) {
  const { dayNumber, stops, legs, isLayDay } = dayRoute;
  const date = getDayDate(voyage.startDate, dayNumber);
  const destinationName = legs.at(-1)?.to.waypoint.name;
  const firstDetail = isLayDay ? 'Lay day' : 'Start';
  const logEntries = stops.map(({ displayName }, index) => {
    const leg = legs[index - 1];
    return { symbol: index + 1, name: displayName, detail: leg ? formatLegDistance(leg, unit) : firstDetail };
  });
  const titleWithoutDestination = isLayDay ? formatDayTitle(dayRoute) : voyage.name;
  return {
    title: destinationName ? `To ${destinationName}` : titleWithoutDestination,
    subtitle: date === null ? `Day ${dayNumber}` : `Day ${dayNumber} · ${formatFullDate(date)}`,
    logEntries: truncateLog(logEntries),
    dayBarLabels: [voyage.name, `Day ${dayNumber} of ${voyage.days.length}`],
    pins: stops.map((stop, index) => createNamedPin(stop, index + 1)),
  } satisfies Partial<CardContent>;
}

export function buildCardContent(subject: CardSubject): CardContent {
  const { voyage, route, dayRoute, unit } = subject;
  const { distanceNm, stops, legs } = dayRoute ?? route;
  return {
    ...(dayRoute ? describeDay(subject, dayRoute) : describeVoyage(subject)),
    distance: formatDistance(distanceNm, unit),
    duration: formatDuration(calculateDurationMinutes(distanceNm, voyage.speedKnots)),
    waypointCount: stops.length,
    dayBars: route.days.map((day) => ({ distanceNm: day.distanceNm, isHighlighted: !dayRoute || day === dayRoute })),
    paths: legs.map((leg) => leg.path),
  };
}
