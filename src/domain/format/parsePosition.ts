import type { Coordinate } from '../geo';

export type PositionFailure = 'unreadable' | 'minutesOutOfRange' | 'latitudeOutOfRange' | 'longitudeOutOfRange';
export type PositionResult = { status: 'parsed'; coordinate: Coordinate } | { status: PositionFailure };

/** Degrees, then optional minutes and seconds, as typed. */
type AngleTokens = { numbers: string[]; hemisphere: string | undefined };

const POSITION_CHARACTERS = /^[\d\s.,;/+\-−–°º˚'′’‘"″”“NSEW]+$/i;
const TOKEN = /[+-]?\d+(?:\.\d+)?|[NSEW]/g;

const isHemisphere = (token: string | undefined) => token !== undefined && 'NSEW'.includes(token);

/** Whether `text` is an attempt at a position, as opposed to a place name. */
export function resemblesPosition(text: string): boolean {
  return POSITION_CHARACTERS.test(text) && /\d/.test(text);
}

function tokenizePosition(text: string): string[] {
  const upperCaseText = text.toUpperCase().replace(/[−–]/g, '-');
  // "43,51 16,44" uses decimal commas; "43.51,16.44" and "43,16" use the comma as a separator.
  const hasDecimalCommas = !text.includes('.') && (text.match(/\d+/g) ?? []).length > 2;
  const normalizedText = hasDecimalCommas ? upperCaseText.replace(/(\d+),(\d+)/g, '$1.$2') : upperCaseText;
  const hasStrayDecimalPoint = normalizedText.replace(TOKEN, '').includes('.');
  return hasStrayDecimalPoint ? [] : (normalizedText.match(TOKEN) ?? []);
}

function findSecondAngleIndex(tokens: string[]): number {
  if (isHemisphere(tokens[0])) return tokens.findLastIndex(isHemisphere);
  if (isHemisphere(tokens.at(-1))) return tokens.findIndex(isHemisphere) + 1;
  return tokens.length % 2 === 0 ? tokens.length / 2 : 0;
}

function readAngle(tokens: string[]): AngleTokens | null {
  const numbers = tokens.filter((token) => !isHemisphere(token));
  const hemispheres = tokens.filter(isHemisphere);
  const unsignedNumbers = hemispheres.length === 0 ? numbers.slice(1) : numbers;
  const isWellFormed =
    hemispheres.length <= 1 &&
    numbers.length >= 1 &&
    numbers.length <= 3 &&
    numbers.slice(0, -1).every((number) => !number.includes('.')) &&
    unsignedNumbers.every((number) => /^\d/.test(number));
  return isWellFormed ? { numbers, hemisphere: hemispheres[0] } : null;
}

function convertToDegrees({ numbers, hemisphere }: AngleTokens): number {
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map((number) => Math.abs(Number(number)));
  const isNegative = hemisphere === 'S' || hemisphere === 'W' || numbers[0]?.startsWith('-');
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Returns [latitude, longitude]. Without hemisphere letters the latitude comes first. */
function orderAngles(first: AngleTokens, second: AngleTokens): [AngleTokens, AngleTokens] | null {
  const hemispheres = `${first.hemisphere ?? ''}${second.hemisphere ?? ''}`;
  if (/^([NS][EW])?$/.test(hemispheres)) return [first, second];
  return /^[EW][NS]$/.test(hemispheres) ? [second, first] : null;
}

/** Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds, with signs or hemisphere letters. */
export function parsePosition(text: string): PositionResult {
  const tokens = resemblesPosition(text) ? tokenizePosition(text) : [];
  const secondAngleIndex = findSecondAngleIndex(tokens);
  const first = readAngle(tokens.slice(0, secondAngleIndex));
  const second = readAngle(tokens.slice(secondAngleIndex));
  const angles = first && second && orderAngles(first, second);
  if (!angles) return { status: 'unreadable' };

  const minutesAndSeconds = angles.flatMap(({ numbers }) => numbers.slice(1));
  if (minutesAndSeconds.some((number) => Number(number) >= 60)) return { status: 'minutesOutOfRange' };

  const lat = convertToDegrees(angles[0]);
  const lon = convertToDegrees(angles[1]);
  if (Math.abs(lat) > 90) return { status: 'latitudeOutOfRange' };
  if (Math.abs(lon) > 180) return { status: 'longitudeOutOfRange' };
  return { status: 'parsed', coordinate: { lat, lon } };
}
