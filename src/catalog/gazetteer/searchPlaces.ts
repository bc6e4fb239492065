import type { Coordinate } from '../../domain/geo';
import { REGIONS, type Region } from '../regions';
import { loadPlaces } from './places';
import { buildSearchIndex, querySearchIndex, type PlaceResult, type SearchIndex } from './searchIndex';
import { createSearchKey, listQuerySpellings } from './searchText';

let searchIndex: SearchIndex | undefined;

function loadSearchIndex(): SearchIndex {
  searchIndex ??= REGIONS.flatMap(({ id }) => buildSearchIndex(id, loadPlaces(id)));
  return searchIndex;
}

/** Call when a search field opens, so that the first keystroke does not have to validate and index every region. */
export function prepareSearch(): void {
  loadSearchIndex();
}

function searchRegions(query: string): Region[] {
  const spellings = listQuerySpellings(query);
  return REGIONS.filter(({ name, area }) => {
    const key = createSearchKey(`${name} ${area}`);
    return spellings.some((spelling) => key.includes(` ${spelling}`));
  });
}

/** An empty `query` matches every region, and the anchorages and harbours closest to `near`. */
export function searchPlaces(query: string, near: Coordinate): { places: PlaceResult[]; regions: Region[] } {
  return { places: querySearchIndex(loadSearchIndex(), query, near), regions: searchRegions(query) };
}
