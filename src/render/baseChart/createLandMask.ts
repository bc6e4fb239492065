import { coverPolygons, coverRect, createMask, type Mask } from '../mask';
import { findVisibleLand, projectLand, type LandOptions } from './visibleLand';

/** Covers the land that `drawBaseChart` draws for the same options. */
export function createLandMask(options: LandOptions, cellSize: number): Mask {
  const mask = createMask(options.viewport, cellSize);
  const rings = projectLand(findVisibleLand(options), { tolerance: cellSize / 3, minRingSize: 2.5 });
  coverPolygons(mask, rings);
  // An islet can lie between the centres of the cells.
  for (const [vertex] of rings) if (vertex) coverRect(mask, { x: vertex.x, y: vertex.y, width: 0, height: 0 });
  return mask;
}
