import { type } from 'arktype';

export const latitudeSchema = type('-90 <= number <= 90');
export const longitudeSchema = type('-180 <= number <= 180');
export const coordinateSchema = type({ lat: latitudeSchema, lon: longitudeSchema });
