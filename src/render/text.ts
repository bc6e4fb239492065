import { Skia, TextAlign, type SkCanvas, type SkParagraph, type SkParagraphBuilder } from '@shopify/react-native-skia';
import { getOrCreate } from '../domain/collections';
import type { Point } from '../domain/geo';
import type { SerifFamily } from '../ui/theme';
import { withPaint, type PaintOptions } from './paint';
import type { Typefaces } from './typefaces';

export type Font = { fontFamily: SerifFamily; fontSize: number; letterSpacing?: number };
export type TextRun = Font & { text: string; color?: string; opacity?: number };
type Alignment = 'left' | 'center' | 'right';

/** Text wraps at `maxWidth`, and ends with an ellipsis after `maxLineCount` lines (default 1). */
export type TextBlock = { runs: TextRun[]; align?: Alignment; maxWidth?: number; maxLineCount?: number };

/** `y` is the first baseline. `x` is the left edge, centre or right edge, according to `align`. */
export type PositionedText = TextBlock & Point & { haloColor?: string };

export const LINE_HEIGHT_RATIO = 1.2;
const UNLIMITED_WIDTH = 10_000;
const HALO_WIDTH = 3;
const ALIGNMENTS = {
  left: { textAlign: TextAlign.Left, anchorFraction: 0 },
  center: { textAlign: TextAlign.Center, anchorFraction: 0.5 },
  right: { textAlign: TextAlign.Right, anchorFraction: 1 },
};

const builderCache = new WeakMap<Typefaces, Map<string, SkParagraphBuilder>>();

function createBuilder(typefaces: Typefaces, align: Alignment, maxLines: number): SkParagraphBuilder {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const [family, typeface] of Object.entries(typefaces)) fontProvider.registerFont(typeface, family);
  return Skia.ParagraphBuilder.Make({ textAlign: ALIGNMENTS[align].textAlign, maxLines, ellipsis: '…' }, fontProvider);
}

/** A native builder has no `dispose` method, so one builder per paragraph style is reused. */
function getEmptyBuilder(typefaces: Typefaces, { align = 'left', maxLineCount = 1 }: TextBlock): SkParagraphBuilder {
  const key = `${align}/${maxLineCount}`;
  const builders = getOrCreate(builderCache, typefaces, () => new Map<string, SkParagraphBuilder>());
  const builder = getOrCreate(builders, key, () => createBuilder(typefaces, align, maxLineCount));
  builder.reset();
  return builder;
}

function addRun(builder: SkParagraphBuilder, run: TextRun, paintOptions: PaintOptions): void {
  // The native binding throws on a property that is present but undefined.
  const style = {
    fontFamilies: [run.fontFamily],
    fontSize: run.fontSize,
    letterSpacing: run.letterSpacing ?? 0,
    heightMultiplier: LINE_HEIGHT_RATIO,
    fontFeatures: [{ name: 'lnum', value: 1 }],
  };
  withPaint(paintOptions, (foreground) =>
    withPaint({ opacity: 0 }, (background) => builder.pushStyle(style, foreground, background).addText(run.text).pop()),
  );
}

/** A paragraph, unlike `canvas.drawText`, falls back to the system's fonts for glyphs that the serif lacks. */
function buildParagraph(typefaces: Typefaces, block: TextBlock, paintOverride?: PaintOptions): SkParagraph {
  const builder = getEmptyBuilder(typefaces, block);
  for (const run of block.runs) addRun(builder, run, paintOverride ?? run);
  const paragraph = builder.build();
  paragraph.layout(block.maxWidth ?? UNLIMITED_WIDTH);
  return paragraph;
}

export function measureText(typefaces: Typefaces, block: TextBlock): { width: number; lineCount: number } {
  const paragraph = buildParagraph(typefaces, block);
  const metrics = { width: Math.max(paragraph.getLongestLine(), 0), lineCount: paragraph.getLineMetrics().length };
  paragraph.dispose();
  return metrics;
}

function paintParagraph(canvas: SkCanvas, typefaces: Typefaces, text: PositionedText, paintOverride?: PaintOptions) {
  const paragraph = buildParagraph(typefaces, text, paintOverride);
  const left = text.x - paragraph.getMaxWidth() * ALIGNMENTS[text.align ?? 'left'].anchorFraction;
  paragraph.paint(canvas, left, text.y - (paragraph.getLineMetrics()[0]?.baseline ?? 0));
  paragraph.dispose();
}

export function drawText(canvas: SkCanvas, typefaces: Typefaces, text: PositionedText): void {
  if (text.haloColor) paintParagraph(canvas, typefaces, text, { color: text.haloColor, strokeWidth: HALO_WIDTH });
  paintParagraph(canvas, typefaces, text);
}

const CAP_HEIGHT_RATIO = 0.68;

/** Positions `lines` so that their capitals are centred on `center`. */
export function centerLines(lines: readonly string[], style: Omit<TextRun, 'text'>, center: Point): PositionedText {
  const y = center.y + (style.fontSize * (CAP_HEIGHT_RATIO - (lines.length - 1) * LINE_HEIGHT_RATIO)) / 2;
  return { runs: [{ ...style, text: lines.join('\n') }], align: 'center', maxLineCount: lines.length, x: center.x, y };
}
