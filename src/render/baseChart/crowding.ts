import { getWorldSize, type Point } from '../../domain/geo';
import type { WorldRing } from './worldRing';

/** Returns 1 on an ordinary coast, and how many times denser than that the coast is in a marsh or among skerries. */
export type GetCrowding = (worldPoint: Point) => number;

const CELL_SIZE = 64;
const COUNTED_TOLERANCE = 0.5;
const ORDINARY_VERTICES_PER_CELL = 48;
const ZOOM_STEP = 0.5;

const crowdingCache = new WeakMap<readonly WorldRing[], Map<number, GetCrowding>>();

function countVertices(rings: readonly WorldRing[], zoom: number): GetCrowding {
  const cellsPerSide = Math.ceil(getWorldSize(zoom) / CELL_SIZE);
  const minTolerance = COUNTED_TOLERANCE / getWorldSize(zoom);
  const getCellIndex = ({ x, y }: Point) => Math.floor(y * cellsPerSide) * cellsPerSide + Math.floor(x * cellsPerSide);
  const vertexCounts = new Map<number, number>();
  for (const { vertices } of rings) {
    for (const vertex of vertices) {
      if (vertex.maxTolerance < minTolerance) continue;
      const cellIndex = getCellIndex(vertex);
      vertexCounts.set(cellIndex, (vertexCounts.get(cellIndex) ?? 0) + 1);
    }
  }
  return (point) => Math.max((vertexCounts.get(getCellIndex(point)) ?? 0) / ORDINARY_VERTICES_PER_CELL, 1);
}

/**
 * Drawing time is proportional to the vertex count, so crowded coasts get less detail. Crowding depends on the sheet
 * and the zoom alone, never on the viewport, so adjacent tiles agree.
 */
export function measureCrowding(sheetRings: readonly WorldRing[], zoom: number): GetCrowding {
  const steppedZoom = Math.round(zoom / ZOOM_STEP) * ZOOM_STEP;
  const crowdingByZoom = crowdingCache.get(sheetRings) ?? new Map<number, GetCrowding>();
  const getCrowding = crowdingByZoom.get(steppedZoom) ?? countVertices(sheetRings, steppedZoom);
  crowdingCache.set(sheetRings, crowdingByZoom.set(steppedZoom, getCrowding));
  return getCrowding;
}
