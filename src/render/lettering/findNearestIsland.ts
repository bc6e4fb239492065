import { getItemAt } from '../../domain/collections';
import { calculatePointDistance, findNearestSegmentPoint, type Point } from '../../domain/geo';

/** A closed polygon in screen points. */
export type Island = readonly Point[];

/** Returns the island whose coast is nearest to `point`. For a point on land, that is the island under it. */
export function findNearestIsland(islands: readonly Island[], point: Point): Island | undefined {
  let nearestIsland: Island | undefined;
  let minDistance = Infinity;
  for (const island of islands) {
    for (let index = 1; index < island.length; index++) {
      const coastPoint = findNearestSegmentPoint(point, getItemAt(island, index - 1), getItemAt(island, index));
      const distance = calculatePointDistance(point, coastPoint);
      if (distance >= minDistance) continue;
      nearestIsland = island;
      minDistance = distance;
    }
  }
  return nearestIsland;
}
