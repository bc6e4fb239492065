import { buildRoute, truncateToCodePoints, type DayRoute, type Stop, type Voyage } from '../voyage';
import { escapeMarkup } from './xml';

/** Older plotters show no more of a route's name. */
const MAX_ROUTE_NAME_LENGTH = 15;
const COORDINATE_DECIMAL_COUNT = 9;
const DETOUR_DESCRIPTION = 'Detours around land are left out. Straight legs of this route may cross land.';

/** Matches the route names that `serializeGpx` writes. */
export const EXPORTED_ROUTE_NAME = /^D\d+ /;

/** The GPX schema excludes longitude 180; -180 is the same meridian. */
function formatLongitudeAttribute(lon: number): string {
  const text = lon.toFixed(COORDINATE_DECIMAL_COUNT);
  return Number(text) === 180 ? `-${text}` : text;
}

function serializeStop({ waypoint, displayName }: Stop): string {
  const lat = waypoint.lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lon = formatLongitudeAttribute(waypoint.lon);
  return `    <rtept lat="${lat}" lon="${lon}"><name>${escapeMarkup(displayName)}</name></rtept>`;
}

function serializeDay({ dayNumber, stops, legs }: DayRoute): string[] {
  const destination = legs.at(-1)?.to;
  if (!destination) return [];
  const name = truncateToCodePoints(`D${dayNumber} ${destination.displayName}`, MAX_ROUTE_NAME_LENGTH).trimEnd();
  return [
    '  <rte>',
    `    <name>${escapeMarkup(name)}</name>`,
    ...(legs.some((leg) => leg.isDetour) ? [`    <desc>${DETOUR_DESCRIPTION}</desc>`] : []),
    ...stops.map(serializeStop),
    '  </rte>',
  ];
}

/**
 * Writes GPX 1.1 with one route per day that has a leg, each from its inherited start. Detours are left out, because an
 * estimate must not reach a plotter as a course to steer.
 */
export function serializeGpx(voyage: Voyage): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Voyage Planner" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata><name>${escapeMarkup(voyage.name)}</name></metadata>`,
    ...buildRoute(voyage.days).days.flatMap(serializeDay),
    '</gpx>\n',
  ].join('\n');
}
