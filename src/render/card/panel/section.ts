import type { Point, Rect } from '../../../domain/geo';
import type { PositionedText, TextRun } from '../../text';
import { getContentWidth, type CardDesign } from '../cardDesign';

/** A rule, or a segment of the day bar. Its ends are round. */
type Bar = { rect: Rect; color: string; opacity: number };

/** A band of the log panel. Positions are relative to its top left corner, inside the panel's padding. */
export type Section = { height: number; texts?: PositionedText[]; bars?: Bar[]; anchorCenters?: Point[] };

export const SECONDARY_OPACITY = 0.82;

export function createCapitalsRun(text: string, fontSize: number, color: string): TextRun {
  return { text: text.toUpperCase(), fontFamily: 'SerifBold', fontSize, letterSpacing: 0.12 * fontSize, color };
}

export function createLabelRun(text: string, fontSize: number, { theme }: CardDesign): TextRun {
  return { ...createCapitalsRun(text, fontSize, theme.panel.textColor), opacity: SECONDARY_OPACITY };
}

export function layoutRule(design: CardDesign): Section {
  const rect = { x: 0, y: 9, width: getContentWidth(design), height: 0.5 };
  return { height: 19, bars: [{ rect, color: design.theme.panel.textColor, opacity: 0.4 }] };
}

/** Returns the left edge of each item, with equal gaps and the first and last items at the ends of `totalWidth`. */
export function distributeItems(widths: readonly number[], totalWidth: number): number[] {
  const sumWidths = (count: number) => widths.slice(0, count).reduce((sum, width) => sum + width, 0);
  const gap = (totalWidth - sumWidths(widths.length)) / Math.max(widths.length - 1, 1);
  return widths.map((_, index) => sumWidths(index) + index * gap);
}
