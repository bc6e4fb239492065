import type { BoundingBox, Coordinate, Point } from '../geo';
import { isClipEdge, type CoastlineSheet } from './coastlineSheet';
import { isCrossingSegment, type Segment } from './lineGeometry';
import { createLocalPlane, type LocalPlane } from './localPlane';
import { buildSegmentGrid, listNearbySegments, type SegmentGrid } from './segmentGrid';

/** One edge of a ring, with land to its left. */
export type CoastSegment = Segment & { isClipEdge: boolean };
/** A sheet in its local plane, ready for queries. */
export type CoastIndex = {
  plane: LocalPlane;
  segments: CoastSegment[];
  grid: SegmentGrid<CoastSegment>;
  /** A cache for the cells of `grid` that no coast passes through, and so are all land or all water. */
  isLandByCellKey: Map<number, boolean>;
};

function projectRing(ring: readonly Coordinate[], bbox: BoundingBox, plane: LocalPlane): CoastSegment[] {
  const points = ring.map(plane.convertToPoint);
  return ring.slice(1).map((coordinate, index) => ({
    start: points[index] as Point,
    end: points[index + 1] as Point,
    isClipEdge: isClipEdge(bbox, ring[index] as Coordinate, coordinate),
  }));
}

export function buildCoastIndex({ bbox, rings }: CoastlineSheet): CoastIndex {
  const plane = createLocalPlane(bbox);
  const segments = rings.flatMap((ring) => projectRing(ring, bbox, plane));
  return { plane, segments, grid: buildSegmentGrid(segments), isLandByCellKey: new Map() };
}

/** The order of the result is unspecified. */
export function listCrossedSegments(coast: CoastIndex, from: Point, to: Point): CoastSegment[] {
  return listNearbySegments(coast.grid, from, to, 0).filter((segment) => isCrossingSegment(from, to, segment));
}
