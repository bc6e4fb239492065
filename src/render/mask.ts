import { listAdjacentPairs, sumBy } from '../domain/collections';
import { calculatePointDistance, clampNumber, interpolatePoint, type Point, type Rect, type Size } from '../domain/geo';
import { expandRect, getSegmentBounds } from './rects';

/** A coarse bitmap of an area in screen points, for finding free positions. A cell is 1 when it is covered. */
export type Mask = { cellSize: number; columnCount: number; rows: Uint8Array[] };

export function createMask({ width, height }: Size, cellSize: number): Mask {
  const columnCount = Math.ceil(width / cellSize);
  const rows = Array.from({ length: Math.ceil(height / cellSize) }, () => new Uint8Array(columnCount));
  return { cellSize, columnCount, rows };
}

/** Returns the rows and the range of columns that `rect` touches. */
function findCells({ cellSize, columnCount, rows }: Mask, { x, y, width, height }: Rect) {
  return {
    rows: rows.slice(Math.max(Math.floor(y / cellSize), 0), Math.max(Math.ceil((y + height) / cellSize), 0)),
    startColumn: clampNumber(Math.floor(x / cellSize), 0, columnCount),
    endColumn: clampNumber(Math.ceil((x + width) / cellSize), 0, columnCount),
  };
}

export function coverRect(mask: Mask, rect: Rect): void {
  const { rows, startColumn, endColumn } = findCells(mask, rect);
  for (const row of rows) row.fill(1, startColumn, endColumn);
}

function coverSegment(mask: Mask, from: Point, to: Point, width: number): void {
  const length = calculatePointDistance(from, to);
  const middle = interpolatePoint(from, to, 0.5);
  const bounds = expandRect(getSegmentBounds(from, to), width / 2);
  if (length <= 2 * mask.cellSize) return coverRect(mask, bounds);
  // Halving skips the parts of a long segment that lie outside the mask.
  const { rows, startColumn, endColumn } = findCells(mask, bounds);
  if (rows.length === 0 || startColumn === endColumn) return;
  coverSegment(mask, from, middle, width);
  coverSegment(mask, middle, to, width);
}

export function coverPolyline(mask: Mask, points: readonly Point[], width: number): void {
  for (const [from, to] of listAdjacentPairs(points)) coverSegment(mask, from, to, width);
}

/** Covers the cells whose centres lie inside `rings`, which must be closed and must not overlap. */
export function coverPolygons({ cellSize, rows }: Mask, rings: readonly (readonly Point[])[]): void {
  const crossingsByRow = rows.map((): number[] => []);
  for (const [from, to] of rings.flatMap(listAdjacentPairs)) {
    const endRow = Math.min(Math.round(Math.max(from.y, to.y) / cellSize), rows.length);
    for (let rowIndex = Math.max(Math.round(Math.min(from.y, to.y) / cellSize), 0); rowIndex < endRow; rowIndex++) {
      const x = from.x + ((to.x - from.x) * ((rowIndex + 0.5) * cellSize - from.y)) / (to.y - from.y);
      crossingsByRow[rowIndex]?.push(Math.max(Math.round(x / cellSize), 0));
    }
  }
  crossingsByRow.forEach((columns, rowIndex) => {
    columns.sort((first, second) => first - second);
    for (let index = 1; index < columns.length; index += 2) rows[rowIndex]?.fill(1, columns[index - 1], columns[index]);
  });
}

function containsValue(mask: Mask, rect: Rect, value: 0 | 1): boolean {
  const { rows, startColumn, endColumn } = findCells(mask, rect);
  return rows.some((row) => row.subarray(startColumn, endColumn).includes(value));
}

export function isRectClear(mask: Mask, rect: Rect): boolean {
  return !containsValue(mask, rect, 1);
}

export function isRectCovered(mask: Mask, rect: Rect): boolean {
  return !containsValue(mask, rect, 0);
}

/** Returns the fraction of the cells under `rect` that are covered. */
export function measureCoverage(mask: Mask, rect: Rect): number {
  const { rows, startColumn, endColumn } = findCells(mask, rect);
  const coveredCount = sumBy(rows, (row) => row.subarray(startColumn, endColumn).reduce((sum, cell) => sum + cell, 0));
  return coveredCount / Math.max(rows.length * (endColumn - startColumn), 1);
}

/** Returns the largest clear square inside `bounds`; of several, the median one, which is central in its area. */
export function findLargestClearSquare({ cellSize, columnCount, rows }: Mask, bounds: Rect): Rect {
  const [startColumn, endColumn] = [Math.ceil(bounds.x / cellSize), Math.floor((bounds.x + bounds.width) / cellSize)];
  const [startRow, endRow] = [Math.ceil(bounds.y / cellSize), Math.floor((bounds.y + bounds.height) / cellSize)];
  let maxSide = 0;
  let corners: Point[] = [];
  // sides[column] is the side, in cells, of the largest clear square whose bottom right cell is in that column.
  let sidesAbove = new Uint16Array(columnCount);
  for (let row = startRow; row < endRow; row++) {
    const sides = new Uint16Array(columnCount);
    for (let column = startColumn; column < endColumn; column++) {
      if (rows[row]?.[column] !== 0) continue;
      const side = 1 + Math.min(sides[column - 1] ?? 0, sidesAbove[column - 1] ?? 0, sidesAbove[column] ?? 0);
      sides[column] = side;
      if (side > maxSide) [maxSide, corners] = [side, []];
      if (side === maxSide) corners.push({ x: (column + 1 - side) * cellSize, y: (row + 1 - side) * cellSize });
    }
    sidesAbove = sides;
  }
  const { x, y } = corners[Math.floor(corners.length / 2)] ?? bounds;
  return { x, y, width: maxSide * cellSize, height: maxSide * cellSize };
}
