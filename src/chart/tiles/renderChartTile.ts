import type { SkImage } from '@shopify/react-native-skia';
import { drawBaseChart } from '../../render/baseChart/drawBaseChart';
import type { ChartTheme } from '../../render/chartThemes';
import type { RasterTileLoader, TileId } from '../../render/RasterTile';
import { renderImage } from '../../render/renderImage';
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

/** Renders the engraved chart, with any stored raster tiles over it. The caller disposes the image. */
export async function renderChartTile(tileId: TileId, source: ChartSource): Promise<SkImage> {
  const { theme, pixelRatio, isOnline, loadRasterTile } = source;
  const viewport = getTileViewport(tileId);
  const rasterTiles = loadRasterTile ? await loadRasterTiles(viewport, loadRasterTile) : [];
  return renderImage(viewport, pixelRatio, (canvas) => {
    drawBaseChart(canvas, { viewport, theme, pixelRatio, hasWorldCoastline: hasWorldCoastline(tileId.z, isOnline) });
    for (const rasterTile of rasterTiles) drawRasterTile(canvas, rasterTile, viewport, pixelRatio);
  });
}
