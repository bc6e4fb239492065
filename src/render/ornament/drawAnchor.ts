import type { SkCanvas } from '@shopify/react-native-skia';
import type { Point } from '../../domain/geo';
import { drawSvgPath } from '../paint';

const ANCHOR_SIZE = 20;
const ANCHOR_PATH = 'M0 -4.5A2.3 2.3 0 1 1 0.01 -4.5M0 -4.5V9M-4 -1.2H4M-8 2.5C-7 7 -3.5 9 0 9C3.5 9 7 7 8 2.5';

export function drawAnchor(canvas: SkCanvas, center: Point, size: number, color: string): void {
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.scale(size / ANCHOR_SIZE, size / ANCHOR_SIZE);
  drawSvgPath(canvas, ANCHOR_PATH, { color, strokeWidth: 2.3 });
  canvas.restore();
}
