import { cleanText } from '../voyage';
import type { GpxDocument, GpxPoint, GpxRoute, InvalidPoint, ParseGpxResult } from './types';
import { getAttribute, getText, listChildren, parseXml, type XmlElement } from './xml';

const OPENING_ROOT_TAG = /<(?:[\w.-]+:)?gpx(?:[\s/>]|$)/;
const CLOSING_ROOT_TAG = /<\/(?:[\w.-]+:)?gpx\s*>/;
const EMPTY_ROOT_TAG = /<(?:[\w.-]+:)?gpx(?:\s[^<>]*)?\/>/;
/** These are half of a logged track, and the app does not use them. */
const UNUSED_ELEMENTS = /<(ele|time)>[^<]*<\/\1>\s*/g;
const DECIMAL_NUMBER = /^[+-]?[\d.]+(?:e[+-]?\d+)?$/i;

class InvalidPointError extends Error {
  constructor(readonly point: InvalidPoint) {
    super(`Point ${point.pointNumber} has lat "${point.latText}" and lon "${point.lonText}"`);
  }
}

function readName(parent: XmlElement): string | null {
  const text = getText(listChildren(parent, 'name')[0] ?? '');
  return text === '' ? null : cleanText(text.replace(/\s+/g, ' ')).normalize() || null;
}

function isValidAngle(text: string, maxDeg: number): boolean {
  return DECIMAL_NUMBER.test(text) && Math.abs(Number(text)) <= maxDeg;
}

function readPoints(elements: XmlElement[], routeName: string | null): GpxPoint[] {
  return elements.map((element, index) => {
    const latText = getAttribute(element, 'lat');
    const lonText = getAttribute(element, 'lon');
    if (!isValidAngle(latText, 90) || !isValidAngle(lonText, 180)) {
      throw new InvalidPointError({ routeName, pointNumber: index + 1, latText, lonText });
    }
    return { lat: Number(latText), lon: Number(lonText), name: readName(element) };
  });
}

function readRoute(route: XmlElement): GpxRoute {
  const name = readName(route);
  const elements = listChildren(route, 'rtept');
  return { kind: 'route', name, points: readPoints(elements, name) };
}

function readTrack(track: XmlElement): GpxRoute {
  const name = readName(track);
  const elements = listChildren(track, 'trkseg').flatMap((segment) => listChildren(segment, 'trkpt'));
  return { kind: 'track', name, points: readPoints(elements, name) };
}

function readWaypoints(root: XmlElement): GpxRoute {
  const elements = listChildren(root, 'wpt');
  return { kind: 'waypoints', name: null, points: readPoints(elements, null) };
}

function readDocument(root: XmlElement): GpxDocument {
  // GPX 1.1 has the file's name in <metadata>, and GPX 1.0 in the root.
  const name = readName(listChildren(root, 'metadata')[0] ?? root);
  const routes = [
    ...listChildren(root, 'rte').map(readRoute),
    ...listChildren(root, 'trk').map(readTrack),
    readWaypoints(root),
  ].filter(({ points }) => points.length > 0);
  // Some apps name their one route in the metadata only.
  const defaultRouteName = routes.length === 1 ? name : null;
  return { name, routes: routes.map((route) => ({ ...route, name: route.name ?? defaultRouteName })) };
}

/** Reads GPX 1.0 and 1.1 as real tools write it, without schema validation. Never throws. */
export function parseGpx(text: string): ParseGpxResult {
  if (!OPENING_ROOT_TAG.test(text)) return { status: 'notGpx' };
  if (!CLOSING_ROOT_TAG.test(text) && !EMPTY_ROOT_TAG.test(text)) return { status: 'truncated' };
  try {
    const [root, ...extraRoots] = listChildren(parseXml(text.replace(UNUSED_ELEMENTS, '')), 'gpx');
    if (root === undefined) return { status: 'notGpx' };
    if (extraRoots.length > 0) return { status: 'malformed' };
    const gpxDocument = readDocument(root);
    return gpxDocument.routes.length === 0 ? { status: 'noPoints' } : { status: 'parsed', ...gpxDocument };
  } catch (error) {
    return error instanceof InvalidPointError
      ? { status: 'invalidCoordinate', ...error.point }
      : { status: 'malformed' };
  }
}
