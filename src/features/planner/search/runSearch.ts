import { getRegion, searchPlaces, type Place, type Region } from '../../../catalog';
import { formatPosition, parsePosition, resemblesPosition, type PositionFailure } from '../../../domain/format';
import { calculateDistanceNm, pickCoordinate, type Coordinate } from '../../../domain/geo';

/** Somewhere a waypoint can go. `name` is the waypoint's name, and is `null` for a typed position. */
export type Destination = {
  coordinate: Coordinate;
  name: string | null;
  title: string;
  subtitle: string;
  kind: Place['kind'] | 'position';
};
export type DestinationGroup = { regionName: string; destinations: Destination[] };

export type SearchOutcome =
  | { kind: 'emptyQuery' | 'noMatch' }
  | { kind: 'position'; destination: Destination }
  | { kind: 'invalidPosition' | 'incompletePosition'; message: string }
  | { kind: 'matches'; groups: DestinationGroup[]; regions: Region[] };

const MAX_PLACE_COUNT = 8;
/** From just outside the stop's own harbour to a long day's sail. */
const NEARBY_RANGE_NM = { min: 0.5, max: 35 };
const KIND_LABELS: Record<Place['kind'], string> = {
  anchorage: 'Anchorage',
  harbour: 'Harbour',
  town: 'Town',
  island: 'Island',
};

const POSITION_HINT = 'Type latitude, then longitude: 43.508, 16.435 or 43 30.5 N 16 26.1 E.';
const POSITION_FAILURE_MESSAGES: Record<PositionFailure, string> = {
  unreadable: `That position can't be read. ${POSITION_HINT}`,
  minutesOutOfRange: 'Minutes and seconds must be less than 60.',
  latitudeOutOfRange: 'Latitude must be between 90° S and 90° N.',
  longitudeOutOfRange: 'Longitude must be between 180° W and 180° E.',
};

function createPlaceDestination(place: Place): Destination {
  const { name, kind, region } = place;
  const subtitle = region === name ? KIND_LABELS[kind] : `${KIND_LABELS[kind]} · ${region}`;
  return { coordinate: pickCoordinate(place), name, title: name, subtitle, kind };
}

function readPosition(query: string, isSubmitted: boolean): SearchOutcome {
  const result = parsePosition(query);
  // A position is unreadable until its last digits are typed, which is not yet an error.
  if (result.status === 'unreadable' && !isSubmitted) return { kind: 'incompletePosition', message: POSITION_HINT };
  if (result.status !== 'parsed') return { kind: 'invalidPosition', message: POSITION_FAILURE_MESSAGES[result.status] };
  const { coordinate } = result;
  return {
    kind: 'position',
    destination: { coordinate, name: null, title: formatPosition(coordinate), subtitle: 'Position', kind: 'position' },
  };
}

/** Groups the matching places by cruising ground, in the order of each ground's best match. */
export function runSearch(query: string, near: Coordinate, isSubmitted: boolean): SearchOutcome {
  if (query.trim() === '') return { kind: 'emptyQuery' };
  if (resemblesPosition(query)) return readPosition(query, isSubmitted);

  const { places, regions } = searchPlaces(query, near);
  if (places.length === 0 && regions.length === 0) return { kind: 'noMatch' };

  const bestPlaces = places.slice(0, MAX_PLACE_COUNT);
  const groups = [...new Set(bestPlaces.map(({ regionId }) => regionId))].map((regionId) => ({
    regionName: getRegion(regionId).name,
    destinations: bestPlaces
      .filter((match) => match.regionId === regionId)
      .map(({ place }) => createPlaceDestination(place)),
  }));
  return { kind: 'matches', groups, regions };
}

/** Returns the harbours and anchorages that could follow `stop`, nearest first. */
export function listNearbyDestinations(stop: Coordinate): Destination[] {
  const isInRange = (distanceNm: number) => distanceNm >= NEARBY_RANGE_NM.min && distanceNm <= NEARBY_RANGE_NM.max;
  const { places } = searchPlaces('', stop);
  return places
    .filter(({ place }) => isInRange(calculateDistanceNm(stop, place)))
    .slice(0, MAX_PLACE_COUNT)
    .map(({ place }) => createPlaceDestination(place));
}
