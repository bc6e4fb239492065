import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Point, Size } from '../../src/domain/geo';

export type Bitmap = Size & { rgba: Uint8Array };

/** Disposes `image`. */
export function readBitmap(image: SkImage | null): Bitmap {
  if (!image) throw new Error('image must not be null');
  const size = { width: image.width(), height: image.height() };
  const rgba = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  image.dispose();
  return { ...size, rgba: rgba as Uint8Array };
}

export function decodeBitmap(encodedBytes: Uint8Array): Bitmap {
  return readBitmap(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodedBytes)));
}

/** Returns #RRGGBB. */
export function getPixelColor({ width, rgba }: Bitmap, { x, y }: Point): string {
  const offset = 4 * (Math.floor(y) * width + Math.floor(x));
  return `#${Buffer.from(rgba.subarray(offset, offset + 3))
    .toString('hex')
    .toUpperCase()}`;
}

/** Counts the pixels of `part` with a channel that differs by more than `tolerance` from `whole` at `origin`. */
export function countDifferentPixels(
  part: Bitmap,
  whole: Bitmap,
  { origin = { x: 0, y: 0 }, tolerance = 0 } = {},
): number {
  const { abs, max } = Math;
  let count = 0;
  for (let y = 0; y < part.height; y++) {
    const partRow = part.rgba.subarray(4 * y * part.width);
    const wholeRow = whole.rgba.subarray(4 * ((origin.y + y) * whole.width + origin.x));
    const measureDifference = (offset: number) => abs((partRow[offset] ?? 0) - (wholeRow[offset] ?? 0));
    for (let offset = 0; offset < 4 * part.width; offset += 4) {
      if (max(measureDifference(offset), measureDifference(offset + 1), measureDifference(offset + 2)) > tolerance)
        count++;
    }
  }
  return count;
}
