import { clampNumber } from '../geo';
import { MAX_SPEED_KNOTS, MIN_SPEED_KNOTS, SPEED_STEP_KNOTS } from './limits';
import type { Voyage } from './types';
import { cleanText, voyageNameSchema } from './userText';

/** Throws unless the cleaned `name` passes `voyageNameSchema`. */
export function renameVoyage(voyage: Voyage, name: string): Voyage {
  return { ...voyage, name: voyageNameSchema.assert(cleanText(name)) };
}

export function setStartDate(voyage: Voyage, startDate: string | null): Voyage {
  return { ...voyage, startDate };
}

/** Returns the nearest step of the speed slider. */
export function snapSpeed(speedKnots: number): number {
  return clampNumber(Math.round(speedKnots / SPEED_STEP_KNOTS) * SPEED_STEP_KNOTS, MIN_SPEED_KNOTS, MAX_SPEED_KNOTS);
}

export function setSpeed(voyage: Voyage, speedKnots: number): Voyage {
  return { ...voyage, speedKnots: snapSpeed(speedKnots) };
}
