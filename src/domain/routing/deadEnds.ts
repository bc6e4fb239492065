import { BLOCKED, getTriangle, getTwin, listHalfEdges, type Triangulation } from './triangulation';

/**
 * Returns, by half-edge, 1 where a route can leave the triangle and 0 where the edge is blocked or leads into a dead
 * end: a bay or creek without an island, which no route passes through.
 */
export function closeDeadEnds(triangulation: Triangulation): Uint8Array {
  const isOpen = Uint8Array.from(triangulation.twins, (twin) => Number(twin !== BLOCKED));

  /** Closes the way into a triangle with one exit. Returns the adjacent triangle, which may now have one exit too. */
  const closeEntrance = (triangle: number): number | null => {
    const exits = listHalfEdges(triangle).filter((halfEdge) => isOpen[halfEdge]);
    if (exits.length !== 1) return null;
    const entrance = getTwin(triangulation, exits[0] as number);
    if (!isOpen[entrance]) return null;
    isOpen[entrance] = 0;
    return getTriangle(entrance);
  };

  for (let firstTriangle = 0; firstTriangle < isOpen.length / 3; firstTriangle++) {
    let triangle: number | null = firstTriangle;
    while (triangle !== null) triangle = closeEntrance(triangle);
  }
  return isOpen;
}

/** Returns a copy of the result of `closeDeadEnds` in which the way from open water to `goalTriangle` is open. */
export function openDeadEnd(triangulation: Triangulation, isOpen: Uint8Array, goalTriangle: number): Uint8Array {
  const findClosedEntrance = (triangle: number) =>
    listHalfEdges(triangle)
      .map((halfEdge) => getTwin(triangulation, halfEdge))
      .find((entrance) => entrance !== BLOCKED && !isOpen[entrance]);

  const isOpenForGoal = isOpen.slice();
  let entrance = findClosedEntrance(goalTriangle);
  while (entrance !== undefined) {
    isOpenForGoal[entrance] = 1;
    entrance = findClosedEntrance(getTriangle(entrance));
  }
  return isOpenForGoal;
}
