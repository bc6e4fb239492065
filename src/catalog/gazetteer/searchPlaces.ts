import type { Coordinate } from '../../domain/geo';
import { REGIONS, type Region } from '../regions';
import { loadPlaces } from './places';
import { buildSearchIndex, querySearchIndex, type PlaceResult, type SearchIndex } from './searchIndex';
import { createSearchKey, listQuerySpellings } from './searchText';

let searchIndex: SearchIndex | undefined;

function searchRegions(query: string): Region[] {
  const spellings = listQuerySpellings(query);
  return REGIONS.filter(({ name, area }) => {
    const key = createSearchKey(`${name} ${area}`);
    return spellings.some((spelling) => key.includes(` ${spelling}`));
  });
}

/** An empty `query` matches every region, and the anchorages and harbours closest to `near`. */
export function searchPlaces(query: string, near: Coordinate): { places: PlaceResult[]; regions: Region[] } {
  searchIndex ??= REGIONS.flatMap(({ id }) => buildSearchIndex(id, loadPlaces(id)));
  return { places: querySearchIndex(searchIndex, query, near), regions: searchRegions(query) };
}
