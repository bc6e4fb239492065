import { listAdjacentPairs, sumBy } from '../collections';
import { normalizeLongitude, RADIANS_PER_DEGREE, type Coordinate, type Point } from '../geo';

/** A vertex is dropped only after every vertex with a lower `priority`. */
type PrioritizedCoordinate = Coordinate & { priority: number };
type Vertex = Point & { index: number; priority: number };
/** The vertex between two kept neighbours that lies farthest from the segment that joins them. */
type Split = { start: Vertex; end: Vertex; vertex: Vertex; squaredDeviation: number };

/** An equirectangular projection whose x stays continuous across the antimeridian. */
function projectPath(path: readonly PrioritizedCoordinate[]): Vertex[] {
  const longitudeScale = Math.cos((sumBy(path, ({ lat }) => lat) / path.length) * RADIANS_PER_DEGREE);
  let continuousLon = 0;
  return path.map(({ lat, lon, priority }, index) => {
    continuousLon += normalizeLongitude(lon - continuousLon);
    return { x: continuousLon * longitudeScale, y: lat, index, priority };
  });
}

/** The distance is calculated inline because this loop runs about a million times for a 10 MB track. */
function findSplit(vertices: Vertex[], start: Vertex, end: Vertex): Split | null {
  const segmentX = end.x - start.x;
  const segmentY = end.y - start.y;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  let bestSplit: Split | null = null;
  for (const vertex of vertices.slice(start.index + 1, end.index)) {
    const x = vertex.x - start.x;
    const y = vertex.y - start.y;
    const projection = x * segmentX + y * segmentY;
    const fraction = projection <= 0 ? 0 : projection >= squaredLength ? 1 : projection / squaredLength;
    const offsetX = x - fraction * segmentX;
    const offsetY = y - fraction * segmentY;
    const split = { start, end, vertex, squaredDeviation: offsetX * offsetX + offsetY * offsetY };
    if (!bestSplit || compareSplits(split, bestSplit) > 0) bestSplit = split;
  }
  return bestSplit;
}

/** Positive when `first` matters more than `second`. */
function compareSplits(first: Split, second: Split): number {
  return first.vertex.priority - second.vertex.priority || first.squaredDeviation - second.squaredDeviation;
}

/**
 * Keeps at most `maxCount` vertices, both ends among them. This is Douglas-Peucker with a vertex count in place of a
 * tolerance: it keeps adding the vertex that matters most. Requires `maxCount` >= 2.
 */
export function simplifyPath<Item extends PrioritizedCoordinate>(path: readonly Item[], maxCount: number): Item[] {
  if (path.length <= maxCount) return [...path];
  const vertices = projectPath(path);
  const listSplits = (keptVertices: Vertex[]) =>
    listAdjacentPairs(keptVertices).flatMap(([start, end]) => findSplit(vertices, start, end) ?? []);

  const keptIndices = new Set([0, path.length - 1]);
  const pendingSplits = listSplits(vertices.filter(({ index }) => keptIndices.has(index)));
  while (keptIndices.size < maxCount) {
    const split = pendingSplits.sort(compareSplits).pop();
    if (!split) break;
    keptIndices.add(split.vertex.index);
    pendingSplits.push(...listSplits([split.start, split.vertex, split.end]));
  }
  return path.filter((_, index) => keptIndices.has(index));
}
