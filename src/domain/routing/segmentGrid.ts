import { calculatePointDistance, type Point } from '../geo';
import type { Segment } from './lineGeometry';

/**
 * The segments that pass through each cell of a square grid. A query visits only the cells along its line, where an
 * R-tree would return everything in the line's bounding box.
 */
export type SegmentGrid<Item extends Segment> = Map<number, Item[]>;

const CELL_SIZE_METERS = 500;
/** A cell's key is `row * ROW_STRIDE + column`. Cells 2,048 km apart share a key, which only adds candidates. */
const ROW_STRIDE = 4096;
/** Absorbs rounding where a line passes exactly along the edge or through the corner of a cell. */
const TOLERANCE_METERS = 0.01;

export function getCellKey({ x, y }: Point): number {
  return Math.floor(y / CELL_SIZE_METERS) * ROW_STRIDE + Math.floor(x / CELL_SIZE_METERS);
}

/** Returns the keys of the cells within `paddingMeters` of the line, row by row. */
function listCellKeys(from: Point, to: Point, paddingMeters: number): number[] {
  if (from.y > to.y) return listCellKeys(to, from, paddingMeters);
  const slope = (to.x - from.x) / (to.y - from.y);
  const lastRow = Math.floor((to.y + paddingMeters) / CELL_SIZE_METERS);
  const keys: number[] = [];
  for (let row = Math.floor((from.y - paddingMeters) / CELL_SIZE_METERS); row <= lastRow; row++) {
    const minY = row * CELL_SIZE_METERS - paddingMeters;
    const maxY = (row + 1) * CELL_SIZE_METERS + paddingMeters;
    const entryX = minY > from.y && minY < to.y ? from.x + (minY - from.y) * slope : from.x;
    const exitX = maxY > from.y && maxY < to.y ? from.x + (maxY - from.y) * slope : to.x;
    const firstColumn = Math.floor((Math.min(entryX, exitX) - paddingMeters) / CELL_SIZE_METERS);
    const lastColumn = Math.floor((Math.max(entryX, exitX) + paddingMeters) / CELL_SIZE_METERS);
    for (let column = firstColumn; column <= lastColumn; column++) keys.push(row * ROW_STRIDE + column);
  }
  return keys;
}

export function buildSegmentGrid<Item extends Segment>(segments: readonly Item[]): SegmentGrid<Item> {
  const grid: SegmentGrid<Item> = new Map();
  for (const segment of segments) {
    for (const key of listCellKeys(segment.start, segment.end, TOLERANCE_METERS)) {
      const cell = grid.get(key);
      if (cell) cell.push(segment);
      else grid.set(key, [segment]);
    }
  }
  return grid;
}

/** Returns, once each, every segment within `paddingMeters` of the line, and some others that share a cell with it. */
export function listNearbySegments<Item extends Segment>(
  grid: SegmentGrid<Item>,
  from: Point,
  to: Point,
  paddingMeters: number,
): Item[] {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  // An offset is a position across the line, multiplied by the line's length. It is calculated inline because without
  // a JIT a function call per segment costs more than the arithmetic.
  const lineOffset = deltaX * from.y - deltaY * from.x;
  const paddingOffset = (paddingMeters + TOLERANCE_METERS) * calculatePointDistance(from, to);
  const minOffset = lineOffset - paddingOffset;
  const maxOffset = lineOffset + paddingOffset;

  const segments = new Set<Item>();
  for (const key of listCellKeys(from, to, paddingMeters)) {
    const cell = grid.get(key);
    if (!cell) continue;
    for (const segment of cell) {
      const { start, end } = segment;
      const startOffset = deltaX * start.y - deltaY * start.x;
      const endOffset = deltaX * end.y - deltaY * end.x;
      const isWhollyLeft = startOffset > maxOffset && endOffset > maxOffset;
      const isWhollyRight = startOffset < minOffset && endOffset < minOffset;
      if (!isWhollyLeft && !isWhollyRight) segments.add(segment);
    }
  }
  return [...segments];
}
