import { getWorldSize, unprojectPoint, type BoundingBox, type Point, type Viewport } from '../../domain/geo';
import { measureCoastDensity } from './coastDensity';
import { loadSheetRings } from './loadSheetRings';
import type { WorldRing } from './worldRing';

export type LandOptions = {
  viewport: Viewport;
  /** `false` draws only the regions' land, with a sea grid elsewhere. Defaults to `true`. */
  hasWorldCoastline?: boolean;
  /** Keeps more detail on a crowded coast than a live tile has time for. */
  isStillImage?: boolean;
};

/** Both values are in screen points. `tolerance` is at most `MAX_TOLERANCE`. */
export type LandDetail = { tolerance: number; minRingSize: number };

export type ScreenVertex = Point & {
  clipSides: number;
  /** Cohen-Sutherland outcode: one bit for each side of the viewport that the vertex lies beyond. */
  outcode: number;
  /** 1 on an ordinary coast; in a marsh or among skerries, how many times denser than that the coast is. */
  crowding: number;
  /** The largest `tolerance` that keeps the vertex. */
  maxTolerance: number;
};

/** A closed polygon in screen points. Skia stores float32, which is too coarse for world coordinates. */
export type ScreenRing = { size: number; vertices: ScreenVertex[] };

/** Exceeds the reach of the outermost water-line, so that a tile draws the lines of land in the adjacent tiles. */
const CULL_MARGIN = 15;
const MAX_TOLERANCE = 2;
/** Drawing time is proportional to the vertex count, so a coast that is denser than this gets less detail. */
const ORDINARY_DENSITIES = { liveTile: 270, stillImage: 700 };
export const MIN_DRAWN_RING_SIZE = 2.5;

/** Of three consecutive vertices beyond one side, the middle one is redundant unless a tolerance keeps it alone. */
function isLastVertexRedundant(vertices: readonly ScreenVertex[], next: ScreenVertex): boolean {
  const previous = vertices[vertices.length - 2];
  const last = vertices[vertices.length - 1];
  if (!previous || !last || (previous.outcode & last.outcode & next.outcode) === 0) return false;
  return last.maxTolerance <= previous.maxTolerance && last.maxTolerance <= next.maxTolerance;
}

function projectRing(ring: WorldRing, viewport: Viewport, getCrowding: (worldPoint: Point) => number): ScreenRing {
  const worldSize = getWorldSize(viewport.zoom);
  const [maxX, maxY] = [viewport.width + CULL_MARGIN, viewport.height + CULL_MARGIN];
  const vertices: ScreenVertex[] = [];
  for (const vertex of ring.vertices) {
    const x = (vertex.x - viewport.x) * worldSize + viewport.width / 2;
    const y = (vertex.y - viewport.y) * worldSize + viewport.height / 2;
    const outcode = (x < -CULL_MARGIN ? 1 : x > maxX ? 2 : 0) | (y < -CULL_MARGIN ? 4 : y > maxY ? 8 : 0);
    const crowding = getCrowding(vertex);
    const maxTolerance = Math.min((vertex.maxTolerance * worldSize) / Math.sqrt(crowding), MAX_TOLERANCE);
    const next = { x, y, clipSides: vertex.clipSides, outcode, crowding, maxTolerance };
    while (isLastVertexRedundant(vertices, next)) vertices.pop();
    vertices.push(next);
  }
  // A clipped ring is part of a larger one, however small it is.
  const extent = ring.isClipped ? Infinity : Math.max(ring.maxX - ring.minX, ring.maxY - ring.minY) * worldSize;
  return { size: extent / Math.sqrt(vertices[0]?.crowding ?? 1), vertices };
}

/** Projects the copy of the world whose x runs from 0 to 1. */
function projectWorld({ viewport, hasWorldCoastline = true, isStillImage }: LandOptions): ScreenRing[] {
  const reachX = (viewport.width / 2 + CULL_MARGIN) / getWorldSize(viewport.zoom);
  const reachY = (viewport.height / 2 + CULL_MARGIN) / getWorldSize(viewport.zoom);
  const [minX, maxX] = [Math.max(viewport.x - reachX, 0), Math.min(viewport.x + reachX, 1)];
  const [minY, maxY] = [viewport.y - reachY, viewport.y + reachY];
  const southWest = unprojectPoint({ x: minX, y: maxY });
  const northEast = unprojectPoint({ x: maxX, y: minY });
  const bbox: BoundingBox = [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
  const ordinaryDensity = isStillImage ? ORDINARY_DENSITIES.stillImage : ORDINARY_DENSITIES.liveTile;
  return loadSheetRings(bbox, viewport.zoom, hasWorldCoastline).flatMap((sheetRings) => {
    const getDensity = measureCoastDensity(sheetRings, viewport.zoom);
    const getCrowding = (worldPoint: Point) => Math.max(getDensity(worldPoint) / ordinaryDensity, 1);
    return sheetRings
      .filter((ring) => ring.maxX >= minX && ring.minX <= maxX && ring.maxY >= minY && ring.minY <= maxY)
      .map((ring) => projectRing(ring, viewport, getCrowding));
  });
}

/** Returns the land in and just around `viewport`, which may span the antimeridian. */
export function findVisibleLand(options: LandOptions): ScreenRing[] {
  const { viewport } = options;
  const reachX = (viewport.width / 2 + CULL_MARGIN) / getWorldSize(viewport.zoom);
  const firstCopyIndex = Math.floor(viewport.x - reachX);
  return Array.from({ length: Math.ceil(viewport.x + reachX) - firstCopyIndex }).flatMap((_, index) =>
    projectWorld({ ...options, viewport: { ...viewport, x: viewport.x - firstCopyIndex - index } }),
  );
}

export function simplifyLand(land: readonly ScreenRing[], { tolerance, minRingSize }: LandDetail): ScreenVertex[][] {
  return land
    .filter((ring) => ring.size >= minRingSize)
    .map((ring) => ring.vertices.filter((vertex) => vertex.maxTolerance >= tolerance));
}

/** Returns the polylines that are real coast: `rings` without their clip edges, and without coast over `maxCrowding`. */
export function listCoasts(rings: readonly ScreenVertex[][], maxCrowding = Infinity): ScreenVertex[][] {
  const coasts: ScreenVertex[][] = [];
  for (const ring of rings) {
    ring.forEach((to, index) => {
      const from = ring[index - 1];
      const isCoast = from && !(from.clipSides & to.clipSides) && Math.min(from.crowding, to.crowding) <= maxCrowding;
      if (isCoast) coasts.at(-1)?.push(to);
      else coasts.push([to]);
    });
  }
  return coasts.filter((coast) => coast.length > 1);
}
