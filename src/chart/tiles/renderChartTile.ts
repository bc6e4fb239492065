import { ClipOp, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { sumBy } from '../../domain/collections';
import { convertScreenToWorld, getRectCenter, type Rect, type Viewport } from '../../domain/geo';
import { drawBaseChart } from '../../render/baseChart/drawBaseChart';
import {
  findVisibleLand,
  MIN_DRAWN_RING_SIZE,
  simplifyLand,
  type LandDetail,
  type LandOptions,
} from '../../render/baseChart/visibleLand';
import type { ChartTheme } from '../../render/chartThemes';
import type { RasterTileLoader, TileId } from '../../render/RasterTile';
import { createSurface } from '../../render/renderImage';
import { hasWorldCoastline } from '../chartCoverage';
import { drawRasterTile, loadRasterTiles } from './rasterTiles';
import { getTileViewport } from './tileGrid';

/** Everything besides the camera that determines how the base chart looks. */
export type ChartSource = {
  theme: ChartTheme;
  pixelRatio: number;
  isOnline: boolean;
  loadRasterTile: RasterTileLoader | null;
};

/** Drawing time grows with the vertex count. A tile with more is drawn in quarters, so that a tap never waits long. */
const MAX_VERTEX_COUNT = 120;
const COUNTED_DETAIL: LandDetail = { tolerance: 0.6, minRingSize: MIN_DRAWN_RING_SIZE };

function getLandOptions(viewport: Viewport, { isOnline }: ChartSource): LandOptions {
  return { viewport, hasWorldCoastline: hasWorldCoastline(viewport.zoom, isOnline) };
}

function countVertices(viewport: Viewport, source: ChartSource): number {
  return sumBy(simplifyLand(findVisibleLand(getLandOptions(viewport, source)), COUNTED_DETAIL), (ring) => ring.length);
}

/** Returns the whole of `viewport`, or its quarters when the coast is dense. */
function listParts(viewport: Viewport, source: ChartSource): Rect[] {
  const { width, height } = viewport;
  if (countVertices(viewport, source) <= MAX_VERTEX_COUNT) return [{ x: 0, y: 0, width, height }];
  return [0, height / 2].flatMap((y) => [0, width / 2].map((x) => ({ x, y, width: width / 2, height: height / 2 })));
}

async function drawPart(canvas: SkCanvas, part: Rect, tileViewport: Viewport, source: ChartSource): Promise<void> {
  const { theme, pixelRatio, loadRasterTile } = source;
  const center = convertScreenToWorld(getRectCenter(part), tileViewport);
  const viewport = { ...center, zoom: tileViewport.zoom, width: part.width, height: part.height };
  const rasterTiles = loadRasterTile ? await loadRasterTiles(viewport, loadRasterTile) : [];
  canvas.save();
  canvas.clipRect(part, ClipOp.Intersect, false);
  canvas.translate(part.x, part.y);
  drawBaseChart(canvas, { ...getLandOptions(viewport, source), theme, pixelRatio });
  for (const rasterTile of rasterTiles) drawRasterTile(canvas, rasterTile, viewport, source);
  canvas.restore();
}

/** Renders the engraved chart, with any stored raster tiles over it. The caller disposes the image. */
export async function renderChartTile(tileId: TileId, source: ChartSource): Promise<SkImage> {
  const viewport = getTileViewport(tileId);
  const surface = createSurface(viewport, source.pixelRatio);
  try {
    for (const part of listParts(viewport, source)) {
      // The first part gets a macrotask of its own too, because `listParts` may have decoded a coastline.
      await new Promise((resolve) => setTimeout(resolve, 0));
      await drawPart(surface.getCanvas(), part, viewport, source);
    }
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
