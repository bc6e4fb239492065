import type { SkCanvas } from '@shopify/react-native-skia';
import type { Rect } from '../../domain/geo';
import { drawText, LINE_HEIGHT_RATIO } from '../text';
import { getContentWidth, isHeadingCentered, type CardDesign } from './cardDesign';
import { fitText, listTextLimits, type TextFit } from './fitText';

export type CaptionSlot = TextFit & { rect: Rect };

const CAPTION_LIMITS = {
  post: listTextLimits([16, 14.5], [16, 14.5], [13, 11], [10]),
  story: listTextLimits([19, 17], [19, 17], [16, 13], [11]),
};
const FIRST_BASELINE_RATIO = 0.9;

function createCaptionRun(caption: string, { theme }: CardDesign) {
  return {
    text: caption.replace(/\s+/g, ' ').trim(),
    fontFamily: 'SerifMediumItalic',
    color: theme.panel.textColor,
  } as const;
}

/** The rest of the card depends on the caption only through this result. An empty caption takes no lines. */
export function fitCaption(caption: string, design: CardDesign): TextFit {
  const run = createCaptionRun(caption, design);
  if (run.text === '') return { fontSize: 0, lineCount: 0 };
  return fitText(design.typefaces, run, getContentWidth(design), CAPTION_LIMITS[design.format]);
}

export function getCaptionHeight({ fontSize, lineCount }: TextFit): number {
  return Math.ceil(lineCount * fontSize * LINE_HEIGHT_RATIO);
}

export function drawCaption(
  canvas: SkCanvas,
  caption: string,
  { rect, fontSize, lineCount }: CaptionSlot,
  design: CardDesign,
): void {
  if (lineCount === 0) return;
  const isCentered = isHeadingCentered(design);
  drawText(canvas, design.typefaces, {
    runs: [{ ...createCaptionRun(caption, design), fontSize }],
    align: isCentered ? 'center' : 'left',
    maxWidth: rect.width,
    maxLineCount: lineCount,
    x: rect.x + (isCentered ? rect.width / 2 : 0),
    y: rect.y + fontSize * FIRST_BASELINE_RATIO,
  });
}
