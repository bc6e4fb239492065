import { Skia, TileMode, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import { getWorldSize, type Viewport } from '../../domain/geo';
import { getSeaColor, type ChartTheme } from '../chartThemes';
import { blendColors, withPaint, type PaintOptions } from '../paint';
import { createPath, tracePolyline } from '../pathCommands';
import type { LandStyle } from './drawLand';
import { listCoasts } from './ringEdges';
import { MIN_DRAWN_RING_SIZE, simplifyLand, type LandDetail, type ScreenRing } from './visibleLand';

/** `offset` is the distance from the coast in points. Wide strokes cost the most, so outer lines get less detail. */
type WaterLine = LandDetail & { offset: number; opacity: number; maxDensityRatio: number };

const WATER_LINES: WaterLine[] = [
  { offset: 13.5, opacity: 0.16, tolerance: 1.8, minRingSize: 10, maxDensityRatio: 1.3 },
  { offset: 9.8, opacity: 0.3, tolerance: 1.5, minRingSize: 8, maxDensityRatio: 1.35 },
  { offset: 6.7, opacity: 0.48, tolerance: 1.2, minRingSize: 6, maxDensityRatio: 1.55 },
  { offset: 4.1, opacity: 0.72, tolerance: 0.9, minRingSize: 4, maxDensityRatio: 1.9 },
  { offset: 2, opacity: 1, tolerance: 0.6, minRingSize: MIN_DRAWN_RING_SIZE, maxDensityRatio: 2.8 },
];
const COMPACT_WATER_LINES: WaterLine[] = [
  { offset: 7, opacity: 0.25, tolerance: 1.2, minRingSize: 6, maxDensityRatio: 1.5 },
  { offset: 4.2, opacity: 0.5, tolerance: 0.9, minRingSize: 4, maxDensityRatio: 1.9 },
  { offset: 2, opacity: 0.85, tolerance: 0.6, minRingSize: MIN_DRAWN_RING_SIZE, maxDensityRatio: 2.8 },
];
const MAX_COMPACT_POINTS_PER_DEGREE = 900;
const WATER_LINE_WIDTH = 0.55;
const GRADIENT_BAND_HEIGHT = 1;

type SeaPaintOptions = PaintOptions & { theme: ChartTheme; viewport: Viewport; lineOpacity: number };

/** Calls `draw` with an opaque paint: the sea with `theme.waterLine` blended in at `lineOpacity`. */
function withSeaPaint({ theme, viewport, lineOpacity, ...options }: SeaPaintOptions, draw: (paint: SkPaint) => void) {
  const blendLine = (sea: string) => blendColors(sea, theme.waterLine, lineOpacity * theme.waterLineOpacity);
  if (!theme.seaBottom) return withPaint({ ...options, color: blendLine(theme.sea) }, draw);
  const colors = [theme.sea, theme.seaBottom].map((sea) => Skia.Color(blendLine(sea)));
  const bottom = { x: 0, y: viewport.height };
  const shader = Skia.Shader.MakeLinearGradient({ x: 0, y: 0 }, bottom, colors, null, TileMode.Clamp);
  withPaint({ ...options, shader }, draw);
  shader.dispose();
}

/** Draws a gradient as solid bands, which is many times faster than a shader over the whole viewport. */
export function drawSea(canvas: SkCanvas, { width, height }: Viewport, theme: ChartTheme): void {
  const bandHeight = theme.seaBottom ? GRADIENT_BAND_HEIGHT : height;
  withPaint({ isAntialiased: false }, (paint) => {
    for (let y = 0; y < height; y += bandHeight) {
      paint.setColor(Skia.Color(getSeaColor(theme, (y + bandHeight / 2) / height)));
      canvas.drawRect({ x: 0, y, width, height: bandHeight }, paint);
    }
  });
}

/** Draws each line as a wide stroke along the coast, covered by a slightly narrower stroke of sea. */
export function drawWaterLines(canvas: SkCanvas, land: readonly ScreenRing[], style: LandStyle): void {
  const { viewport, theme, isThumbnail } = style;
  const isCompact = isThumbnail || getWorldSize(viewport.zoom) / 360 < MAX_COMPACT_POINTS_PER_DEGREE;
  for (const line of isCompact ? COMPACT_WATER_LINES : WATER_LINES) {
    const path = createPath(listCoasts(simplifyLand(land, line), line.maxDensityRatio).flatMap(tracePolyline));
    const strokeCoast = (lineOpacity: number, strokeWidth: number) =>
      withSeaPaint({ theme, viewport, lineOpacity, strokeWidth }, (paint) => canvas.drawPath(path, paint));
    strokeCoast(line.opacity, 2 * line.offset + WATER_LINE_WIDTH);
    strokeCoast(0, 2 * line.offset - WATER_LINE_WIDTH);
    path.dispose();
  }
}
