import { loadPlaces, REGIONS, type Place, type Region } from '../../catalog';
import {
  areRectsOverlapping,
  containsPoint,
  convertCoordinateToScreen,
  createCenteredRect,
  type Point,
  type Rect,
  type Viewport,
} from '../../domain/geo';
import { createLandMask } from '../baseChart/createLandMask';
import type { LandOptions } from '../baseChart/visibleLand';
import { coverPolyline, coverRect, createMask, isRectClear, type Mask } from '../mask';
import { containsRect, expandRect, projectBox } from '../rects';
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
  /** Also tries a size that is too small for a screen. */
  isExport?: boolean;
};

const MASK_CELL_SIZE = 2;
const MIN_ISLAND_ZOOM = 7;
const MIN_BAY_ZOOM = 10.5;
/** In square points. It keeps the lettering sparse in an archipelago. */
const AREA_PER_LABEL = 55_000;
const LABEL_SPACING = 12;
const OBSTACLE_SPACING = 1;
const ROUTE_WIDTH = 6;
/** An island with no land drawn within this area of its position is too small to name. */
const ISLAND_PROBE_SIZE = { width: 4, height: 4 };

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
  for (const rect of obstacles) coverRect(mask, expandRect(rect, OBSTACLE_SPACING));
  for (const path of routePaths) coverPolyline(mask, path, ROUTE_WIDTH);
  return mask;
}

function listCandidates({ name, kind }: Place, point: Point, land: Mask, isExport: boolean): Iterable<PlaceLabel> {
  if (kind !== 'island') return listBayLabels(name, point, land);
  return isRectClear(land, createCenteredRect(point, ISLAND_PROBE_SIZE))
    ? []
    : listIslandLabels(name, point, land, isExport);
}

function findFreeLabel(candidates: Iterable<PlaceLabel>, bounds: Rect, occupied: Mask): PlaceLabel | null {
  for (const label of candidates) {
    if (containsRect(bounds, label.rect) && isRectClear(occupied, label.rect)) return label;
  }
  return null;
}

/** Positions the names of islands and bays. A name with no free position is dropped, and none is printed twice. */
export function layoutLettering(options: LetteringOptions): PlaceLabel[] {
  const {
    viewport,
    isExport = false,
    bounds = { x: 0, y: 0, width: viewport.width, height: viewport.height },
  } = options;
  const places = listPlaces(viewport, bounds);
  if (places.length === 0) return [];
  const land = createLandMask(options, MASK_CELL_SIZE);
  const occupied = createObstacleMask(options);
  const printedNames = new Set(options.printedNames);
  const labels: PlaceLabel[] = [];
  for (const place of places) {
    if (labels.length >= (bounds.width * bounds.height) / AREA_PER_LABEL) break;
    const point = convertCoordinateToScreen(place, viewport);
    if (printedNames.has(place.name) || !containsPoint(bounds, point)) continue;
    const label = findFreeLabel(listCandidates(place, point, land, isExport), bounds, occupied);
    if (!label) continue;
    labels.push(label);
    printedNames.add(place.name);
    coverRect(occupied, expandRect(label.rect, LABEL_SPACING));
  }
  return labels;
}
