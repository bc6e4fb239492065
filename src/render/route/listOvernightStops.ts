import { getBaseStatus, type Stop, type VoyageRoute } from '../../domain/voyage';

/** Returns the last stop of each day that has a leg, except a final stop at the base, whose pin stands for both. */
export function listOvernightStops(route: VoyageRoute): Stop[] {
  const stops = route.days.flatMap((dayRoute) => dayRoute.legs.at(-1)?.to ?? []);
  return getBaseStatus(route).status === 'endsAtBase' ? stops.slice(0, -1) : stops;
}
