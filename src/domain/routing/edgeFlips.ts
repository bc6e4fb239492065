import { BLOCKED, getNextHalfEdge, getPreviousHalfEdge, getTwin, type Triangulation } from './triangulation';

/** Two vertex indices. Unlike a half-edge, they still identify their edge after a flip beside it. */
export type Edge = [number, number];
/** `halfEdgesByVertex` holds one half-edge that starts at each vertex. Only the hull is blocked. */
export type EditableTriangulation = Triangulation & { halfEdgesByVertex: Int32Array };

export function createEditableTriangulation(triangulation: Triangulation): EditableTriangulation {
  const halfEdgesByVertex = new Int32Array(triangulation.vertices.length);
  triangulation.startVertexIndices.forEach((vertexIndex, halfEdge) => (halfEdgesByVertex[vertexIndex] = halfEdge));
  return { ...triangulation, halfEdgesByVertex };
}

export function getEdge({ startVertexIndices }: Triangulation, halfEdge: number): Edge {
  return [startVertexIndices[halfEdge] as number, startVertexIndices[getNextHalfEdge(halfEdge)] as number];
}

/** Returns the index of the vertex that lies opposite `halfEdge` in its triangle. */
export function getApexIndex({ startVertexIndices }: Triangulation, halfEdge: number): number {
  return startVertexIndices[getPreviousHalfEdge(halfEdge)] as number;
}

export function listOutgoingHalfEdges(triangulation: EditableTriangulation, vertexIndex: number): number[] {
  const firstHalfEdge = triangulation.halfEdgesByVertex[vertexIndex] as number;
  const halfEdges: number[] = [];
  let halfEdge = firstHalfEdge;
  while (halfEdge !== BLOCKED) {
    halfEdges.push(halfEdge);
    halfEdge = getTwin(triangulation, getPreviousHalfEdge(halfEdge));
    if (halfEdge === firstHalfEdge) return halfEdges;
  }
  // The rotation has reached the hull, so the remaining half-edges lie in the other direction.
  halfEdge = firstHalfEdge;
  while (getTwin(triangulation, halfEdge) !== BLOCKED) {
    halfEdge = getNextHalfEdge(getTwin(triangulation, halfEdge));
    halfEdges.push(halfEdge);
  }
  return halfEdges;
}

/** An edge of the hull has a half-edge in one direction only. */
export function findHalfEdge(triangulation: EditableTriangulation, edge: Edge): number | undefined {
  return listOutgoingHalfEdges(triangulation, edge[0]).find(
    (halfEdge) => triangulation.startVertexIndices[getNextHalfEdge(halfEdge)] === edge[1],
  );
}

function linkTwins({ twins }: Triangulation, halfEdge: number, twin: number): void {
  twins[halfEdge] = twin;
  if (twin !== BLOCKED) twins[twin] = halfEdge;
}

/** Replaces the edge at `halfEdge` with the other diagonal of its two triangles, which must form a convex shape. */
export function flipEdge(triangulation: EditableTriangulation, halfEdge: number): void {
  const { startVertexIndices, halfEdgesByVertex } = triangulation;
  const twin = getTwin(triangulation, halfEdge);
  const diagonal = getPreviousHalfEdge(halfEdge);
  const twinDiagonal = getPreviousHalfEdge(twin);
  startVertexIndices[halfEdge] = getApexIndex(triangulation, twin);
  startVertexIndices[twin] = getApexIndex(triangulation, halfEdge);
  linkTwins(triangulation, halfEdge, getTwin(triangulation, twinDiagonal));
  linkTwins(triangulation, twin, getTwin(triangulation, diagonal));
  linkTwins(triangulation, diagonal, twinDiagonal);
  for (const side of [halfEdge, getNextHalfEdge(halfEdge), twin, getNextHalfEdge(twin)]) {
    halfEdgesByVertex[startVertexIndices[side] as number] = side;
  }
}
