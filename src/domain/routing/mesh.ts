import Flatbush from 'flatbush';
import type { Point } from '../geo';
import type { CoastIndex } from './coastIndex';
import { closeDeadEnds } from './deadEnds';
import { calculateCrossProduct } from './lineGeometry';
import { triangulateSheet } from './triangulateSheet';
import { getNextHalfEdge, getStartVertex, listHalfEdges, type Triangulation } from './triangulation';

/** A triangulation with everything that the searches in it share. */
export type Mesh = Triangulation & {
  /** By half-edge: the result of `closeDeadEnds`. */
  isOpen: Uint8Array;
  /** The bounding boxes of the triangles. */
  triangleTree: Flatbush;
};

function indexTriangles(triangulation: Triangulation): Flatbush {
  const tree = new Flatbush(triangulation.twins.length / 3);
  for (let halfEdge = 0; halfEdge < triangulation.twins.length; halfEdge += 3) {
    const first = getStartVertex(triangulation, halfEdge);
    const second = getStartVertex(triangulation, halfEdge + 1);
    const third = getStartVertex(triangulation, halfEdge + 2);
    tree.add(
      Math.min(first.x, second.x, third.x),
      Math.min(first.y, second.y, third.y),
      Math.max(first.x, second.x, third.x),
      Math.max(first.y, second.y, third.y),
    );
  }
  tree.finish();
  return tree;
}

export function buildMesh(coast: CoastIndex): Mesh {
  const triangulation = triangulateSheet(coast);
  return { ...triangulation, isOpen: closeDeadEnds(triangulation), triangleTree: indexTriangles(triangulation) };
}

/** Returns `undefined` outside the sheet. */
export function findTriangleAt(mesh: Mesh, point: Point): number | undefined {
  const isOnInnerSide = (halfEdge: number) =>
    calculateCrossProduct(getStartVertex(mesh, halfEdge), getStartVertex(mesh, getNextHalfEdge(halfEdge)), point) <= 0;
  const candidates = mesh.triangleTree.search(point.x, point.y, point.x, point.y);
  return candidates.find((triangle) => listHalfEdges(triangle).every(isOnInnerSide));
}
