import type { Point } from '../geo';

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

export function getPreviousHalfEdge(halfEdge: number): number {
  return halfEdge % 3 === 0 ? halfEdge + 2 : halfEdge - 1;
}

export function getTwin(triangulation: Triangulation, halfEdge: number): number {
  return triangulation.twins[halfEdge] as number;
}

export function getStartVertex(triangulation: Triangulation, halfEdge: number): Point {
  return triangulation.vertices[triangulation.startVertexIndices[halfEdge] as number] as Point;
}
