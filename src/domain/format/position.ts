import type { Coordinate } from '../geo';

const THOUSANDTHS_OF_MINUTE_PER_DEGREE = 60_000;

// Rounding the total first keeps the minutes from rounding up to 60.
function formatAngle(angleDeg: number, degreeDigitCount: number): string {
  const thousandths = Math.round(Math.abs(angleDeg) * THOUSANDTHS_OF_MINUTE_PER_DEGREE);
  const degrees = Math.floor(thousandths / THOUSANDTHS_OF_MINUTE_PER_DEGREE);
  const minutes = (thousandths % THOUSANDTHS_OF_MINUTE_PER_DEGREE) / 1000;
  return `${String(degrees).padStart(degreeDigitCount, '0')}° ${minutes.toFixed(3).padStart(6, '0')}′`;
}

function formatLatitude(lat: number): string {
  return `${formatAngle(lat, 2)} ${lat < 0 ? 'S' : 'N'}`;
}

function formatLongitude(lon: number): string {
  return `${formatAngle(lon, 3)} ${lon < 0 ? 'W' : 'E'}`;
}

/** "18° 25.800′ N 064° 39.600′ W" */
export function formatPosition({ lat, lon }: Coordinate): string {
  return `${formatLatitude(lat)} ${formatLongitude(lon)}`;
}
