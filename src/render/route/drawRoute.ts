import type { SkCanvas } from '@shopify/react-native-skia';
import type { Viewport } from '../../domain/geo';
import { drawAnchor } from '../ornament/drawAnchor';
import { blendColors, drawPath, withPaint, type PaintOptions } from '../paint';
import { createPath, traceRoundedPolyline } from '../pathCommands';
import { convertPathToScreen } from '../projectPath';
import { centerLines, drawText } from '../text';
import type { Typefaces } from '../typefaces';
import type { PositionedPin } from './layoutPins';
import type { OverlayLine, RouteOverlay } from './routeOverlay';

const CASING_WIDTH_RATIO = 1.85;
const OUTLINE_WIDTH = 0.45;
const RING_LINE_WIDTH = 0.9;

function listLineStrokes({ color, outlineColor, width, isDashed }: OverlayLine, casingColor: string): PaintOptions[] {
  const dashIntervals: PaintOptions['dashIntervals'] = isDashed ? [3.5 * width, 2.4 * width] : undefined;
  return [
    ...(isDashed ? [{ color: blendColors(casingColor, color, 0.18), strokeWidth: width }] : []),
    ...(outlineColor ? [{ color: outlineColor, strokeWidth: width + 2 * OUTLINE_WIDTH, dashIntervals }] : []),
    { color, strokeWidth: width, dashIntervals },
  ];
}

export function drawRouteLines(canvas: SkCanvas, overlay: RouteOverlay, viewport: Viewport): void {
  const { casingColor, cornerRadius } = overlay;
  const tracedLines = overlay.lines.map((line) => ({
    line,
    path: createPath(traceRoundedPolyline(convertPathToScreen(line.path, viewport), cornerRadius)),
  }));
  for (const { line, path } of tracedLines) {
    drawPath(canvas, path, { color: casingColor, strokeWidth: line.width * CASING_WIDTH_RATIO });
  }
  for (const { line, path } of tracedLines) {
    for (const stroke of listLineStrokes(line, casingColor)) drawPath(canvas, path, stroke);
    path.dispose();
  }
}

export function drawPinDiscs(canvas: SkCanvas, pins: readonly PositionedPin[], overlay: RouteOverlay): void {
  for (const { center, outerRadius, color, symbol, hasRing } of pins) {
    const drawCircle = (radius: number, options: PaintOptions) =>
      withPaint(options, (paint) => canvas.drawCircle(center.x, center.y, radius, paint));
    drawCircle(outerRadius, { color: overlay.casingColor });
    drawCircle(symbol === undefined ? overlay.dotRadius : overlay.pinRadius, { color });
    if (hasRing) drawCircle(outerRadius - RING_LINE_WIDTH / 2, { color, strokeWidth: RING_LINE_WIDTH });
  }
}

export function drawPinSymbols(
  canvas: SkCanvas,
  pins: readonly PositionedPin[],
  pinRadius: number,
  typefaces: Typefaces,
): void {
  for (const { center, symbol, symbolColor: color } of pins) {
    if (symbol === 'anchor') drawAnchor(canvas, center, 1.25 * pinRadius, color);
    if (typeof symbol !== 'number') continue;
    const numeral = String(symbol);
    const fontSize = pinRadius * (1.65 - 0.23 * numeral.length);
    drawText(canvas, typefaces, centerLines([numeral], { fontFamily: 'SerifBold', fontSize, color }, center));
  }
}
