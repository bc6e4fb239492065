import { findDetour } from '../../src/catalog';
import { buildRoute, setDetour, type Voyage } from '../../src/domain/voyage';

/** Gives every leg that has land in its way a detour. */
export function routeAllLegs(voyage: Voyage): Voyage {
  return buildRoute(voyage.days).legs.reduce((routedVoyage, { from, to }) => {
    const result = findDetour(from.waypoint, to.waypoint);
    const hasTurns = result.status === 'found' && result.detour.points.length > 0;
    return hasTurns ? setDetour(routedVoyage, to.waypoint.id, result.detour) : routedVoyage;
  }, voyage);
}
