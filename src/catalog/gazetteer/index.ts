export { gazetteerPlaceNamer, type PlaceNamer } from './placeNamer';
export { isWaterPlace, loadPlaces, type Place } from './places';
export { prepareSearch, searchPlaces } from './searchPlaces';
export { findMatchRange } from './searchText';
