import { coverPolygons, coverRect, createMask, type Mask } from '../mask';
import { createSquare } from '../rects';
import { findVisibleLand, MIN_DRAWN_RING_SIZE, simplifyLand, type LandOptions } from './visibleLand';

/** Covers the land that `drawBaseChart` draws for the same options, except islands under `minRingSize` points. */
export function createLandMask(options: LandOptions, cellSize: number, minRingSize = MIN_DRAWN_RING_SIZE): Mask {
  const mask = createMask(options.viewport, cellSize);
  const rings = simplifyLand(findVisibleLand(options), { tolerance: cellSize / 3, minRingSize });
  coverPolygons(mask, rings);
  // An islet can lie between the centres of the cells.
  for (const [vertex] of rings) if (vertex) coverRect(mask, createSquare(vertex, 0));
  return mask;
}
