import Constrainautor from '@kninnug/constrainautor';
import Delaunator from 'delaunator';
import type { Point } from '../geo';
import type { CoastIndex } from './coastIndex';

/**
 * A constrained Delaunay triangulation of a sheet: every coast segment is an edge, so each triangle is all land or
 * all water. Triangle `t` has the half-edges `3t`, `3t + 1` and `3t + 2`, in clockwise order.
 */
export type Triangulation = {
  vertices: Point[];
  /** By half-edge: the index of the vertex that it starts at. */
  startVertexIndices: Uint32Array;
  /** By half-edge: the same edge in the adjacent triangle, or `BLOCKED` at a coast and at the edge of the data. */
  twins: Int32Array;
};

/** Equal to Delaunator's marker for a half-edge of the hull. */
export const BLOCKED = -1;

export function getTriangle(halfEdge: number): number {
  return Math.floor(halfEdge / 3);
}

export function listHalfEdges(triangle: number): number[] {
  return [3 * triangle, 3 * triangle + 1, 3 * triangle + 2];
}

export function getNextHalfEdge(halfEdge: number): number {
  return halfEdge % 3 === 2 ? halfEdge - 2 : halfEdge + 1;
}

export function getTwin(triangulation: Triangulation, halfEdge: number): number {
  return triangulation.twins[halfEdge] as number;
}

export function getStartVertex(triangulation: Triangulation, halfEdge: number): Point {
  return triangulation.vertices[triangulation.startVertexIndices[halfEdge] as number] as Point;
}

/** Packs both coordinates, in decimeters, into one integer. It is unique in a sheet less than 1,000 km high. */
function calculateVertexKey({ x, y }: Point): number {
  return Math.round(x * 10) * 1e7 + Math.round(y * 10);
}

/** Rings can touch each other and the corners of the sheet, but a triangulation needs distinct vertices. */
function collectDistinctVertices(coast: CoastIndex): { vertices: Point[]; coastEdges: [number, number][] } {
  const vertices: Point[] = [];
  const indexByKey = new Map<number, number>();
  const addVertex = (vertex: Point): number => {
    const key = calculateVertexKey(vertex);
    const index = indexByKey.get(key) ?? vertices.push(vertex) - 1;
    indexByKey.set(key, index);
    return index;
  };
  const coastEdges = coast.segments.map(({ start, end }): [number, number] => [addVertex(start), addVertex(end)]);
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
  const constraints = new Constrainautor(delaunay);
  for (const [startIndex, endIndex] of coastEdges) constraints.constrainOne(startIndex, endIndex);
  const twins = delaunay.halfedges.map((twin, halfEdge) => (constraints.isConstrained(halfEdge) ? BLOCKED : twin));
  return { vertices, startVertexIndices: delaunay.triangles, twins };
}
