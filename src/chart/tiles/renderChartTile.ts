import type { SkImage } from '@shopify/react-native-skia';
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
import { renderImage } from '../../render/renderImage';
import { hasWorldCoastline } from '../chartCoverage';
import { drawImage } from './drawImage';
import { drawRasterTile, loadRasterTiles } from './rasterTiles';
import { TILE_INTERVAL_MS } from './tileCache';
import { getTileViewport } from './tileGrid';

/** Everything besides the camera that determines how the base chart looks. */
export type ChartSource = {
  theme: ChartTheme;
  pixelRatio: number;
  isOnline: boolean;
  loadRasterTile: RasterTileLoader | null;
};

/** Drawing time grows with the vertex count. A tile with more is drawn in quarters, so that a tap never waits long. */
const MAX_VERTEX_COUNT = 250;
const COUNTED_DETAIL: LandDetail = { tolerance: 0.6, minRingSize: MIN_DRAWN_RING_SIZE };

function getLandOptions(viewport: Viewport, { isOnline }: ChartSource): LandOptions {
  return { viewport, hasWorldCoastline: hasWorldCoastline(viewport.zoom, isOnline) };
}

function countVertices(viewport: Viewport, source: ChartSource): number {
  return sumBy(simplifyLand(findVisibleLand(getLandOptions(viewport, source)), COUNTED_DETAIL), (ring) => ring.length);
}

async function renderArea(viewport: Viewport, source: ChartSource): Promise<SkImage> {
  const { theme, pixelRatio, loadRasterTile } = source;
  const rasterTiles = loadRasterTile ? await loadRasterTiles(viewport, loadRasterTile) : [];
  return renderImage(viewport, pixelRatio, (canvas) => {
    drawBaseChart(canvas, { ...getLandOptions(viewport, source), theme, pixelRatio });
    for (const rasterTile of rasterTiles) drawRasterTile(canvas, rasterTile, viewport, pixelRatio);
  });
}

/** Renders each quarter in a macrotask of its own. */
async function renderAreaInQuarters(viewport: Viewport, source: ChartSource): Promise<SkImage> {
  const size = { width: viewport.width / 2, height: viewport.height / 2 };
  const rects = [0, size.height].flatMap((y) => [0, size.width].map((x) => ({ x, y, ...size })));
  const quarters: { image: SkImage; rect: Rect }[] = [];
  for (const rect of rects) {
    await new Promise((resolve) => setTimeout(resolve, TILE_INTERVAL_MS));
    const center = convertScreenToWorld(getRectCenter(rect), viewport);
    quarters.push({ image: await renderArea({ ...viewport, ...center, ...size }, source), rect });
  }
  return renderImage(viewport, source.pixelRatio, (canvas) => {
    for (const { image, rect } of quarters) {
      drawImage(canvas, image, rect);
      image.dispose();
    }
  });
}

/** Renders the engraved chart, with any stored raster tiles over it. The caller disposes the image. */
export function renderChartTile(tileId: TileId, source: ChartSource): Promise<SkImage> {
  const viewport = getTileViewport(tileId);
  const isDense = countVertices(viewport, source) > MAX_VERTEX_COUNT;
  return isDense ? renderAreaInQuarters(viewport, source) : renderArea(viewport, source);
}
