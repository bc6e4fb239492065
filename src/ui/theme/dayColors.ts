import type { ColorScheme } from './colors';

export type DayColor = {
  fill: string;
  /** For text on `fill`. */
  numeral: string;
  /** Set where `fill` alone has too little contrast against the sea. */
  outline?: string;
};

const DAY_COLORS: Record<ColorScheme, DayColor[]> = {
  light: [
    { fill: '#2350CD', numeral: '#FFFFFF' },
    { fill: '#0E3E08', numeral: '#FFFFFF' },
    { fill: '#D63810', numeral: '#FFFFFF' },
    { fill: '#5A0F78', numeral: '#FFFFFF' },
    { fill: '#E3A80C', numeral: '#14283A', outline: '#8F6400' },
    { fill: '#A02553', numeral: '#FFFFFF' },
    { fill: '#008375', numeral: '#FFFFFF' },
  ],
  dark: ['#90B8FF', '#3AA372', '#F07526', '#A67BBE', '#FFDA7E', '#FFA0B6', '#6CF2E2'].map((fill) => ({
    fill,
    numeral: '#0A1520',
  })),
};

/** `dayNumber` starts at 1. The colours repeat from day 8. */
export function getDayColor(dayNumber: number, scheme: ColorScheme): DayColor {
  const palette = DAY_COLORS[scheme];
  const color = palette[(dayNumber - 1) % palette.length];
  if (!color) throw new RangeError(`dayNumber must be a positive integer; received ${dayNumber}`);
  return color;
}
