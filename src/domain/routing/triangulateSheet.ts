import Delaunator from 'delaunator';
import type { Point } from '../geo';
import type { CoastIndex } from './coastIndex';
import { constrainEdges } from './constrainEdges';
import type { Edge } from './edgeFlips';
import type { Triangulation } from './triangulation';

/** Packs both coordinates, in decimeters, into one integer. It is unique in a sheet less than 1,000 km high. */
function calculateVertexKey({ x, y }: Point): number {
  return Math.round(x * 10) * 1e7 + Math.round(y * 10);
}

/** Rings can touch each other and the corners of the sheet, but a triangulation needs distinct vertices. */
function collectDistinctVertices(coast: CoastIndex): { vertices: Point[]; coastEdges: Edge[] } {
  const vertices: Point[] = [];
  const indexByKey = new Map<number, number>();
  const addVertex = (vertex: Point): number => {
    const key = calculateVertexKey(vertex);
    const index = indexByKey.get(key) ?? vertices.push(vertex) - 1;
    indexByKey.set(key, index);
    return index;
  };
  const coastEdges = coast.segments.map(({ start, end }): Edge => [addVertex(start), addVertex(end)]);
  const { max } = coast.plane;
  const corners = [{ x: 0, y: 0 }, { x: max.x, y: 0 }, max, { x: 0, y: max.y }];
  corners.forEach(addVertex);
  return { vertices, coastEdges };
}

export function triangulateSheet(coast: CoastIndex): Triangulation {
  const { vertices, coastEdges } = collectDistinctVertices(coast);
  const delaunay = Delaunator.from(
    vertices,
    ({ x }) => x,
    ({ y }) => y,
  );
  const triangulation = { vertices, startVertexIndices: delaunay.triangles, twins: delaunay.halfedges };
  constrainEdges(triangulation, coastEdges);
  return triangulation;
}
