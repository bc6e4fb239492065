import { convertScreenToWorld, convertWorldToScreen, TILE_SIZE, type Rect, type Viewport } from '../../domain/geo';
import type { TileId } from '../../render/RasterTile';

// A chart tile is an XYZ tile with two differences. `z` may be fractional, which keeps stroke widths exact at every
// zoom, and `x` continues beyond the antimeridian.

/** Lists the tiles of zoom `z` within `padding` screen points of `viewport`, nearest to its centre first. */
export function listTiles(viewport: Viewport, z: number, padding: number): TileId[] {
  const tilesPerWorld = 2 ** z;
  const min = convertScreenToWorld({ x: -padding, y: -padding }, viewport);
  const max = convertScreenToWorld({ x: viewport.width + padding, y: viewport.height + padding }, viewport);
  const tileIds: TileId[] = [];
  for (let y = Math.floor(Math.max(min.y, 0) * tilesPerWorld); y < Math.min(max.y, 1) * tilesPerWorld; y++) {
    for (let x = Math.floor(min.x * tilesPerWorld); x < max.x * tilesPerWorld; x++) tileIds.push({ z, x, y });
  }
  const measureDistance = ({ x, y }: TileId) =>
    Math.hypot(x + 0.5 - viewport.x * tilesPerWorld, y + 0.5 - viewport.y * tilesPerWorld);
  return tileIds.sort((first, second) => measureDistance(first) - measureDistance(second));
}

export function getTileViewport({ z, x, y }: TileId): Viewport {
  return { x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z, zoom: z, width: TILE_SIZE, height: TILE_SIZE };
}

/** Returns the tile's screen rectangle on whole device pixels, which prevents seams and resampling blur. */
export function getTileRect({ z, x, y }: TileId, viewport: Viewport, pixelRatio: number): Rect {
  'worklet';
  const roundToPixel = (length: number) => Math.round(length * pixelRatio) / pixelRatio;
  const worldOrigin = convertWorldToScreen({ x: 0, y: 0 }, viewport);
  const tileSize = TILE_SIZE * 2 ** (viewport.zoom - z);
  const left = roundToPixel(x * tileSize);
  const top = roundToPixel(y * tileSize);
  return {
    x: roundToPixel(worldOrigin.x) + left,
    y: roundToPixel(worldOrigin.y) + top,
    width: roundToPixel((x + 1) * tileSize) - left,
    height: roundToPixel((y + 1) * tileSize) - top,
  };
}
