import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import type { Rect, Size } from '../../domain/geo';
import { withPaint } from '../paint';
import { expandRect } from '../rects';

const BAND_WIDTH = 5;
const BAR_WIDTH = 2.2;
const TARGET_BAR_LENGTH = 28;
const OUTER_RULE_GAP = 3;
/** From the outer rule to the inner one. */
export const BORDER_WIDTH = OUTER_RULE_GAP + BAND_WIDTH;

type BorderStyle = { inset: number; color: string; marginColor: string };

/** Divides `length` into an odd number of steps, so that each side is symmetrical, and returns every second step. */
function listBars(start: number, length: number): { start: number; length: number }[] {
  const barCount = Math.round(length / TARGET_BAR_LENGTH / 2);
  const step = length / (2 * barCount + 1);
  return Array.from({ length: barCount }, (_, index) => ({ start: start + (2 * index + 1) * step, length: step }));
}

function listBarRects({ x, y, width, height }: Rect): Rect[] {
  const horizontalBars = listBars(x, width).flatMap((bar) =>
    [y, y + height].map((edgeY) => ({ x: bar.start, y: edgeY - BAR_WIDTH / 2, width: bar.length, height: BAR_WIDTH })),
  );
  const verticalBars = listBars(y, height).flatMap((bar) =>
    [x, x + width].map((edgeX) => ({ x: edgeX - BAR_WIDTH / 2, y: bar.start, width: BAR_WIDTH, height: bar.length })),
  );
  return [...horizontalBars, ...verticalBars];
}

/** `inset` is the distance from the edge of the chart to the outer rule. The chart is faded outside the inner rule. */
export function drawGraduatedBorder(
  canvas: SkCanvas,
  { width, height }: Size,
  { inset, color, marginColor }: BorderStyle,
): void {
  const chart = { x: 0, y: 0, width, height };
  const innerRule = expandRect(chart, -inset - BORDER_WIDTH);
  canvas.save();
  canvas.clipRect(innerRule, ClipOp.Difference, false);
  withPaint({ color: marginColor, opacity: 0.72 }, (paint) => canvas.drawRect(chart, paint));
  canvas.restore();
  withPaint({ color, strokeWidth: 1 }, (paint) => canvas.drawRect(expandRect(chart, -inset), paint));
  withPaint({ color, strokeWidth: 0.55 }, (paint) => {
    canvas.drawRect(innerRule, paint);
    canvas.drawRect(expandRect(innerRule, BAND_WIDTH), paint);
  });
  withPaint({ color }, (paint) => {
    for (const bar of listBarRects(expandRect(innerRule, BAND_WIDTH / 2))) canvas.drawRect(bar, paint);
  });
}
