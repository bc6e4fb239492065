/** WGS 84 degrees: `lat` is -90 to 90 and `lon` is -180 to 180. */
export type Coordinate = { lat: number; lon: number };
export type BoundingBox = readonly [west: number, south: number, east: number, north: number];

/** Returns the equivalent longitude in the range -180 to 180. A longitude in that range is returned unchanged. */
export function normalizeLongitude(lon: number): number {
  'worklet';
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** Copies `lat` and `lon` alone, so that no other field of the argument reaches storage. */
export function pickCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat, lon };
}

export function isSameCoordinate(first: Coordinate, second: Coordinate): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function containsCoordinate([west, south, east, north]: BoundingBox, { lat, lon }: Coordinate): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Returns the south-west and north-east corners. */
export function getCorners([west, south, east, north]: BoundingBox): [Coordinate, Coordinate] {
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}
