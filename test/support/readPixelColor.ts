import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';
import type { Point } from '../../src/domain/geo';

const PIXEL_INFO = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/** Returns the pixel at `x` and `y` as #RRGGBB. */
export function readPixelColor(image: SkImage, { x, y }: Point): string {
  const pixel = image.readPixels(x, y, PIXEL_INFO);
  if (!pixel) throw new RangeError(`The image has no pixel at x=${x}, y=${y}`);
  return `#${Buffer.from([...pixel.slice(0, 3)])
    .toString('hex')
    .toUpperCase()}`;
}
