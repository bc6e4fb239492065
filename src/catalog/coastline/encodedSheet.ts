import { decode } from '@mapbox/polyline';
import { type } from 'arktype';
import type { CoastlineSheet } from '../../domain/routing';

export const encodedSheetSchema = type({ bbox: ['number', 'number', 'number', 'number'], rings: 'string[]' });

export type EncodedSheet = typeof encodedSheetSchema.infer;

/** Each ring is an encoded polyline with `precision` decimal digits. */
export function decodeSheet({ bbox, rings }: EncodedSheet, precision: number): CoastlineSheet {
  return { bbox, rings: rings.map((ring) => decode(ring, precision).map((pair) => ({ lat: pair[0], lon: pair[1] }))) };
}
