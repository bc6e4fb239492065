import type { SkCanvas } from '@shopify/react-native-skia';
import type { Point, Size } from '../../domain/geo';
import { NORTH_LABEL, ROSE_FILL_PATH, ROSE_RADIUS, ROSE_STROKE_PATH } from '../../ui/compassRose/roseGeometry';
import { drawSvgPath, withPaint } from '../paint';
import { drawText } from '../text';
import type { Typefaces } from '../typefaces';

export type Rose = { center: Point; radius: number };

const LINE_WIDTH = 0.55;
const RHUMB_LINE_COUNT = 32;

export function drawRose(canvas: SkCanvas, { center, radius }: Rose, color: string, typefaces: Typefaces): void {
  const scale = radius / ROSE_RADIUS;
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.scale(scale, scale);
  drawSvgPath(canvas, ROSE_FILL_PATH, { color });
  drawSvgPath(canvas, ROSE_STROKE_PATH, { color, strokeWidth: LINE_WIDTH / scale });
  drawText(canvas, typefaces, {
    runs: [{ text: 'N', fontFamily: 'SerifSemiBold', fontSize: NORTH_LABEL.fontSize, color }],
    align: 'center',
    x: 0,
    y: NORTH_LABEL.baselineY,
  });
  canvas.restore();
}

/** Draws a line from the rose to the edge of a chart of `size` on each point of the compass. */
export function drawRhumbLines(canvas: SkCanvas, { center, radius }: Rose, size: Size, color: string): void {
  canvas.save();
  canvas.translate(center.x, center.y);
  withPaint({ color, opacity: 0.13, strokeWidth: 0.45 }, (paint) => {
    for (let index = 0; index < RHUMB_LINE_COUNT; index++) {
      canvas.drawLine(radius, 0, size.width + size.height, 0, paint);
      canvas.rotate(360 / RHUMB_LINE_COUNT, 0, 0);
    }
  });
  canvas.restore();
}
