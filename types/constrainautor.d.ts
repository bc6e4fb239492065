// The package publishes its TypeScript source as its types, and that source fails under noUncheckedIndexedAccess.
import type Delaunator from 'delaunator';

export default class Constrainautor {
  constructor(triangulation: Delaunator<ArrayLike<number>>);
  constrainOne(startVertexIndex: number, endVertexIndex: number): number;
  isConstrained(halfEdgeIndex: number): boolean;
}
