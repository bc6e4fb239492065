import { findRegionAt } from '../../catalog';
import {
  convertCoordinateToScreen,
  createViewport,
  fitCamera,
  getWorldSize,
  type Point,
  type Rect,
  type Size,
  type Viewport,
} from '../../domain/geo';
import { createLandMask } from '../baseChart/createLandMask';
import { coverPolyline, coverRect, createMask, findLargestClearSquare, type Mask } from '../mask';
import { convertPathToScreen } from '../projectPath';
import { createSquare, expandRect } from '../rects';
import { listOverlayCoordinates, type RouteOverlay } from '../route/routeOverlay';

export type FramingOptions = {
  overlay: RouteOverlay;
  size: Size;
  /** The area that the route stays within. */
  routeBounds: Rect;
  /** The larger area that labels and ornament stay within. */
  labelBounds: Rect;
  hasIllustration: boolean;
};

export type IllustrationSlot = { square: Rect; isOnOpenWater: boolean };
type Framing = { viewport: Viewport; illustration: IllustrationSlot | null };
type Candidate = { viewport: Viewport; square: Rect };

export const ORNAMENT_CELL_SIZE = 6;
/** With less room than `withoutShift` the route moves aside, and with less than `withoutZoom` the zoom changes. */
const ILLUSTRATION_WIDTHS = { max: 240, withoutShift: 180, withoutZoom: 120, min: 84 };
const MAX_CARTOUCHE_WIDTH = 150;
const CARTOUCHE_MARGIN = 8;
/** Closer than this, a short route shows too little coast to be recognized. */
const MAX_REGION_ZOOM = 12.2;
/** Closer than this, the world coastline looks angular. */
const MAX_WORLD_ZOOM = 10.8;
const ZOOM_OUT_STEPS = [0, 0.2, 0.45, 0.75, 1.1];
/** How far the route may move from the centre of its bounds to make room for the illustration. */
const MAX_ROUTE_SHIFT = 80;
const ROUTE_CLEARANCE = 6;
const PIN_CLEARANCE = 12;

/** Covers the route and its pins, with the clearance that ornament keeps from them. */
export function coverRoute(mask: Mask, overlay: RouteOverlay, viewport: Viewport): void {
  for (const { path } of overlay.lines) coverPolyline(mask, convertPathToScreen(path, viewport), 2 * ROUTE_CLEARANCE);
  const pinCoordinates = overlay.pins.filter((pin) => pin.symbol !== undefined).map((pin) => pin.coordinate);
  for (const center of convertPathToScreen(pinCoordinates, viewport)) {
    coverRect(mask, createSquare(center, overlay.pinRadius + PIN_CLEARANCE));
  }
}

function selectMaxZoom({ pins }: RouteOverlay): number {
  return pins.some((pin) => findRegionAt(pin.coordinate)) ? MAX_REGION_ZOOM : MAX_WORLD_ZOOM;
}

function fitViewport(
  { overlay, size, routeBounds: { x, y, width, height } }: FramingOptions,
  maxZoom: number,
): Viewport {
  const insets = { left: x, top: y, right: size.width - x - width, bottom: size.height - y - height };
  return createViewport(fitCamera(listOverlayCoordinates(overlay), size, insets, maxZoom), size);
}

/** Returns the viewports at `zoom` that keep the route inside `routeBounds`, the centred one first. */
function listViewports(options: FramingOptions, zoom: number): Viewport[] {
  const centered = fitViewport(options, zoom);
  const points = listOverlayCoordinates(options.overlay).map((coordinate) =>
    convertCoordinateToScreen(coordinate, centered),
  );
  const listCenters = (axis: keyof Point) => {
    const maxShift = points.reduce(
      (min, point) => Math.min(min, point[axis] - options.routeBounds[axis]),
      MAX_ROUTE_SHIFT,
    );
    const shifts = maxShift < ORNAMENT_CELL_SIZE ? [0] : [0, -maxShift, maxShift];
    return shifts.map((shift) => centered[axis] + shift / getWorldSize(centered.zoom));
  };
  const centersY = listCenters('y');
  return listCenters('x').flatMap((x) => centersY.map((y) => ({ ...centered, x, y })));
}

/** Returns the first candidate with a square of `sufficientWidth`, or else the one with the largest square. */
function selectCandidate<Input>(
  inputs: readonly Input[],
  createCandidate: (input: Input) => Candidate,
  sufficientWidth: number,
): Candidate {
  const candidates: Candidate[] = [];
  for (const input of inputs) {
    const candidate = createCandidate(input);
    if (candidate.square.width >= sufficientWidth) return candidate;
    candidates.push(candidate);
  }
  return candidates.reduce((best, candidate) => (candidate.square.width > best.square.width ? candidate : best));
}

function limitSquare(square: Rect, maxWidth: number): Rect {
  return expandRect(square, Math.min((maxWidth - square.width) / 2, 0));
}

/** The preferred zoom, then wider views, and last the closest view, which can make a fjord wide enough. */
function listZooms(options: FramingOptions): number[] {
  const { zoom } = fitViewport(options, selectMaxZoom(options.overlay));
  return [...ZOOM_OUT_STEPS.map((step) => zoom - step), fitViewport(options, MAX_REGION_ZOOM).zoom];
}

function findCandidate(options: FramingOptions, createBaseMask: (viewport: Viewport) => Mask): Candidate | null {
  function createCandidate(viewport: Viewport): Candidate {
    const mask = createBaseMask(viewport);
    coverRoute(mask, options.overlay, viewport);
    return { viewport, square: findLargestClearSquare(mask, options.labelBounds) };
  }
  const selectAtZoom = (zoom: number) =>
    selectCandidate(listViewports(options, zoom), createCandidate, ILLUSTRATION_WIDTHS.withoutShift);
  const candidate = selectCandidate(listZooms(options), selectAtZoom, ILLUSTRATION_WIDTHS.withoutZoom);
  return candidate.square.width >= ILLUSTRATION_WIDTHS.min ? candidate : null;
}

/**
 * Chooses the viewport and the square for the illustration. The illustration shrinks before the chart zooms out.
 * Where there is still no open water, as on a lake, it only keeps clear of the route.
 */
export function frameRoute(options: FramingOptions): Framing {
  const plainFraming = { viewport: fitViewport(options, selectMaxZoom(options.overlay)), illustration: null };
  if (!options.hasIllustration) return plainFraming;
  const onWater = findCandidate(options, (viewport) =>
    createLandMask({ viewport, isStillImage: true }, ORNAMENT_CELL_SIZE),
  );
  if (onWater) {
    const square = limitSquare(onWater.square, ILLUSTRATION_WIDTHS.max);
    return { viewport: onWater.viewport, illustration: { square, isOnOpenWater: true } };
  }
  const onLand = findCandidate(options, (viewport) => createMask(viewport, ORNAMENT_CELL_SIZE));
  if (!onLand) return plainFraming;
  const square = limitSquare(expandRect(onLand.square, -CARTOUCHE_MARGIN), MAX_CARTOUCHE_WIDTH);
  return { viewport: onLand.viewport, illustration: { square, isOnOpenWater: false } };
}
