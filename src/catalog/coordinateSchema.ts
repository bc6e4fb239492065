import { type } from 'arktype';

export const coordinateSchema = type({ lat: '-90 <= number <= 90', lon: '-180 <= number <= 180' });
