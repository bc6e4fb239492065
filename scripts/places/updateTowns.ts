// Replaces the towns of each gazetteer file with the coastal towns of GeoNames (CC BY 4.0), and keeps the other places.
import { writeFileSync } from 'node:fs';
import { findRegionAt, isWaterPlace, loadPlaces, measureShoreDistanceNm, REGIONS, type Place } from '../../src/catalog';
import { createSearchKey } from '../../src/catalog/gazetteer/searchText';
import { calculateDistanceNm } from '../../src/domain/geo';
import { readCities, type City } from './readCities';

const MAX_SHORE_DISTANCE_NM = 0.5;
const MAX_DUPLICATE_DISTANCE_NM = 2;
/** GeoNames feature codes: a section of a town, and historical, abandoned and destroyed towns. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];

const countryNames = new Intl.DisplayNames('en-GB', { type: 'region' });
const waterPlaces = REGIONS.flatMap(({ id }) => loadPlaces(id)).filter(isWaterPlace);

function isCoastalTownOf(regionId: string, city: City): boolean {
  return (
    findRegionAt(city)?.id === regionId &&
    !EXCLUDED_FEATURE_CODES.includes(city.featureCode) &&
    measureShoreDistanceNm(regionId, city) <= MAX_SHORE_DISTANCE_NM
  );
}

/** Alternate names catch other transliterations, such as "Nydri" for "Nidri". */
function duplicatesWaterPlace(city: City): boolean {
  const nameKeys = [city.name, ...city.alternateNames].map(createSearchKey);
  return waterPlaces.some(
    (place) =>
      calculateDistanceNm(place, city) <= MAX_DUPLICATE_DISTANCE_NM &&
      nameKeys.some((nameKey) => nameKey.includes(createSearchKey(place.name))),
  );
}

function createTown(city: City): Place {
  const country = countryNames.of(city.countryCode) ?? city.countryCode;
  return { name: city.name, region: country, kind: 'town', lat: city.lat, lon: city.lon };
}

/** One record per line keeps diffs readable. */
function formatPlaces(places: readonly Place[]): string {
  return `[\n${places.map((place) => `  ${JSON.stringify(place)}`).join(',\n')}\n]\n`;
}

const cities = readCities()
  .filter((city) => findRegionAt(city))
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));

for (const { id } of REGIONS) {
  const writtenPlaces = loadPlaces(id).filter(({ kind }) => kind !== 'town');
  const towns = cities.filter((city) => isCoastalTownOf(id, city) && !duplicatesWaterPlace(city)).map(createTown);
  writeFileSync(`data/gazetteer/${id}.json`, formatPlaces([...writtenPlaces, ...towns]));
  console.log(`data/gazetteer/${id}.json: ${towns.length} towns`);
}
