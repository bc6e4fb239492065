import { listAdjacentPairs } from '../../domain/collections';
import {
  calculatePointDistance,
  convertCoordinateToScreen,
  convertScreenToCoordinate,
  findNearestSegmentPoint,
  type Coordinate,
  type Viewport,
} from '../../domain/geo';
import type { Leg } from '../../domain/voyage';
import { convertPathToScreen } from '../../render/projectPath';

/** In screen points. It is less than half a touch target, so that a waypoint can still be added close to a leg. */
const LEG_HIT_DISTANCE = 14;

type LegHit = { leg: Leg; coordinate: Coordinate };

/** Returns the leg nearest to a tap at `coordinate`, with its nearest point, or `null` when the tap misses every leg. */
export function findLegAt(legs: readonly Leg[], coordinate: Coordinate, viewport: Viewport): LegHit | null {
  const tapPoint = convertCoordinateToScreen(coordinate, viewport);
  let nearestHit: LegHit | null = null;
  let minDistance = LEG_HIT_DISTANCE;
  for (const leg of legs) {
    for (const [start, end] of listAdjacentPairs(convertPathToScreen(leg.path, viewport))) {
      const legPoint = findNearestSegmentPoint(tapPoint, start, end);
      const distance = calculatePointDistance(tapPoint, legPoint);
      if (distance > minDistance) continue;
      minDistance = distance;
      nearestHit = { leg, coordinate: convertScreenToCoordinate(legPoint, viewport) };
    }
  }
  return nearestHit;
}
