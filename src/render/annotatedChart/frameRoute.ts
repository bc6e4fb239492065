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
import { createSquare, expandRect } from '../rects';
import { convertPathToScreen, listOverlayCoordinates, type RouteOverlay } from '../route/routeOverlay';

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
const MIN_ILLUSTRATION_WIDTH = 120;
const PREFERRED_ILLUSTRATION_WIDTH = 180;
const MAX_ILLUSTRATION_WIDTH = 240;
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
    const slack = points.reduce(
      (min, point) => Math.min(min, point[axis] - options.routeBounds[axis]),
      MAX_ROUTE_SHIFT,
    );
    const shifts = slack < ORNAMENT_CELL_SIZE ? [0] : [0, -slack, slack];
    return shifts.map((shift) => centered[axis] + shift / getWorldSize(centered.zoom));
  };
  const centersY = listCenters('y');
  return listCenters('x').flatMap((x) => centersY.map((y) => ({ ...centered, x, y })));
}

/** Returns the first viewport at `zoom` with a square of the preferred width, or else the one with the largest square. */
function findBestCandidate(
  options: FramingOptions,
  zoom: number,
  createBaseMask: (viewport: Viewport) => Mask,
): Candidate {
  const candidates: Candidate[] = [];
  for (const viewport of listViewports(options, zoom)) {
    const mask = createBaseMask(viewport);
    coverRoute(mask, options.overlay, viewport);
    const square = findLargestClearSquare(mask, options.labelBounds);
    if (square.width >= PREFERRED_ILLUSTRATION_WIDTH) return { viewport, square };
    candidates.push({ viewport, square });
  }
  return candidates.reduce((best, candidate) => (candidate.square.width > best.square.width ? candidate : best));
}

function limitSquare(square: Rect, maxWidth: number): Rect {
  return expandRect(square, Math.min((maxWidth - square.width) / 2, 0));
}

function findCandidate(options: FramingOptions, createBaseMask: (viewport: Viewport) => Mask): Candidate | null {
  const fitZoom = fitViewport(options, selectMaxZoom(options.overlay)).zoom;
  for (const step of ZOOM_OUT_STEPS) {
    const candidate = findBestCandidate(options, fitZoom - step, createBaseMask);
    if (candidate.square.width >= MIN_ILLUSTRATION_WIDTH) return candidate;
  }
  return null;
}

/**
 * Chooses the viewport and the square for the illustration. The illustration shrinks before the chart zooms out.
 * Where there is still no open water, as on a lake, it only keeps clear of the route.
 */
export function frameRoute(options: FramingOptions): Framing {
  const plainFraming = { viewport: fitViewport(options, selectMaxZoom(options.overlay)), illustration: null };
  if (!options.hasIllustration) return plainFraming;
  const onWater = findCandidate(options, (viewport) => createLandMask({ viewport }, ORNAMENT_CELL_SIZE));
  if (onWater) {
    const square = limitSquare(onWater.square, MAX_ILLUSTRATION_WIDTH);
    return { viewport: onWater.viewport, illustration: { square, isOnOpenWater: true } };
  }
  const onLand = findCandidate(options, (viewport) => createMask(viewport, ORNAMENT_CELL_SIZE));
  if (!onLand) return plainFraming;
  const square = limitSquare(expandRect(onLand.square, -CARTOUCHE_MARGIN), MAX_CARTOUCHE_WIDTH);
  return { viewport: onLand.viewport, illustration: { square, isOnOpenWater: false } };
}
