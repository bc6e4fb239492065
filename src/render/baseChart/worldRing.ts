import { getItemAt, listAdjacentPairs } from '../../domain/collections';
import { isSameCoordinate, projectCoordinate, type BoundingBox, type Coordinate, type Point } from '../../domain/geo';

type RingVertex = Point & {
  /** One bit for each side of the clip box that the vertex lies on. An edge whose ends share a bit is not a coast. */
  clipSides: number;
  /** The largest Douglas-Peucker tolerance, in world units, that keeps the vertex. */
  maxTolerance: number;
};

/** A land polygon in world units. The last vertex repeats the first. */
export type WorldRing = {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
  isClipped: boolean;
  vertices: RingVertex[];
};

function findClipSides({ lat, lon }: Coordinate, box: BoundingBox): number {
  return (lon === box[0] ? 1 : 0) | (lat === box[1] ? 2 : 0) | (lon === box[2] ? 4 : 0) | (lat === box[3] ? 8 : 0);
}

function findFarthestVertex(vertices: RingVertex[], startIndex: number, endIndex: number) {
  const start = getItemAt(vertices, startIndex);
  const end = getItemAt(vertices, endIndex);
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || Infinity;
  let farthestIndex = startIndex + 1;
  let maxSquaredDistance = 0;
  // This loop runs about ten times per vertex of a region, so it allocates nothing.
  for (let index = startIndex + 1; index < endIndex; index++) {
    const { x, y } = getItemAt(vertices, index);
    const projection = ((x - start.x) * deltaX + (y - start.y) * deltaY) / squaredLength;
    const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
    const offsetX = x - start.x - deltaX * fraction;
    const offsetY = y - start.y - deltaY * fraction;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      farthestIndex = index;
    }
  }
  return { index: farthestIndex, distance: Math.sqrt(maxSquaredDistance) };
}

/** Runs Douglas-Peucker once for every tolerance, so that simplifying for a zoom is a filter. */
function assignTolerances(vertices: RingVertex[], startIndex: number, endIndex: number, parentTolerance: number): void {
  if (endIndex - startIndex < 2) return;
  const { index, distance } = findFarthestVertex(vertices, startIndex, endIndex);
  const tolerance = Math.min(distance, parentTolerance);
  getItemAt(vertices, index).maxTolerance = tolerance;
  assignTolerances(vertices, startIndex, index, tolerance);
  assignTolerances(vertices, index, endIndex, tolerance);
}

function closeRing(ring: readonly Coordinate[]): readonly Coordinate[] {
  const [first, last] = [ring.at(0), ring.at(-1)];
  return first && last && !isSameCoordinate(first, last) ? [...ring, first] : ring;
}

/** `coordinates` must lie within `clipBox`. Vertices on `clipBox` survive every tolerance, so adjacent sheets meet. */
export function createWorldRing(coordinates: readonly Coordinate[], clipBox: BoundingBox): WorldRing {
  const ring: WorldRing = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
    isClipped: false,
    vertices: [],
  };
  const fixedIndexes: number[] = [];
  closeRing(coordinates).forEach((coordinate, index, { length }) => {
    const { x, y } = projectCoordinate(coordinate);
    const clipSides = findClipSides(coordinate, clipBox);
    if (clipSides !== 0 || index === 0 || index === length - 1) fixedIndexes.push(index);
    ring.vertices.push({ x, y, clipSides, maxTolerance: Infinity });
    ring.isClipped ||= clipSides !== 0;
    ring.minX = Math.min(ring.minX, x);
    ring.minY = Math.min(ring.minY, y);
    ring.maxX = Math.max(ring.maxX, x);
    ring.maxY = Math.max(ring.maxY, y);
  });
  for (const [startIndex, endIndex] of listAdjacentPairs(fixedIndexes)) {
    assignTolerances(ring.vertices, startIndex, endIndex, Infinity);
  }
  return ring;
}
