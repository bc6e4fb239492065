import { getOrCreate } from '../../domain/collections';
import { coordinateSchema } from '../../domain/geo/coordinateSchema';
import { MAX_WAYPOINT_NAME_LENGTH } from '../../domain/voyage';
import { GAZETTEER_FILES } from './gazetteerFiles';

const placeSchema = coordinateSchema.merge({
  /** Becomes a waypoint's name, so it has the same limit. */
  name: `0 < string <= ${MAX_WAYPOINT_NAME_LENGTH}`,
  /** The island or locality, such as "Tortola". */
  region: 'string > 0',
  kind: "'anchorage' | 'harbour' | 'town' | 'island'",
});
const placeListSchema = placeSchema.array();

export type Place = typeof placeSchema.infer;

const placesByRegionId = new Map<string, readonly Place[]>();

/** Returns the places in file order, in which islands go from largest to smallest. */
export function loadPlaces(regionId: string): readonly Place[] {
  const readFile = GAZETTEER_FILES[regionId];
  if (!readFile) throw new RangeError(`regionId must be an ID in data/regions.json; received "${regionId}"`);
  return getOrCreate(placesByRegionId, regionId, () => placeListSchema.assert(readFile()));
}

/** The position of an anchorage or a harbour is in the water; that of a town or an island is ashore. */
export function isWaterPlace({ kind }: Place): boolean {
  return kind === 'anchorage' || kind === 'harbour';
}
