import { ClipOp, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Viewport } from '../../domain/geo';
import type { ChartTheme } from '../../render/chartThemes';
import { withPaint } from '../../render/paint';
import type { RasterTile, RasterTileLoader, TileId } from '../../render/RasterTile';
import { drawImage } from './drawImage';
import { getTileRect, listTiles } from './tileGrid';

type LoadedRasterTile = RasterTile & { requestedId: TileId };

/** Loads the stored tiles that overlap `viewport`. A tile that cannot be read is left out. */
export async function loadRasterTiles(
  viewport: Viewport,
  loadRasterTile: RasterTileLoader,
): Promise<LoadedRasterTile[]> {
  const loads = listTiles(viewport, Math.round(viewport.zoom), 0).map(async (requestedId) => {
    const columnCount = 2 ** requestedId.z;
    const x = ((requestedId.x % columnCount) + columnCount) % columnCount;
    const tile = await loadRasterTile({ ...requestedId, x }).catch(() => null);
    return tile ? [{ ...tile, requestedId }] : [];
  });
  return (await Promise.all(loads)).flat();
}

/** Draws the part of the stored tile, which may be an ancestor, that covers the requested one. Skips a corrupt image. */
export function drawRasterTile(
  canvas: SkCanvas,
  tile: LoadedRasterTile,
  viewport: Viewport,
  { theme, pixelRatio }: { theme: ChartTheme; pixelRatio: number },
): void {
  const { requestedId, tileId, bytes } = tile;
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) return;
  // Derived from `requestedId`, so that both tiles lie in the same copy of the world.
  const x = Math.floor(requestedId.x / 2 ** (requestedId.z - tileId.z));
  canvas.save();
  canvas.clipRect(getTileRect(requestedId, viewport, pixelRatio), ClipOp.Intersect, false);
  drawImage(canvas, image, getTileRect({ ...tileId, x }, viewport, pixelRatio));
  if (theme.rasterScrimOpacity) {
    withPaint({ color: theme.sea, opacity: theme.rasterScrimOpacity }, (paint) => canvas.drawPaint(paint));
  }
  canvas.restore();
  image.dispose();
}
