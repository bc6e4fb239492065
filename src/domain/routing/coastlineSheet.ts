import type { BoundingBox, Coordinate } from '../geo';

/**
 * Land polygons clipped to `bbox`. Each ring is closed (its last vertex repeats the first) and counterclockwise, so
 * land lies to the left of every edge. Rings have no holes and do not overlap.
 */
export type CoastlineSheet = { bbox: BoundingBox; rings: Coordinate[][] };

/** A clip edge is where the data ends, not a coast. Its vertices equal a value of `bbox` exactly. */
export function isClipEdge(bbox: BoundingBox, from: Coordinate, to: Coordinate): boolean {
  if (from.lon === to.lon && (from.lon === bbox[0] || from.lon === bbox[2])) return true;
  return from.lat === to.lat && (from.lat === bbox[1] || from.lat === bbox[3]);
}
