// Sloan's algorithm. @kninnug/constrainautor scans the whole mesh for each edge that it inserts, which doubles the time.
import { incircle, orient2d } from 'robust-predicates';
import { getItemAt } from '../collections';
import {
  createEditableTriangulation,
  findHalfEdge,
  flipEdge,
  getApexIndex,
  getEdge,
  listOutgoingHalfEdges,
  type Edge,
  type EditableTriangulation,
} from './edgeFlips';
import {
  BLOCKED,
  getNextHalfEdge,
  getPreviousHalfEdge,
  getStartVertex,
  getTwin,
  type Triangulation,
} from './triangulation';

/** Edges that only touch do not cross. */
function areEdgesCrossing({ vertices }: Triangulation, first: Edge, second: Edge): boolean {
  const getSide = (edge: Edge, vertexIndex: number) => {
    const start = getItemAt(vertices, edge[0]);
    const end = getItemAt(vertices, edge[1]);
    const vertex = getItemAt(vertices, vertexIndex);
    return Math.sign(orient2d(start.x, start.y, end.x, end.y, vertex.x, vertex.y));
  };
  const isSeparating = (edge: Edge, other: Edge) => getSide(edge, other[0]) * getSide(edge, other[1]) < 0;
  return isSeparating(first, second) && isSeparating(second, first);
}

/** Whether the circle through the triangle of `halfEdge` is free of the adjacent triangle's apex. */
function isLocallyDelaunay(triangulation: Triangulation, halfEdge: number): boolean {
  const twin = getTwin(triangulation, halfEdge);
  if (twin === BLOCKED) return true;
  const start = getStartVertex(triangulation, halfEdge);
  const end = getStartVertex(triangulation, twin);
  const apex = getStartVertex(triangulation, getPreviousHalfEdge(halfEdge));
  const twinApex = getStartVertex(triangulation, getPreviousHalfEdge(twin));
  return incircle(start.x, start.y, end.x, end.y, apex.x, apex.y, twinApex.x, twinApex.y) >= 0;
}

function getOtherDiagonal(triangulation: Triangulation, halfEdge: number): Edge {
  return [getApexIndex(triangulation, halfEdge), getApexIndex(triangulation, getTwin(triangulation, halfEdge))];
}

/** Walks along `missingEdge` from triangle to triangle. */
function listCrossedEdges(triangulation: EditableTriangulation, missingEdge: Edge): Edge[] {
  const crossedEdges: Edge[] = [];
  let exits = listOutgoingHalfEdges(triangulation, missingEdge[0]).map(getNextHalfEdge);
  while (exits.length > 0) {
    const exit = exits.find((halfEdge) =>
      areEdgesCrossing(triangulation, getEdge(triangulation, halfEdge), missingEdge),
    );
    if (exit === undefined) throw new RangeError(`edge must not pass through a vertex; received [${missingEdge}]`);
    crossedEdges.push(getEdge(triangulation, exit));
    const entry = getTwin(triangulation, exit);
    const isAtEnd = getApexIndex(triangulation, entry) === missingEdge[1];
    exits = isAtEnd ? [] : [getNextHalfEdge(entry), getPreviousHalfEdge(entry)];
  }
  return crossedEdges;
}

/** Flips the edges that cross `missingEdge` until none does. Returns the edges that replace them. */
function insertEdge(triangulation: EditableTriangulation, missingEdge: Edge): Edge[] {
  const newEdges: Edge[] = [];
  const queue = listCrossedEdges(triangulation, missingEdge);
  for (let edge = queue.shift(); edge; edge = queue.shift()) {
    const halfEdge = findHalfEdge(triangulation, edge) as number;
    const diagonal = getOtherDiagonal(triangulation, halfEdge);
    const isConvex = areEdgesCrossing(triangulation, edge, diagonal);
    if (!isConvex) {
      queue.push(edge);
      continue;
    }
    flipEdge(triangulation, halfEdge);
    if (areEdgesCrossing(triangulation, diagonal, missingEdge)) queue.push(diagonal);
    else newEdges.push(diagonal);
  }
  return newEdges;
}

/** Flips `changedEdges` and their neighbours until each is locally Delaunay or constrained. */
function restoreDelaunay(
  triangulation: EditableTriangulation,
  changedEdges: readonly Edge[],
  isConstrained: (edge: Edge) => boolean,
): void {
  const stack = [...changedEdges];
  for (let edge = stack.pop(); edge; edge = stack.pop()) {
    const halfEdge = findHalfEdge(triangulation, edge);
    if (halfEdge === undefined || isConstrained(edge) || isLocallyDelaunay(triangulation, halfEdge)) continue;
    for (const apexIndex of getOtherDiagonal(triangulation, halfEdge)) {
      stack.push([edge[0], apexIndex], [edge[1], apexIndex]);
    }
    flipEdge(triangulation, halfEdge);
  }
}

/** Makes each of `edges` a blocked edge of `delaunay`, in place. They must cross no vertex and no other of `edges`. */
export function constrainEdges(delaunay: Triangulation, edges: readonly Edge[]): void {
  const triangulation = createEditableTriangulation(delaunay);
  const getEdgeKey = (edge: Edge) => Math.min(edge[0], edge[1]) * delaunay.vertices.length + Math.max(edge[0], edge[1]);
  const constrainedKeys = new Set(edges.map(getEdgeKey));
  const isConstrained = (edge: Edge) => constrainedKeys.has(getEdgeKey(edge));
  const findEitherHalfEdge = (edge: Edge) =>
    findHalfEdge(triangulation, edge) ?? findHalfEdge(triangulation, [edge[1], edge[0]]);

  for (const edge of edges) {
    if (findEitherHalfEdge(edge) === undefined)
      restoreDelaunay(triangulation, insertEdge(triangulation, edge), isConstrained);
  }
  // Every half-edge is found before any is blocked, because the search around a vertex stops at a blocked one.
  edges.map(findEitherHalfEdge).forEach((halfEdge, index) => {
    if (halfEdge === undefined) throw new RangeError(`edges must not cross; another one crosses [${edges[index]}]`);
    const twin = getTwin(triangulation, halfEdge);
    triangulation.twins[halfEdge] = BLOCKED;
    if (twin !== BLOCKED) triangulation.twins[twin] = BLOCKED;
  });
}
