import {
  clampNumber,
  convertCoordinateToScreen,
  getWorldSize,
  type BoundingBox,
  type Point,
  type Rect,
  type Size,
  type Viewport,
} from '../domain/geo';

const DIAGONAL = Math.SQRT1_2;

/** Unit vectors in the order that a label prefers them: beside, below, above, then the diagonals. */
export const LABEL_DIRECTIONS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: DIAGONAL, y: DIAGONAL },
  { x: DIAGONAL, y: -DIAGONAL },
  { x: -DIAGONAL, y: DIAGONAL },
  { x: -DIAGONAL, y: -DIAGONAL },
];

export function movePoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

/** A negative `margin` shrinks the rectangle. */
export function expandRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function createSquare({ x, y }: Point, halfSide: number): Rect {
  return expandRect({ x, y, width: 0, height: 0 }, halfSide);
}

export function getSegmentBounds(from: Point, to: Point): Rect {
  return {
    x: Math.min(from.x, to.x),
    y: Math.min(from.y, to.y),
    width: Math.abs(to.x - from.x),
    height: Math.abs(to.y - from.y),
  };
}

/** Returns the smallest rectangle that contains all of `rects`. With no `rects`, it overlaps nothing. */
export function mergeRects(rects: readonly Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.width));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

export function measureRectDistance(rect: Rect, { x, y }: Point): number {
  return Math.hypot(x - clampNumber(x, rect.x, rect.x + rect.width), y - clampNumber(y, rect.y, rect.y + rect.height));
}

/** Returns the rectangle of `size` whose nearest edge or corner is `distance` from `anchor` along `direction`. */
export function createAdjacentRect(anchor: Point, direction: Point, distance: number, { width, height }: Size): Rect {
  const { x, y } = movePoint(anchor, direction, distance);
  return {
    x: x + ((Math.sign(direction.x) - 1) * width) / 2,
    y: y + ((Math.sign(direction.y) - 1) * height) / 2,
    width,
    height,
  };
}

export function projectBox([west, south, east, north]: BoundingBox, viewport: Viewport): Rect {
  const { x, y } = convertCoordinateToScreen({ lat: north, lon: west }, viewport);
  const bottom = convertCoordinateToScreen({ lat: south, lon: west }, viewport).y;
  return { x, y, width: ((east - west) / 360) * getWorldSize(viewport.zoom), height: bottom - y };
}
