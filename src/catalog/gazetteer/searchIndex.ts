import { calculateDistanceNm, type Coordinate } from '../../domain/geo';
import { findRegionAt } from '../regions';
import { isWaterPlace, type Place } from './places';
import { createSearchKey, listQuerySpellings } from './searchText';

export type PlaceResult = { place: Place; regionId: string };
type IndexEntry = PlaceResult & { nameKey: string; fullKey: string };
export type SearchIndex = readonly IndexEntry[];

const MAX_RESULT_COUNT = 30;

export function buildSearchIndex(regionId: string, places: readonly Place[]): SearchIndex {
  return places.map((place) => ({
    place,
    regionId,
    nameKey: createSearchKey(place.name),
    fullKey: createSearchKey(`${place.name} ${place.region}`),
  }));
}

/** Water precedes land because a result becomes a waypoint: "Hvar" is the harbour before it is the island. */
function rankEntries(entries: SearchIndex, exactKey: string, near: Coordinate): IndexEntry[] {
  const nearbyRegionId = findRegionAt(near)?.id;
  return entries
    .map((entry) => ({
      entry,
      regionRank: entry.regionId === nearbyRegionId ? 0 : 1,
      kindRank: isWaterPlace(entry.place) ? 0 : 1,
      nameRank: entry.nameKey === exactKey ? 0 : 1,
      distanceNm: calculateDistanceNm(near, entry.place),
    }))
    .sort(
      (first, second) =>
        first.regionRank - second.regionRank ||
        first.kindRank - second.kindRank ||
        first.nameRank - second.nameRank ||
        first.distanceNm - second.distanceNm,
    )
    .map(({ entry }) => entry);
}

/** Lists matches at the start of a word of the name, then those that involve the locality, then those inside a word. */
export function querySearchIndex(index: SearchIndex, query: string, near: Coordinate): PlaceResult[] {
  const spellings = listQuerySpellings(query);
  const [foldedQuery = ''] = spellings;
  const wordPrefixes = spellings.map((spelling) => ` ${spelling}`);
  const tiers = [
    () => wordPrefixes.flatMap((prefix) => index.filter(({ nameKey }) => nameKey.includes(prefix))),
    () => wordPrefixes.flatMap((prefix) => index.filter(({ fullKey }) => fullKey.includes(prefix))),
    () => index.filter(({ nameKey }) => nameKey.includes(foldedQuery)),
  ];

  const matches = new Set<IndexEntry>();
  for (const listTierEntries of tiers) {
    if (matches.size >= MAX_RESULT_COUNT) break;
    for (const entry of rankEntries(listTierEntries(), createSearchKey(foldedQuery), near)) matches.add(entry);
  }
  return [...matches].slice(0, MAX_RESULT_COUNT).map(({ place, regionId }) => ({ place, regionId }));
}
