import { getOrCreate } from '../../domain/collections';
import { getWorldSize, type Point } from '../../domain/geo';
import type { WorldRing } from './worldRing';

/** Returns the number of coast vertices in an area of about one tile around `worldPoint`. */
type GetDensity = (worldPoint: Point) => number;

const CELL_SIZE = 80;
/** About that of the water-lines, which take most of the drawing time. */
const COUNTED_TOLERANCE = 1.2;
const ZOOM_STEP = 0.5;

const densityCache = new WeakMap<readonly WorldRing[], Map<number, GetDensity>>();

function addCount(counts: Map<number, number>, cellIndex: number, count: number): void {
  counts.set(cellIndex, (counts.get(cellIndex) ?? 0) + count);
}

function createDensityLookup(rings: readonly WorldRing[], zoom: number): GetDensity {
  const cellsPerSide = Math.ceil(getWorldSize(zoom) / CELL_SIZE);
  const minTolerance = COUNTED_TOLERANCE / getWorldSize(zoom);
  const getCellIndex = ({ x, y }: Point) => Math.floor(y * cellsPerSide) * cellsPerSide + Math.floor(x * cellsPerSide);
  const cellCounts = new Map<number, number>();
  for (const { vertices } of rings) {
    for (const vertex of vertices)
      if (vertex.maxTolerance >= minTolerance) addCount(cellCounts, getCellIndex(vertex), 1);
  }
  const neighborOffsets = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * cellsPerSide + column));
  const neighborhoodCounts = new Map<number, number>();
  for (const [cellIndex, count] of cellCounts) {
    for (const offset of neighborOffsets) addCount(neighborhoodCounts, cellIndex + offset, count);
  }
  return (point) => neighborhoodCounts.get(getCellIndex(point)) ?? 0;
}

/** Density depends on the sheet and the zoom alone, never on the viewport, so adjacent tiles agree. */
export function measureCoastDensity(sheetRings: readonly WorldRing[], zoom: number): GetDensity {
  const steppedZoom = Math.round(zoom / ZOOM_STEP) * ZOOM_STEP;
  const densityByZoom = getOrCreate(densityCache, sheetRings, () => new Map<number, GetDensity>());
  return getOrCreate(densityByZoom, steppedZoom, () => createDensityLookup(sheetRings, steppedZoom));
}
