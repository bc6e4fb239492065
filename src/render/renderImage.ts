import { Skia, type SkCanvas, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import type { Size } from '../domain/geo';

/** Returns a CPU surface whose canvas is scaled to points. The caller disposes it. */
export function createSurface(size: Size, pixelRatio: number): SkSurface {
  const pixelWidth = Math.round(size.width * pixelRatio);
  const pixelHeight = Math.round(size.height * pixelRatio);
  const surface = Skia.Surface.Make(pixelWidth, pixelHeight);
  if (!surface) throw new Error(`A surface of ${pixelWidth} x ${pixelHeight} pixels could not be allocated`);
  surface.getCanvas().scale(pixelRatio, pixelRatio);
  return surface;
}

/** Calls `draw` with a CPU canvas that is scaled to points. The caller disposes the image. */
export function renderImage(size: Size, pixelRatio: number, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = createSurface(size, pixelRatio);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

export function renderPngDataUri(size: Size, pixelRatio: number, draw: (canvas: SkCanvas) => void): string {
  const image = renderImage(size, pixelRatio, draw);
  const base64 = image.encodeToBase64();
  image.dispose();
  return `data:image/png;base64,${base64}`;
}
