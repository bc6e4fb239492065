import type { Coordinate } from '../../domain/geo';

export type OverlayLine = {
  path: Coordinate[];
  color: string;
  /** A darker edge, for a colour with too little contrast against the sea. */
  outlineColor?: string;
  width: number;
  isDashed?: boolean;
  label?: string;
};

export type OverlayPin = {
  coordinate: Coordinate;
  /** A pin without a symbol is a small dot. */
  symbol?: number | 'anchor';
  name?: string;
  color: string;
  symbolColor: string;
  /** Marks the base. */
  hasRing?: boolean;
};

/** What to draw of a route, independent of the viewport. Sizes are in points. */
export type RouteOverlay = {
  lines: OverlayLine[];
  pins: OverlayPin[];
  casingColor: string;
  pinRadius: number;
  dotRadius: number;
  cornerRadius: number;
};

const PIN_CASING_WIDTH = 1.3;
const BASE_RING_WIDTH = 3;

/** Includes the casing and the ring. */
export function getPinOuterRadius({ symbol, hasRing }: OverlayPin, overlay: RouteOverlay): number {
  if (symbol === undefined) return overlay.dotRadius + PIN_CASING_WIDTH;
  return overlay.pinRadius + (hasRing ? BASE_RING_WIDTH : PIN_CASING_WIDTH);
}

export function listOverlayCoordinates({ lines, pins }: RouteOverlay): Coordinate[] {
  return [...pins.map((pin) => pin.coordinate), ...lines.flatMap((line) => line.path)];
}
