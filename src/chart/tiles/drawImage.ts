import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../../domain/geo';

/** Scales the whole of `image` to `rect`. */
export function drawImage(canvas: SkCanvas, image: SkImage, rect: Rect): void {
  'worklet';
  const sourceRect = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, sourceRect, rect, FilterMode.Linear, MipmapMode.None);
}
