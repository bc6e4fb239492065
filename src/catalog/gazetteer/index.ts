export { gazetteerPlaceNamer, type PlaceNamer } from './placeNamer';
export { isWaterPlace, loadPlaces, type Place } from './places';
export { searchPlaces } from './searchPlaces';
export { findMatchRange } from './searchText';
