import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { convertWorldToScreen, type Viewport } from '../../domain/geo';
import type { ChartTheme } from '../chartThemes';
import { withPaint } from '../paint';
import { renderImage } from '../renderImage';

const DOT_SPACING = 3;
const DOT_SIZE = 0.6;

/** All three lengths are in pixels. */
function renderDotRow(width: number, spacing: number, dotSize: number, theme: ChartTheme): SkImage {
  const height = Math.max(Math.round(dotSize), 1);
  return renderImage({ width, height }, 1, (canvas) =>
    withPaint({ color: theme.landShade, opacity: theme.stippleOpacity }, (paint) => {
      for (let x = 0; x < width; x += spacing) canvas.drawRect({ x, y: 0, width: dotSize, height: dotSize }, paint);
    }),
  );
}

/** Fills the canvas's clip with staggered dots. Copying one row at whole pixels is much faster than an image shader. */
export function drawStipple(canvas: SkCanvas, viewport: Viewport, theme: ChartTheme, pixelRatio: number): void {
  const spacing = Math.round(DOT_SPACING * pixelRatio);
  const row = renderDotRow(viewport.width * pixelRatio + 3 * spacing, spacing, DOT_SIZE * pixelRatio, theme);
  // The pattern starts at the world's origin, so it continues across tiles.
  const origin = convertWorldToScreen({ x: 0, y: 0 }, viewport);
  const findFirstPixel = (offset: number, period: number) => (Math.round(offset * pixelRatio) % period) - period;
  const x = findFirstPixel(origin.x, spacing);
  canvas.save();
  canvas.scale(1 / pixelRatio, 1 / pixelRatio);
  for (let y = findFirstPixel(origin.y, 2 * spacing); y < viewport.height * pixelRatio; y += 2 * spacing) {
    canvas.drawImage(row, x, y);
    canvas.drawImage(row, x - Math.round(spacing / 2), y + spacing);
  }
  canvas.restore();
  row.dispose();
}
