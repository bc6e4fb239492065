import { ClipOp, Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';
import type { Viewport } from '../../domain/geo';
import type { ChartTheme } from '../chartThemes';
import { blendColors, drawPath } from '../paint';
import { createPath, tracePolyline, traceRoundedPolyline } from '../pathCommands';
import { drawCoastJoins } from './drawCoastJoins';
import { drawStipple } from './drawStipple';
import { listCoasts } from './ringEdges';
import { MIN_DRAWN_RING_SIZE, simplifyLand, type LandDetail, type ScreenRing, type ScreenVertex } from './visibleLand';

export type LandStyle = {
  viewport: Viewport;
  theme: ChartTheme;
  /** The scale that the caller has applied to the canvas, in pixels per point. */
  pixelRatio: number;
  /** Draws three water-lines, a finer coast and no stipple. */
  isThumbnail?: boolean;
};

const OUTLINE_DETAIL: LandDetail = { tolerance: 0.4, minRingSize: MIN_DRAWN_RING_SIZE };
const SHADE_DETAIL: LandDetail = { tolerance: 2, minRingSize: 8 };
const MAX_SHADED_DENSITY_RATIO = 1.6;
const CORNER_RADIUS = 4;
const MAX_ROUNDED_DENSITY_RATIO = 1.9;
const COAST_WIDTH = 0.8;
const THUMBNAIL_COAST_WIDTH = 0.55;
const SHADOW_OFFSET = { x: 0.7, y: 0.9 };
/** Opaque steps that approximate a blurred stroke, widest first. */
const SHADE_BANDS = [
  { strokeWidth: 13, opacity: 0.06 },
  { strokeWidth: 8.5, opacity: 0.13 },
  { strokeWidth: 4.5, opacity: 0.21 },
];

function createOutline(polylines: readonly ScreenVertex[][]): SkPath {
  // A rounded corner on a clip edge would leave a gap between two sheets.
  const isRounded = (vertex: ScreenVertex) =>
    vertex.clipSides === 0 && vertex.densityRatio <= MAX_ROUNDED_DENSITY_RATIO;
  return createPath(polylines.flatMap((vertices) => traceRoundedPolyline(vertices, CORNER_RADIUS, isRounded)));
}

function drawShadow(canvas: SkCanvas, outline: SkPath, theme: ChartTheme): void {
  canvas.save();
  canvas.translate(SHADOW_OFFSET.x, SHADOW_OFFSET.y);
  drawPath(canvas, outline, { color: theme.landShadow });
  canvas.restore();
}

function drawShade(canvas: SkCanvas, land: readonly ScreenRing[], theme: ChartTheme): void {
  const coasts = createPath(
    listCoasts(simplifyLand(land, SHADE_DETAIL), MAX_SHADED_DENSITY_RATIO).flatMap(tracePolyline),
  );
  for (const { strokeWidth, opacity } of SHADE_BANDS) {
    const color = blendColors(theme.land, theme.landShade, opacity);
    drawPath(canvas, coasts, { color, strokeWidth, isAntialiased: false });
  }
  coasts.dispose();
}

/** The clip is not antialiased, which is faster and leaves no seam between sheets. The coast covers its edge. */
function drawInterior(canvas: SkCanvas, land: readonly ScreenRing[], outline: SkPath, style: LandStyle): void {
  canvas.save();
  canvas.clipPath(outline, ClipOp.Intersect, false);
  canvas.drawColor(Skia.Color(style.theme.land));
  drawShade(canvas, land, style.theme);
  if (!style.isThumbnail) drawStipple(canvas, style.viewport, style.theme, style.pixelRatio);
  canvas.restore();
}

export function drawLand(canvas: SkCanvas, land: readonly ScreenRing[], style: LandStyle): void {
  const { theme, isThumbnail } = style;
  const rings = simplifyLand(land, OUTLINE_DETAIL);
  if (rings.length === 0) return;
  const outline = createOutline(rings);
  const coasts = createOutline(listCoasts(rings));
  const coastWidth = isThumbnail ? THUMBNAIL_COAST_WIDTH : COAST_WIDTH;
  drawShadow(canvas, outline, theme);
  drawCoastJoins(canvas, rings, outline, { color: theme.coast, width: coastWidth });
  drawInterior(canvas, land, outline, style);
  drawPath(canvas, coasts, { color: theme.coast, strokeWidth: coastWidth });
  outline.dispose();
  coasts.dispose();
}
