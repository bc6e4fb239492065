import { Skia } from '@shopify/react-native-skia';
import { match, P } from 'ts-pattern';
import { TILE_SIZE } from '../domain/geo';
import type { PackError } from './regionPack';

export type TileResult =
  { status: 'received'; bytes: Uint8Array } | { status: 'absent' } | { status: 'failed'; error: PackError };

/** `retryAfterMs` is the delay that the host asked for, or 0. */
export type AttemptResult = TileResult | { status: 'retryable'; retryAfterMs: number };

/** Uses the chart's own decoder, so every accepted format can be drawn. */
function isTileImage(bytes: Uint8Array): boolean {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) return false;
  const hasTileSize = image.width() === image.height() && image.width() >= TILE_SIZE;
  image.dispose();
  return hasTileSize;
}

/** Retry-After is either a number of seconds or an HTTP date. */
function parseRetryAfterMs(headers: Headers): number {
  const value = headers.get('Retry-After') ?? '';
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

export async function readTileResponse(response: Response): Promise<AttemptResult> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  return (
    match(response.status)
      .returnType<AttemptResult>()
      // A captive portal answers with its HTML and status 200.
      .with(200, () => (isTileImage(bytes) ? { status: 'received', bytes } : { status: 'failed', error: 'notImage' }))
      .with(204, 404, () => ({ status: 'absent' }))
      .with(401, 403, () => ({ status: 'failed', error: 'accessRefused' }))
      .with(408, 429, P.number.gte(500), () => ({
        status: 'retryable',
        retryAfterMs: parseRetryAfterMs(response.headers),
      }))
      .otherwise(() => ({ status: 'failed', error: 'requestFailed' }))
  );
}
