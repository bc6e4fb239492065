export * from './parseGpx';
export * from './planImport';
export { serializeGpx } from './serializeGpx';
export * from './types';
export { escapeMarkup } from './xml';
