import { loadPlaces, REGIONS, type Place, type Region } from '../../catalog';
import {
  areRectsOverlapping,
  containsPoint,
  convertCoordinateToScreen,
  getRectCenter,
  type Point,
  type Rect,
  type Viewport,
} from '../../domain/geo';
import { createLandMask } from '../baseChart/createLandMask';
import { findVisibleLand, simplifyLand, type LandDetail, type LandOptions } from '../baseChart/visibleLand';
import { coverPolyline, coverRect, createMask, isRectClear, type Mask } from '../mask';
import { containsRect, createSquare, expandRect, projectBox } from '../rects';
import { findNearestIsland, type Island } from './findNearestIsland';
import { listBayLabels, listIslandLabels, type PlaceLabel } from './labelCandidates';

export type { PlaceLabel };

/** Rectangles and paths are in the screen points of `viewport`. */
export type LetteringOptions = LandOptions & {
  /** Pins, labels and controls to keep clear of. */
  obstacles: readonly Rect[];
  /** Route lines to keep clear of. */
  routePaths: readonly (readonly Point[])[];
  /** Names that the chart already shows, such as those of waypoints. */
  printedNames: readonly string[];
  /** The area that every label stays within. Defaults to the whole viewport. */
  bounds?: Rect;
};

type LetteringArea = { bounds: Rect; occupied: Mask; islands: readonly Island[] };

const MASK_CELL_SIZE = 2;
const MIN_ISLAND_ZOOM = 7;
const MIN_BAY_ZOOM = 10.5;
/** In square points. It keeps the lettering sparse in an archipelago. */
const AREA_PER_LABEL = 55_000;
const LABEL_SPACING = 12;
const ROUTE_WIDTH = 6;
/** A smaller island is not named. */
const MIN_ISLAND_SIZE = 15;
const ISLAND_PROBE_RADIUS = 1;
/** The islands that are large enough for a name beside them to be read as theirs. */
const NEIGHBOR_DETAIL: LandDetail = { tolerance: 2, minRingSize: 8 };

/** Islands come first, largest first within each region, and then bays. */
function listPlaces(viewport: Viewport, bounds: Rect): Place[] {
  if (viewport.zoom < MIN_ISLAND_ZOOM) return [];
  const isVisible = (region: Region) => areRectsOverlapping(projectBox(region.bbox, viewport), bounds);
  const places = REGIONS.filter(isVisible).flatMap((region) => loadPlaces(region.id));
  const bays = viewport.zoom < MIN_BAY_ZOOM ? [] : places.filter((place) => place.kind === 'anchorage');
  return [...places.filter((place) => place.kind === 'island'), ...bays];
}

function createObstacleMask({ viewport, obstacles, routePaths }: LetteringOptions): Mask {
  const mask = createMask(viewport, MASK_CELL_SIZE);
  for (const rect of obstacles) coverRect(mask, rect);
  for (const path of routePaths) coverPolyline(mask, path, ROUTE_WIDTH);
  return mask;
}

/** An island's name in the water reads as the name of the island that is nearest to its centre. */
function isBesideOtherIsland({ kind, isOnLand, rect }: PlaceLabel, point: Point, islands: readonly Island[]): boolean {
  if (kind === 'bay' || isOnLand) return false;
  return findNearestIsland(islands, getRectCenter(rect)) !== findNearestIsland(islands, point);
}

function findFreeLabel(
  candidates: Iterable<PlaceLabel>,
  point: Point,
  { bounds, occupied, islands }: LetteringArea,
): PlaceLabel | null {
  for (const label of candidates) {
    const isFree = containsRect(bounds, label.rect) && isRectClear(occupied, label.rect);
    if (isFree && !isBesideOtherIsland(label, point, islands)) return label;
  }
  return null;
}

/** Positions the names of islands and bays. A name with no free position is dropped, and none is printed twice. */
export function layoutLettering(options: LetteringOptions): PlaceLabel[] {
  const {
    viewport,
    isStillImage = false,
    bounds = { x: 0, y: 0, width: viewport.width, height: viewport.height },
  } = options;
  const places = listPlaces(viewport, bounds);
  if (places.length === 0) return [];
  const land = createLandMask(options, MASK_CELL_SIZE);
  const largeIslands = createLandMask(options, MASK_CELL_SIZE, MIN_ISLAND_SIZE);
  const islands = simplifyLand(findVisibleLand(options), NEIGHBOR_DETAIL);
  const occupied = createObstacleMask(options);
  const printedNames = new Set(options.printedNames);
  const labels: PlaceLabel[] = [];
  for (const place of places) {
    if (labels.length >= (bounds.width * bounds.height) / AREA_PER_LABEL) break;
    const point = convertCoordinateToScreen(place, viewport);
    if (printedNames.has(place.name) || !containsPoint(bounds, point)) continue;
    const isIsland = place.kind === 'island';
    if (isIsland && isRectClear(largeIslands, createSquare(point, ISLAND_PROBE_RADIUS))) continue;
    const candidates = isIsland
      ? listIslandLabels(place.name, point, land, isStillImage)
      : listBayLabels(place.name, point, land);
    const label = findFreeLabel(candidates, point, { bounds, occupied, islands });
    if (!label) continue;
    labels.push(label);
    printedNames.add(place.name);
    coverRect(occupied, expandRect(label.rect, LABEL_SPACING));
  }
  return labels;
}
