import { getRectCenter, type Rect, type Viewport } from '../../domain/geo';
import { createLandMask } from '../baseChart/createLandMask';
import { layoutLettering, type PlaceLabel } from '../lettering/layoutLettering';
import { coverPolyline, coverRect, createMask, findLargestClearSquare } from '../mask';
import type { Rose } from '../ornament/drawRose';
import { convertPathToScreen } from '../projectPath';
import { createSquare, expandRect } from '../rects';
import { getPinRect, layoutPins, type PositionedPin } from '../route/layoutPins';
import type { RouteOverlay } from '../route/routeOverlay';
import type { Typefaces } from '../typefaces';
import { coverRoute, frameRoute, ORNAMENT_CELL_SIZE, type FramingOptions, type IllustrationSlot } from './frameRoute';
import { layoutLegLabel, layoutStopLabels, type RouteLabel, type StopLabel } from './layoutRouteLabels';

/** A route on its chart with names and ornament, as share cards and the passage plan show it. */
export type AnnotatedChart = {
  viewport: Viewport;
  overlay: RouteOverlay;
  pins: PositionedPin[];
  stopLabels: StopLabel[];
  legLabels: RouteLabel[];
  placeLabels: PlaceLabel[];
  illustration: IllustrationSlot | null;
  rose: Rose | null;
};

type LayoutOptions = FramingOptions & { typefaces: Typefaces; nameFontSize: number };

const LABEL_CELL_SIZE = 2;
const ROUTE_WIDTH = 3;
const MIN_ROSE_RADIUS = 26;
const MAX_ROSE_RADIUS = 43;
/** The half side of the square that holds the rose and its "N", in radii. */
const ROSE_EXTENT_RATIO = 1.3;

function layoutRose(options: LayoutOptions, viewport: Viewport, obstacles: readonly Rect[]): Rose | null {
  const mask = createLandMask({ viewport, isStillImage: true }, ORNAMENT_CELL_SIZE);
  coverRoute(mask, options.overlay, viewport);
  for (const rect of obstacles) coverRect(mask, rect);
  const square = findLargestClearSquare(mask, options.labelBounds);
  const radius = Math.min(square.width / 2 / ROSE_EXTENT_RATIO, MAX_ROSE_RADIUS);
  return radius < MIN_ROSE_RADIUS ? null : { center: getRectCenter(square), radius };
}

function getRoseRect({ center, radius }: Rose): Rect {
  return createSquare(center, radius * ROSE_EXTENT_RATIO);
}

/** Positions the route, illustration, stop names, leg labels, rose and place names, in that order of priority. */
export function layoutAnnotatedChart(options: LayoutOptions): AnnotatedChart {
  const { overlay, labelBounds: bounds, typefaces } = options;
  const { viewport, illustration } = frameRoute(options);
  const pins = layoutPins(overlay, viewport);
  const lines = overlay.lines.map(({ label, path }) => ({ label, path: convertPathToScreen(path, viewport) }));
  const routePaths = lines.map((line) => line.path);
  const obstacles = [...pins.map(getPinRect), ...(illustration ? [illustration.square] : [])];

  const occupied = createMask(viewport, LABEL_CELL_SIZE);
  for (const rect of obstacles) coverRect(occupied, rect);
  for (const path of routePaths) coverPolyline(occupied, path, ROUTE_WIDTH);
  const area = { bounds, occupied, typefaces, land: createLandMask({ viewport, isStillImage: true }, LABEL_CELL_SIZE) };
  const stopLabels = layoutStopLabels(pins, { fontFamily: 'SerifBold', fontSize: options.nameFontSize }, area);
  const legLabels = lines.flatMap(({ label, path }) => (label && layoutLegLabel(label, path, area)) || []);
  obstacles.push(...[...stopLabels, ...legLabels].map((label) => expandRect(label.rect, 4)));

  const rose = layoutRose(options, viewport, obstacles);
  if (rose) obstacles.push(getRoseRect(rose));
  const printedNames = stopLabels.map((label) => label.name);
  const placeLabels = layoutLettering({ viewport, bounds, obstacles, routePaths, printedNames, isStillImage: true });
  return { viewport, overlay, pins, stopLabels, legLabels, placeLabels, illustration, rose };
}
