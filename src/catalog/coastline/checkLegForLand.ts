import { getOrCreate } from '../../domain/collections';
import type { Coordinate } from '../../domain/geo';
import { findLandSpans } from '../../domain/routing';
import { MAX_WAYPOINT_COUNT, type Leg, type Waypoint } from '../../domain/voyage';
import { findCoveringRegionId } from './coveringRegion';
import { loadCoastIndex } from './landQueries';

/** `noCrossingFound` does not mean that the leg is safe: the data has no reefs or depths, and few bridges. */
type LandCheck =
  { status: 'crossesLand'; landSpans: [Coordinate, Coordinate][] } | { status: 'noCrossingFound' | 'outsideRegions' };

const MAX_CACHED_CHECK_COUNT = 20 * MAX_WAYPOINT_COUNT;

const checksByEnds = new Map<string, LandCheck>();
// An edit keeps the identity of the waypoints that it does not change, which is cheaper to look up than their positions.
const checksByArrival = new WeakMap<Waypoint, { departure: Waypoint; check: LandCheck }>();

function checkDirectLeg(from: Coordinate, to: Coordinate): LandCheck {
  const regionId = findCoveringRegionId(from, to);
  if (!regionId) return { status: 'outsideRegions' };
  const landSpans = findLandSpans(loadCoastIndex(regionId), from, to);
  return landSpans.length > 0 ? { status: 'crossesLand', landSpans } : { status: 'noCrossingFound' };
}

function checkEnds(from: Coordinate, to: Coordinate): LandCheck {
  if (checksByEnds.size >= MAX_CACHED_CHECK_COUNT) checksByEnds.clear();
  return getOrCreate(checksByEnds, `${from.lat},${from.lon},${to.lat},${to.lon}`, () => checkDirectLeg(from, to));
}

/** Memoized by the ends of the leg, so that an edit costs only the checks of the legs that it changes. */
export function checkLegForLand(leg: Leg): LandCheck {
  if (leg.isDetour) return { status: 'noCrossingFound' };
  const departure = leg.from.waypoint;
  const arrival = leg.to.waypoint;
  const cachedEntry = checksByArrival.get(arrival);
  if (cachedEntry?.departure === departure) return cachedEntry.check;
  const check = checkEnds(departure, arrival);
  checksByArrival.set(arrival, { departure, check });
  return check;
}
