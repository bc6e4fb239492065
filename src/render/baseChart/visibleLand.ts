import { getWorldSize, unprojectPoint, type BoundingBox, type Point, type Viewport } from '../../domain/geo';
import { loadWorldRings } from './loadWorldRings';
import type { WorldRing } from './worldRing';

export type LandOptions = {
  viewport: Viewport;
  /** `false` leaves the regions' land alone, with a sea grid elsewhere. Defaults to `true`. */
  hasWorldCoastline?: boolean;
};

/** Both values are in screen points. */
export type LandDetail = { tolerance: number; minRingSize: number };

export type ScreenVertex = Point & { clipSides: number; isSharp: boolean };

/** The rings that one copy of the world contributes to a viewport. `origin` is the viewport's corner in that copy. */
type WorldCopy = { origin: Point; rings: WorldRing[] };
export type VisibleLand = { viewport: Viewport; worldCopies: WorldCopy[] };

/** Exceeds the reach of the outermost water-line, so that a tile draws the lines of land in the adjacent tiles. */
const CULL_MARGIN = 16;

export function findVisibleLand({ viewport, hasWorldCoastline = true }: LandOptions): VisibleLand {
  const worldSize = getWorldSize(viewport.zoom);
  const reachX = (viewport.width / 2 + CULL_MARGIN) / worldSize;
  const reachY = (viewport.height / 2 + CULL_MARGIN) / worldSize;
  const [minY, maxY] = [viewport.y - reachY, viewport.y + reachY];
  const worldCopies: WorldCopy[] = [];
  for (let copyIndex = Math.floor(viewport.x - reachX); copyIndex < viewport.x + reachX; copyIndex++) {
    const centerX = viewport.x - copyIndex;
    const [minX, maxX] = [Math.max(centerX - reachX, 0), Math.min(centerX + reachX, 1)];
    const southWest = unprojectPoint({ x: minX, y: maxY });
    const northEast = unprojectPoint({ x: maxX, y: minY });
    const bbox: BoundingBox = [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
    worldCopies.push({
      origin: { x: centerX - viewport.width / 2 / worldSize, y: viewport.y - viewport.height / 2 / worldSize },
      rings: loadWorldRings(bbox, viewport.zoom, hasWorldCoastline).filter(
        (ring) => ring.maxX >= minX && ring.minX <= maxX && ring.maxY >= minY && ring.minY <= maxY,
      ),
    });
  }
  return { viewport, worldCopies };
}

/** Simplifies before it culls, so that adjacent tiles keep the same vertices. */
function projectRing(ring: WorldRing, origin: Point, viewport: Viewport, tolerance: number): ScreenVertex[] {
  const worldSize = getWorldSize(viewport.zoom);
  const worldTolerance = tolerance / worldSize;
  const [maxX, maxY] = [viewport.width + CULL_MARGIN, viewport.height + CULL_MARGIN];
  const screenVertices: ScreenVertex[] = [];
  let lastOutcode = 0;
  let secondLastOutcode = 0;
  for (const vertex of ring.vertices) {
    if (vertex.maxTolerance < worldTolerance) continue;
    const x = (vertex.x - origin.x) * worldSize;
    const y = (vertex.y - origin.y) * worldSize;
    // Cohen-Sutherland outcodes: of three consecutive vertices beyond one side, the middle one is redundant.
    const outcode = (x < -CULL_MARGIN ? 1 : x > maxX ? 2 : 0) | (y < -CULL_MARGIN ? 4 : y > maxY ? 8 : 0);
    if (outcode & lastOutcode & secondLastOutcode) screenVertices.pop();
    else secondLastOutcode = lastOutcode;
    lastOutcode = outcode;
    screenVertices.push({ x, y, clipSides: vertex.clipSides, isSharp: vertex.clipSides !== 0 });
  }
  return screenVertices;
}

/** Returns closed polygons in screen points. Skia stores float32, which is too coarse for world coordinates. */
export function projectLand({ viewport, worldCopies }: VisibleLand, detail: LandDetail): ScreenVertex[][] {
  const minWorldSize = detail.minRingSize / getWorldSize(viewport.zoom);
  return worldCopies.flatMap(({ origin, rings }) =>
    rings
      .filter((ring) => Math.max(ring.maxX - ring.minX, ring.maxY - ring.minY) >= minWorldSize)
      .map((ring) => projectRing(ring, origin, viewport, detail.tolerance)),
  );
}

/** Splits `ring` at its clip edges, and returns the polylines that are real coast. */
export function listCoasts(ring: readonly ScreenVertex[]): ScreenVertex[][] {
  const coasts: ScreenVertex[][] = [];
  ring.forEach((vertex, index) => {
    const previous = ring[index - 1];
    if (!previous || previous.clipSides & vertex.clipSides) coasts.push([vertex]);
    else coasts.at(-1)?.push(vertex);
  });
  return coasts.filter((coast) => coast.length > 1);
}
