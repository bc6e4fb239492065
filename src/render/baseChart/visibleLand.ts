import { getWorldSize, unprojectPoint, type BoundingBox, type Point, type Viewport } from '../../domain/geo';
import { measureCoastDensity } from './coastDensity';
import { loadSheetRings } from './loadSheetRings';
import type { WorldRing } from './worldRing';

export type LandOptions = {
  viewport: Viewport;
  /** `false` draws only the regions' land, with a sea grid elsewhere. Defaults to `true`. */
  hasWorldCoastline?: boolean;
  /** Keeps more detail on a dense coast than a live tile has time for. */
  isStillImage?: boolean;
  /** Keeps islets and every water-line, however dense the coast. It is too slow for a large viewport. */
  hasFullDetail?: boolean;
};

/** Both values are in screen points. `tolerance` is at most `MAX_TOLERANCE`. */
export type LandDetail = { tolerance: number; minRingSize: number };

export type ScreenVertex = Point & {
  clipSides: number;
  /** Cohen-Sutherland outcode: one bit for each side of the viewport that the vertex lies beyond. */
  outcode: number;
  /** The density of the coast around the vertex, divided by the density threshold. It is at least 1. */
  densityRatio: number;
  /** The largest `tolerance` that keeps the vertex. */
  maxTolerance: number;
};

/** A closed polygon in screen points. Skia stores float32, which is too coarse for world coordinates. */
export type ScreenRing = { size: number; vertices: ScreenVertex[] };

/** Exceeds the offset of the outermost water-line, so that a tile draws the lines of land in the adjacent tiles. */
const CULL_MARGIN = 15;
const MAX_TOLERANCE = 2;
/** Drawing time is proportional to the vertex count, so a coast that is denser than this gets less detail. */
const DENSITY_THRESHOLDS = { liveTile: 270, stillImage: 700 };
export const MIN_DRAWN_RING_SIZE = 2.5;
/** With `hasFullDetail`, a ring passes `minRingSize` as if it were this many times larger. */
const FULL_DETAIL_SIZE_FACTOR = 5;

/** Of three consecutive vertices beyond one side, the middle one is redundant unless a tolerance keeps it alone. */
function isLastVertexRedundant(vertices: readonly ScreenVertex[], next: ScreenVertex): boolean {
  const previous = vertices[vertices.length - 2];
  const last = vertices[vertices.length - 1];
  if (!previous || !last || (previous.outcode & last.outcode & next.outcode) === 0) return false;
  return last.maxTolerance <= previous.maxTolerance && last.maxTolerance <= next.maxTolerance;
}

function projectRing(ring: WorldRing, viewport: Viewport, getDensityRatio: (worldPoint: Point) => number): ScreenRing {
  const worldSize = getWorldSize(viewport.zoom);
  const [maxX, maxY] = [viewport.width + CULL_MARGIN, viewport.height + CULL_MARGIN];
  const vertices: ScreenVertex[] = [];
  for (const vertex of ring.vertices) {
    const x = (vertex.x - viewport.x) * worldSize + viewport.width / 2;
    const y = (vertex.y - viewport.y) * worldSize + viewport.height / 2;
    const outcode = (x < -CULL_MARGIN ? 1 : x > maxX ? 2 : 0) | (y < -CULL_MARGIN ? 4 : y > maxY ? 8 : 0);
    const densityRatio = getDensityRatio(vertex);
    const maxTolerance = Math.min((vertex.maxTolerance * worldSize) / Math.sqrt(densityRatio), MAX_TOLERANCE);
    const next = { x, y, clipSides: vertex.clipSides, outcode, densityRatio, maxTolerance };
    while (isLastVertexRedundant(vertices, next)) vertices.pop();
    vertices.push(next);
  }
  // A clipped ring is part of a larger one, however small it is.
  const extent = ring.isClipped ? Infinity : Math.max(ring.maxX - ring.minX, ring.maxY - ring.minY) * worldSize;
  return { size: extent / Math.sqrt(vertices[0]?.densityRatio ?? 1), vertices };
}

function projectRingInFullDetail(ring: WorldRing, viewport: Viewport): ScreenRing {
  const { size, vertices } = projectRing(ring, viewport, () => 1);
  return { size: size * FULL_DETAIL_SIZE_FACTOR, vertices };
}

/** Projects the copy of the world whose x runs from 0 to 1. */
function projectWorld({ viewport, hasWorldCoastline = true, isStillImage, hasFullDetail }: LandOptions): ScreenRing[] {
  const halfWidth = (viewport.width / 2 + CULL_MARGIN) / getWorldSize(viewport.zoom);
  const halfHeight = (viewport.height / 2 + CULL_MARGIN) / getWorldSize(viewport.zoom);
  const [minX, maxX] = [Math.max(viewport.x - halfWidth, 0), Math.min(viewport.x + halfWidth, 1)];
  const [minY, maxY] = [viewport.y - halfHeight, viewport.y + halfHeight];
  const southWest = unprojectPoint({ x: minX, y: maxY });
  const northEast = unprojectPoint({ x: maxX, y: minY });
  const bbox: BoundingBox = [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
  const densityThreshold = isStillImage ? DENSITY_THRESHOLDS.stillImage : DENSITY_THRESHOLDS.liveTile;
  return loadSheetRings(bbox, viewport.zoom, hasWorldCoastline).flatMap((sheetRings) => {
    const rings = sheetRings.filter(
      (ring) => ring.maxX >= minX && ring.minX <= maxX && ring.maxY >= minY && ring.minY <= maxY,
    );
    if (hasFullDetail) return rings.map((ring) => projectRingInFullDetail(ring, viewport));
    const getDensity = measureCoastDensity(sheetRings, viewport.zoom);
    const getDensityRatio = (worldPoint: Point) => Math.max(getDensity(worldPoint) / densityThreshold, 1);
    return rings.map((ring) => projectRing(ring, viewport, getDensityRatio));
  });
}

/** Returns the land in and just around `viewport`, which may span the antimeridian. */
export function findVisibleLand(options: LandOptions): ScreenRing[] {
  const { viewport } = options;
  const halfWidth = (viewport.width / 2 + CULL_MARGIN) / getWorldSize(viewport.zoom);
  const firstCopyIndex = Math.floor(viewport.x - halfWidth);
  return Array.from({ length: Math.ceil(viewport.x + halfWidth) - firstCopyIndex }).flatMap((_, index) =>
    projectWorld({ ...options, viewport: { ...viewport, x: viewport.x - firstCopyIndex - index } }),
  );
}

export function simplifyLand(land: readonly ScreenRing[], { tolerance, minRingSize }: LandDetail): ScreenVertex[][] {
  return land
    .filter((ring) => ring.size >= minRingSize)
    .map((ring) => ring.vertices.filter((vertex) => vertex.maxTolerance >= tolerance));
}
