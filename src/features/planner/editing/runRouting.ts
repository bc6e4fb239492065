import { isRoutingPrepared } from '../../../catalog';
import type { Coordinate } from '../../../domain/geo';
import { waitForPaint } from '../../../ui/waitForPaint';
import type { PlannerState } from '../state/plannerState';

/** Runs `routeLegs` at once, or behind the busy state when one of `legEnds` needs its region's mesh built first. */
export function runRouting(
  { isRouting }: PlannerState,
  legEnds: [Coordinate, Coordinate][],
  routeLegs: () => void,
): void {
  if (legEnds.every(([from, to]) => isRoutingPrepared(from, to))) return routeLegs();
  isRouting.setValue(true);
  void waitForPaint()
    .then(routeLegs)
    .finally(() => isRouting.setValue(false));
}
