import { getItemAt } from '../../domain/collections';
import { measureText, type TextRun } from '../text';
import type { Typefaces } from '../typefaces';

export type TextFit = { fontSize: number; lineCount: number };

/** More than any limit allows, so that the measurement detects an overflow. */
const MEASURED_LINE_COUNT = 8;

/** Returns the first of `limits` that holds the whole text, with the lines that it takes; otherwise the last limit. */
export function fitText(
  typefaces: Typefaces,
  run: Omit<TextRun, 'fontSize'>,
  maxWidth: number,
  limits: readonly TextFit[],
): TextFit {
  for (const { fontSize, lineCount: maxLineCount } of limits) {
    const { lineCount } = measureText(typefaces, {
      runs: [{ ...run, fontSize }],
      maxWidth,
      maxLineCount: MEASURED_LINE_COUNT,
    });
    if (lineCount <= maxLineCount) return { fontSize, lineCount };
  }
  return getItemAt(limits, limits.length - 1);
}

/** `fontSizesByLineCount[0]` holds the sizes to try on one line, `[1]` those on two lines, and so on. */
export function listTextLimits(...fontSizesByLineCount: number[][]): TextFit[] {
  return fontSizesByLineCount.flatMap((fontSizes, index) =>
    fontSizes.map((fontSize) => ({ fontSize, lineCount: index + 1 })),
  );
}
