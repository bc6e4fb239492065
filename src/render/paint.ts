import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPath,
  type SkShader,
} from '@shopify/react-native-skia';
import type { Rect } from '../domain/geo';

export type PaintOptions = {
  color?: string;
  /** Replaces `color`. The caller disposes it. */
  shader?: SkShader;
  opacity?: number;
  /** Strokes with round joins and caps. Without it the paint fills. */
  strokeWidth?: number;
  dashIntervals?: [dashLength: number, gapLength: number];
  isAntialiased?: boolean;
};

/** Calls `draw` with a paint, and disposes the paint afterwards. */
export function withPaint(options: PaintOptions, draw: (paint: SkPaint) => void): void {
  const { color, shader, opacity, strokeWidth, dashIntervals, isAntialiased = true } = options;
  const paint = Skia.Paint();
  const dashEffect = dashIntervals && Skia.PathEffect.MakeDash(dashIntervals, 0);
  paint.setAntiAlias(isAntialiased);
  if (color) paint.setColor(Skia.Color(color));
  if (shader) paint.setShader(shader);
  if (opacity !== undefined) paint.setAlphaf(opacity);
  if (dashEffect) paint.setPathEffect(dashEffect);
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeCap(StrokeCap.Round);
  }
  draw(paint);
  paint.dispose();
  dashEffect?.dispose();
}

export function drawPath(canvas: SkCanvas, path: SkPath, options: PaintOptions): void {
  withPaint(options, (paint) => canvas.drawPath(path, paint));
}

export function drawRoundedRect(canvas: SkCanvas, rect: Rect, radius: number, options: PaintOptions): void {
  withPaint(options, (paint) => canvas.drawRRect({ rect, rx: radius, ry: radius }, paint));
}

export function drawSvgPath(canvas: SkCanvas, pathData: string, options: PaintOptions): void {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) throw new SyntaxError(`pathData must be SVG path data; received "${pathData}"`);
  drawPath(canvas, path, options);
  path.dispose();
}

/** Returns the opaque colour of `foreground` at `opacity` over `background`. All three colours are #RRGGBB. */
export function blendColors(background: string, foreground: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const from = parseInt(background.slice(offset, offset + 2), 16);
    const to = parseInt(foreground.slice(offset, offset + 2), 16);
    return Math.round(from + (to - from) * opacity);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
