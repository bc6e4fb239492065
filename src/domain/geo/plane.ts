export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** `x` and `y` are the top left corner. */
export type Rect = Point & Size;
export type Insets = { top: number; right: number; bottom: number; left: number };

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function createUniformInsets(inset: number): Insets {
  return { top: inset, right: inset, bottom: inset, left: inset };
}

export function createCenteredRect(center: Point, { width, height }: Size): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns the part of an area of `size` that lies inside `insets`. */
export function createInsetRect({ width, height }: Size, { top, right, bottom, left }: Insets): Rect {
  return { x: left, y: top, width: width - left - right, height: height - top - bottom };
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function areRectsOverlapping(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function calculatePointDistance(from: Point, to: Point): number {
  'worklet';
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  // The router calls this in its inner loop, where Math.hypot is measurably slower.
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** `fraction` 0 gives `from` and 1 gives `to`. */
export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function findNearestSegmentPoint(point: Point, start: Point, end: Point): Point {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return start;
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return interpolatePoint(start, end, clampNumber(fraction, 0, 1));
}
