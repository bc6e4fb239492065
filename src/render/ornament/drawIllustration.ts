import { BlendMode, FilterMode, MipmapMode, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { getRectCenter, type Rect } from '../../domain/geo';
import { withPaint } from '../paint';
import { expandRect } from '../rects';

/** Draws a black-on-transparent PNG in `color`, centred in `square` at its full width. */
export function drawIllustration(canvas: SkCanvas, pngBytes: Uint8Array, square: Rect, color: string): void {
  const data = Skia.Data.fromBytes(pngBytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error(`pngBytes must be an encoded image; received ${pngBytes.length} other bytes`);
  const center = getRectCenter(square);
  const scale = square.width / image.width();
  const tint = Skia.ColorFilter.MakeBlend(Skia.Color(color), BlendMode.SrcIn);
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.scale(scale, scale);
  withPaint({}, (paint) => {
    paint.setColorFilter(tint);
    // The native drawImageRectOptions uses Skia's strict constraint, which turns mipmaps off.
    canvas.drawImageOptions(
      image,
      -image.width() / 2,
      -image.height() / 2,
      FilterMode.Linear,
      MipmapMode.Linear,
      paint,
    );
  });
  canvas.restore();
  for (const resource of [tint, image, data]) resource.dispose();
}

/** Draws a framed inset that keeps an illustration legible where the chart has no open water. */
export function drawCartouche(canvas: SkCanvas, square: Rect, fillColor: string, ruleColor: string): void {
  const frame = expandRect(square, 5);
  withPaint({ color: fillColor }, (paint) => canvas.drawRect(frame, paint));
  withPaint({ color: ruleColor, strokeWidth: 1 }, (paint) => canvas.drawRect(frame, paint));
  withPaint({ color: ruleColor, strokeWidth: 0.5 }, (paint) => canvas.drawRect(expandRect(frame, -3), paint));
}
