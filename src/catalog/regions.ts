import { type } from 'arktype';
import regionRecords from '../../data/regions.json';
import { containsCoordinate, type Coordinate } from '../domain/geo';

const boundingBoxSchema = type(['number', 'number', 'number', 'number']);

const regionSchema = type({
  id: 'string',
  name: 'string',
  /** The country or sea, shown under the name. */
  area: 'string',
  group: "'caribbean' | 'mediterranean' | 'indoPacific'",
  bbox: boundingBoxSchema,
  /** The part of `bbox` where most charters sail. Cameras and thumbnails frame it. */
  focusBbox: boundingBoxSchema,
  timeZone: 'string',
  bases: type({ name: 'string', lat: 'number', lon: 'number' }).array(),
});

export type Region = typeof regionSchema.infer;

export const REGIONS: readonly Region[] = regionSchema.array().assert(regionRecords);

export function getRegion(regionId: string): Region {
  const region = REGIONS.find(({ id }) => id === regionId);
  if (!region) throw new RangeError(`regionId must be an ID in data/regions.json; received "${regionId}"`);
  return region;
}

export function findRegionAt(coordinate: Coordinate): Region | undefined {
  return REGIONS.find(({ bbox }) => containsCoordinate(bbox, coordinate));
}
