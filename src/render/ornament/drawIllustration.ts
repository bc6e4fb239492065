import { BlendMode, FilterMode, MipmapMode, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { createCenteredRect, type Rect } from '../../domain/geo';
import { withPaint } from '../paint';
import { expandRect, getRectCenter } from '../rects';

/** Draws a black-on-transparent PNG in `color`, centred in `square` at its full width. */
export function drawIllustration(canvas: SkCanvas, pngBytes: Uint8Array, square: Rect, color: string): void {
  const data = Skia.Data.fromBytes(pngBytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error(`pngBytes must be an encoded image; received ${pngBytes.length} other bytes`);
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const size = { width: square.width, height: (square.width * source.height) / source.width };
  const destination = createCenteredRect(getRectCenter(square), size);
  const tint = Skia.ColorFilter.MakeBlend(Skia.Color(color), BlendMode.SrcIn);
  withPaint({}, (paint) => {
    paint.setColorFilter(tint);
    canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear, paint);
  });
  for (const resource of [tint, image, data]) resource.dispose();
}

/** Draws a framed inset that keeps an illustration legible where the chart has no open water. */
export function drawCartouche(canvas: SkCanvas, square: Rect, fillColor: string, ruleColor: string): void {
  const frame = expandRect(square, 5);
  withPaint({ color: fillColor }, (paint) => canvas.drawRect(frame, paint));
  withPaint({ color: ruleColor, strokeWidth: 1 }, (paint) => canvas.drawRect(frame, paint));
  withPaint({ color: ruleColor, strokeWidth: 0.5 }, (paint) => canvas.drawRect(expandRect(frame, -3), paint));
}
