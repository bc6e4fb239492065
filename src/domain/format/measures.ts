import type { Leg } from '../voyage';

export type UnitSystem = 'nautical' | 'statute';
type LegFigures = Pick<Leg, 'distanceNm' | 'bearingDeg' | 'isDetour'>;

/** `perNm` converts both nautical miles and knots. */
export const UNITS = {
  nautical: { perNm: 1, distanceSymbol: 'nm', distanceName: 'nautical miles', speedSymbol: 'kn', speedName: 'knots' },
  statute: {
    perNm: 1.15078,
    distanceSymbol: 'mi',
    distanceName: 'miles',
    speedSymbol: 'mph',
    speedName: 'miles per hour',
  },
} as const;

// format* functions return text for the screen; describe* functions return words for the screen reader.

/** Converts nautical miles or knots and rounds to one decimal: "13.8". */
function formatMagnitude(nauticalValue: number, unit: UnitSystem): string {
  return (nauticalValue * UNITS[unit].perNm).toFixed(1);
}

export function formatDistance(distanceNm: number, unit: UnitSystem): string {
  return `${formatMagnitude(distanceNm, unit)} ${UNITS[unit].distanceSymbol}`;
}

export function describeDistance(distanceNm: number, unit: UnitSystem): string {
  return `${formatMagnitude(distanceNm, unit)} ${UNITS[unit].distanceName}`;
}

export function formatSpeed(speedKnots: number, unit: UnitSystem): string {
  return `${formatMagnitude(speedKnots, unit)} ${UNITS[unit].speedSymbol}`;
}

export function describeSpeed(speedKnots: number, unit: UnitSystem): string {
  return `${formatMagnitude(speedKnots, unit)} ${UNITS[unit].speedName}`;
}

/** "1 leg", "3 legs". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function roundBearing(bearingDeg: number): number {
  return Math.round(bearingDeg) % 360;
}

export function formatBearing(bearingDeg: number): string {
  return `${String(roundBearing(bearingDeg)).padStart(3, '0')}°`;
}

/** "12.4 nm", or "≈ 12.4 nm" for a detour. */
export function formatLegDistance({ distanceNm, isDetour }: LegFigures, unit: UnitSystem): string {
  return `${isDetour ? '≈ ' : ''}${formatDistance(distanceNm, unit)}`;
}

/** "12.4 nm · 047°" */
export function formatLeg(leg: LegFigures, unit: UnitSystem): string {
  const distance = formatLegDistance(leg, unit);
  return leg.bearingDeg === null ? distance : `${distance} · ${formatBearing(leg.bearingDeg)}`;
}

/** "4.7 nautical miles, bearing 57 degrees" */
export function describeLeg({ distanceNm, bearingDeg, isDetour }: LegFigures, unit: UnitSystem): string {
  const length = describeDistance(distanceNm, unit);
  const distance = isDetour ? `about ${length}, estimated around land` : length;
  return bearingDeg === null ? distance : `${distance}, bearing ${formatCount(roundBearing(bearingDeg), 'degree')}`;
}
