import { unprojectPoint } from '../domain/geo';
import type { TileId } from '../render/RasterTile';
import type { TileHost } from './PackServices';

const COORDINATE_DECIMAL_COUNT = 6;
const PLACEHOLDER_SETS = [
  ['{z}', '{x}', '{y}'],
  ['{z}', '{lat}', '{lon}'],
];

/**
 * Returns `null` without a `urlTemplate`, and after logging an error for one that cannot address a tile. This runs at
 * launch, where an exception would also make the voyages unreachable.
 */
export function parseTileHost(urlTemplate = '', attribution = ''): TileHost | null {
  if (urlTemplate === '') return null;
  const hasPlaceholders = PLACEHOLDER_SETS.some((set) => set.every((placeholder) => urlTemplate.includes(placeholder)));
  if (!hasPlaceholders || !/^https?:\/\//.test(urlTemplate)) {
    // The message omits the value, which may hold an API key.
    console.error(
      'EXPO_PUBLIC_TILE_URL_TEMPLATE must be an HTTP(S) URL that contains {z} with {x} and {y}, or with {lat} and {lon}',
    );
    return null;
  }
  return { urlTemplate, attribution };
}

export function buildTileUrl(urlTemplate: string, { z, x, y }: TileId): string {
  const center = unprojectPoint({ x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z });
  return urlTemplate
    .replaceAll('{z}', String(z))
    .replaceAll('{x}', String(x))
    .replaceAll('{y}', String(y))
    .replaceAll('{lat}', center.lat.toFixed(COORDINATE_DECIMAL_COUNT))
    .replaceAll('{lon}', center.lon.toFixed(COORDINATE_DECIMAL_COUNT));
}
