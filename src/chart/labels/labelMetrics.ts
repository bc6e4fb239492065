import { sumBy } from '../../domain/collections';

export const LEG_LABEL_METRICS = {
  selected: { fontSize: 12, height: 22 },
  other: { fontSize: 11, height: 20 },
  horizontalPadding: 7,
  gap: 4,
  iconSize: 13,
  pennantWidth: 19,
} as const;

export const NAME_LABEL_METRICS = { selectedFontSize: 13.5, otherFontSize: 11.5, lineHeightRatio: 1.18 } as const;

/** Advance widths of the bold system font in em, rounded up. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ iIjl.,:;!'’·]/, 0.27],
  [/[frt()°-]/, 0.42],
  [/[mwMW]/, 0.94],
  [/[a-z]/, 0.6],
  [/[\d≈]/, 0.64],
  [/[!-\u1fff]/, 0.72],
];
/** CJK characters and emoji. */
const FULL_CHARACTER_WIDTH = 1.25;

function getCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_CHARACTER_WIDTH;
}

/** React Native measures text only after it has rendered it, and placement needs the width before. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.ceil(sumBy([...text], getCharacterWidth) * fontSize);
}
