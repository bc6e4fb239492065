import { loadRegionCoastline } from '../../src/catalog/coastline';
import { getOrCreate, listAdjacentPairs, sumBy } from '../../src/domain/collections';
import { projectCoordinate, type Coordinate, type Point } from '../../src/domain/geo';

type Line = Point & { deltaX: number; deltaY: number };

const edgesByRegionId = new Map<string, Line[]>();

function listLines(path: readonly Coordinate[]): Line[] {
  return listAdjacentPairs(path.map(projectCoordinate)).map(([{ x, y }, end]) => ({
    x,
    y,
    deltaX: end.x - x,
    deltaY: end.y - y,
  }));
}

/** Solves for the position of the intersection along each line, by Cramer's rule. Contact at an end counts. */
function areLinesTouching(first: Line, second: Line): boolean {
  const determinant = first.deltaX * second.deltaY - first.deltaY * second.deltaX;
  const offsetX = second.x - first.x;
  const offsetY = second.y - first.y;
  const firstFraction = (offsetX * second.deltaY - offsetY * second.deltaX) / determinant;
  const secondFraction = (offsetX * first.deltaY - offsetY * first.deltaX) / determinant;
  return firstFraction >= 0 && firstFraction <= 1 && secondFraction >= 0 && secondFraction <= 1;
}

/** Compares `path` with every edge of the region's coastline by brute force, with none of the router's geometry. */
export function countCoastContacts(regionId: string, path: readonly Coordinate[]): number {
  const edges = getOrCreate(edgesByRegionId, regionId, () => loadRegionCoastline(regionId).rings.flatMap(listLines));
  return sumBy(listLines(path), (line) => edges.filter((edge) => areLinesTouching(line, edge)).length);
}
