import { calculateDistanceNm, containsCoordinate, type Coordinate } from '../../domain/geo';
import { getCoastlineBbox } from '../coastline';
import { REGIONS } from '../regions';
import { loadPlaces, type Place } from './places';

export type PlaceNamer = { nameFor: (lat: number, lon: number) => string | undefined };

const MAX_NAMING_DISTANCE_NM = 1;

function findNearestPlace(coordinate: Coordinate): Place | undefined {
  // The coastline bbox has a margin, so a position just outside a region still finds a place just inside it.
  const [nearest] = REGIONS.filter((region) => containsCoordinate(getCoastlineBbox(region), coordinate))
    .flatMap((region) => loadPlaces(region.id))
    .map((place) => ({ place, distanceNm: calculateDistanceNm(coordinate, place) }))
    .filter(({ distanceNm }) => distanceNm <= MAX_NAMING_DISTANCE_NM)
    .sort((first, second) => first.distanceNm - second.distanceNm);
  return nearest?.place;
}

export const gazetteerPlaceNamer: PlaceNamer = { nameFor: (lat, lon) => findNearestPlace({ lat, lon })?.name };
