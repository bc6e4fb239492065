export * from './coastline';
export * from './gazetteer';
export * from './itineraries';
export * from './regions';
export * from './timeZone';
