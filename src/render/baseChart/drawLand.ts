import { ClipOp, FilterMode, MipmapMode, Skia, TileMode, type SkCanvas, type SkPath } from '@shopify/react-native-skia';
import { listAdjacentPairs } from '../../domain/collections';
import { convertWorldToScreen, type Viewport } from '../../domain/geo';
import type { ChartTheme } from '../chartThemes';
import { blendColors, drawPath, withPaint } from '../paint';
import { createPath, tracePolyline, traceRoundedPolyline } from '../pathCommands';
import { renderImage } from '../renderImage';
import { listCoasts, projectLand, type LandDetail, type ScreenVertex, type VisibleLand } from './visibleLand';

type LandStyle = { theme: ChartTheme; pixelRatio: number; isThumbnail: boolean };

const OUTLINE_DETAIL: LandDetail = { tolerance: 0.3, minRingSize: 2.5 };
const SHADE_DETAIL: LandDetail = { tolerance: 1, minRingSize: 6 };
const CORNER_RADIUS = 4;
const COAST_WIDTH = 0.8;
const THUMBNAIL_COAST_WIDTH = 0.55;
const SHADOW_OFFSET = { x: 0.7, y: 0.9 };
/** Opaque steps that approximate a blurred stroke, widest first. */
const SHADE_BANDS = [
  { strokeWidth: 13, opacity: 0.06 },
  { strokeWidth: 8.5, opacity: 0.13 },
  { strokeWidth: 4.5, opacity: 0.21 },
];
const STIPPLE_SPACING = 3;
const STIPPLE_DOT_SIZE = 0.6;

const traceOutline = (vertices: ScreenVertex[]) => traceRoundedPolyline(vertices, CORNER_RADIUS);

/** The land fill covers these strokes, except for the short step where two sheets disagree about a coast. */
function drawSheetJoins(canvas: SkCanvas, rings: ScreenVertex[][], theme: ChartTheme): void {
  const clipEdges = rings
    .filter((ring) => ring.some((vertex) => vertex.clipSides !== 0))
    .flatMap((ring) => listAdjacentPairs(ring).filter(([from, to]) => from.clipSides & to.clipSides));
  const path = createPath(clipEdges.flatMap(tracePolyline));
  drawPath(canvas, path, { color: theme.coast, strokeWidth: 2 * COAST_WIDTH });
  path.dispose();
}

function drawShadow(canvas: SkCanvas, outline: SkPath, theme: ChartTheme): void {
  canvas.save();
  canvas.translate(SHADOW_OFFSET.x, SHADOW_OFFSET.y);
  drawPath(canvas, outline, { color: theme.landShadow });
  canvas.restore();
}

function drawShade(canvas: SkCanvas, land: VisibleLand, outline: SkPath, theme: ChartTheme): void {
  const coasts = createPath(projectLand(land, SHADE_DETAIL).flatMap(listCoasts).flatMap(tracePolyline));
  canvas.save();
  canvas.clipPath(outline, ClipOp.Intersect, false);
  for (const { strokeWidth, opacity } of SHADE_BANDS) {
    const color = blendColors(theme.land, theme.landShade, opacity);
    drawPath(canvas, coasts, { color, strokeWidth, isAntialiased: false });
  }
  canvas.restore();
  coasts.dispose();
}

function drawStipple(canvas: SkCanvas, viewport: Viewport, outline: SkPath, { theme, pixelRatio }: LandStyle): void {
  const patternRatio = Math.ceil(pixelRatio);
  const dot = { width: STIPPLE_DOT_SIZE, height: STIPPLE_DOT_SIZE };
  const pattern = renderImage({ width: STIPPLE_SPACING, height: 2 * STIPPLE_SPACING }, patternRatio, (patternCanvas) =>
    withPaint({ color: theme.landShade, opacity: theme.stippleOpacity }, (paint) => {
      patternCanvas.drawRect({ x: 0, y: 0, ...dot }, paint);
      patternCanvas.drawRect({ x: STIPPLE_SPACING / 2, y: STIPPLE_SPACING, ...dot }, paint);
    }),
  );
  // The pattern starts at the world's origin, so it continues across tiles. The modulo keeps float32 precision.
  const origin = convertWorldToScreen({ x: 0, y: 0 }, viewport);
  const [offsetX, offsetY] = [origin.x % STIPPLE_SPACING, origin.y % (2 * STIPPLE_SPACING)];
  const matrix = Skia.Matrix([1 / patternRatio, 0, offsetX, 0, 1 / patternRatio, offsetY, 0, 0, 1]);
  const shader = pattern.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    FilterMode.Nearest,
    MipmapMode.None,
    matrix,
  );
  drawPath(canvas, outline, { shader, isAntialiased: false });
  for (const resource of [shader, matrix, pattern]) resource.dispose();
}

/** The fills are not antialiased, which is faster and leaves no seam between sheets. The coast covers their edges. */
export function drawLand(canvas: SkCanvas, land: VisibleLand, style: LandStyle): void {
  const { theme, isThumbnail } = style;
  const rings = projectLand(land, OUTLINE_DETAIL);
  if (rings.length === 0) return;
  const outline = createPath(rings.flatMap(traceOutline));
  const coasts = createPath(rings.flatMap(listCoasts).flatMap(traceOutline));
  drawSheetJoins(canvas, rings, theme);
  drawShadow(canvas, outline, theme);
  drawPath(canvas, outline, { color: theme.land, isAntialiased: false });
  drawShade(canvas, land, outline, theme);
  if (!isThumbnail) drawStipple(canvas, land.viewport, outline, style);
  drawPath(canvas, coasts, { color: theme.coast, strokeWidth: isThumbnail ? THUMBNAIL_COAST_WIDTH : COAST_WIDTH });
  outline.dispose();
  coasts.dispose();
}
