import { sumBy } from '../../domain/collections';
import type { Size } from '../../domain/geo';
import { LINE_HEIGHT_RATIO, type Font } from '../text';

/** Returns `name` on one line and, when it has several words, on the two lines of most equal length. */
export function listLineBreaks(name: string): string[][] {
  const words = name.split(' ');
  const measureLongestLine = (lines: string[]) => Math.max(...lines.map((line) => line.length));
  const twoLineBreaks = words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')])
    .sort((first, second) => measureLongestLine(first) - measureLongestLine(second));
  return [[name], ...twoLineBreaks.slice(0, 1)];
}

function estimateAdvanceEm(character: string): number {
  if (" .,'’-IJijlft".includes(character)) return 0.33;
  if ('MWmw'.includes(character)) return 0.9;
  return character === character.toLowerCase() ? 0.52 : 0.68;
}

/** Estimates the size of the ink from the serif's typical advances, so that a layout shapes no text. */
export function estimateTextSize(lines: readonly string[], { fontSize, letterSpacing = 0 }: Font): Size {
  const measureLine = (line: string) =>
    sumBy(Array.from(line), (character) => estimateAdvanceEm(character) * fontSize + letterSpacing);
  return {
    width: Math.max(...lines.map(measureLine)),
    height: fontSize * (0.8 + (lines.length - 1) * LINE_HEIGHT_RATIO),
  };
}
