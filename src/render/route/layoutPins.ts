import {
  calculatePointDistance,
  convertCoordinateToScreen,
  type Point,
  type Rect,
  type Viewport,
} from '../../domain/geo';
import { createSquare, LABEL_DIRECTIONS, movePoint } from '../rects';
import { getPinOuterRadius, type OverlayPin, type RouteOverlay } from './routeOverlay';

export type PositionedPin = OverlayPin & { center: Point; outerRadius: number };

/** How far a pin may move to clear another, in radii. */
const SHIFT_RATIOS = [0.5, 1, 1.5, 2.3];

export function getPinRect({ center, outerRadius }: PositionedPin): Rect {
  return createSquare(center, outerRadius);
}

function findFreeCenter(point: Point, radius: number, shifts: number[], pins: PositionedPin[]): Point | undefined {
  const shiftedPoints = shifts.flatMap((ratio) =>
    LABEL_DIRECTIONS.map((direction) => movePoint(point, direction, ratio * radius)),
  );
  return [point, ...shiftedPoints].find((center) =>
    pins.every((pin) => calculatePointDistance(center, pin.center) >= radius + pin.outerRadius),
  );
}

/** No two pins overlap: a pin with a symbol moves aside, and a pin that still has no room is dropped. */
export function layoutPins(overlay: RouteOverlay, viewport: Viewport): PositionedPin[] {
  const symbolPins = overlay.pins.filter((pin) => pin.symbol !== undefined);
  const dots = overlay.pins.filter((pin) => pin.symbol === undefined);
  const positionedPins: PositionedPin[] = [];
  for (const pin of [...symbolPins, ...dots]) {
    const outerRadius = getPinOuterRadius(pin, overlay);
    const point = convertCoordinateToScreen(pin.coordinate, viewport);
    const center = findFreeCenter(point, outerRadius, pin.symbol === undefined ? [] : SHIFT_RATIOS, positionedPins);
    if (center) positionedPins.push({ ...pin, center, outerRadius });
  }
  return positionedPins;
}
