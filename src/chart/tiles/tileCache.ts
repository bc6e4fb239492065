import type { SkImage } from '@shopify/react-native-skia';
import type { Viewport } from '../../domain/geo';
import type { TileId } from '../../render/RasterTile';
import { listTiles } from './tileGrid';

export type ChartTile = { id: TileId; image: SkImage };
type TileRenderer = (tileId: TileId) => Promise<SkImage>;

/** During an animation `viewport` is its destination. A new `renderTile` replaces the tiles one by one. */
export type TileRequest = { viewport: Viewport; isAnimating: boolean; renderTile: TileRenderer };
export type TileCache = { requestTiles: (request: TileRequest) => void; dispose: () => void };
type CacheEntry = { tile: ChartTile; renderTile: TileRenderer };

/** Both are in screen points around the viewport. */
const PREFETCH_PADDING = 64;
const RETAIN_PADDING = 192;
const ZOOM_DEBOUNCE_MS = 100;
/** The pause between two tiles, in which input events are handled. */
const TILE_INTERVAL_MS = 1;

const getTileKey = ({ z, x, y }: TileId) => `${z}/${x}/${y}`;

/**
 * Renders missing tiles one at a time, so that a tap waits for one tile at most. `publishTiles` receives the tiles
 * bottom first, and must dispose `evictedTiles`.
 */
export function createTileCache(publishTiles: (tiles: ChartTile[], evictedTiles: ChartTile[]) => void): TileCache {
  const entries = new Map<string, CacheEntry>();
  let publishedTiles: ChartTile[] = [];
  let request: TileRequest | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isRendering = false;

  function findMissingTile({ viewport, renderTile }: TileRequest): TileId | undefined {
    const tileIds = listTiles(viewport, viewport.zoom, PREFETCH_PADDING);
    return tileIds.find((tileId) => entries.get(getTileKey(tileId))?.renderTile !== renderTile);
  }

  /** Tiles of earlier viewports fill the gaps until the current one is complete. Their count is bounded. */
  function selectTilesToKeep(currentRequest: TileRequest): ChartTile[] {
    const { viewport, isAnimating } = currentRequest;
    const currentKeys = new Set(listTiles(viewport, viewport.zoom, RETAIN_PADDING).map(getTileKey));
    const tiles = [...entries.values()].map(({ tile }) => tile);
    const currentTiles = tiles.filter(({ id }) => currentKeys.has(getTileKey(id)));
    if (!isAnimating && !findMissingTile(currentRequest)) return currentTiles;
    return [...tiles.filter((tile) => !currentTiles.includes(tile)).slice(-currentKeys.size), ...currentTiles];
  }

  function keepOnly(tiles: ChartTile[]): void {
    const knownTiles = new Set([...publishedTiles, ...[...entries.values()].map(({ tile }) => tile)]);
    const evictedTiles = [...knownTiles].filter((tile) => !tiles.includes(tile));
    for (const [key, { tile }] of entries) if (!tiles.includes(tile)) entries.delete(key);
    const hasChanged = evictedTiles.length > 0 || tiles.some((tile, index) => tile !== publishedTiles[index]);
    publishedTiles = tiles;
    if (hasChanged) publishTiles(tiles, evictedTiles);
  }

  async function addTile(id: TileId, renderTile: TileRenderer): Promise<void> {
    isRendering = true;
    try {
      entries.set(getTileKey(id), { tile: { id, image: await renderTile(id) }, renderTile });
    } finally {
      isRendering = false;
    }
  }

  async function renderNextTile(): Promise<void> {
    timeoutId = undefined;
    if (!request || isRendering) return;
    const missingTileId = findMissingTile(request);
    if (missingTileId) await addTile(missingTileId, request.renderTile);
    // `dispose` may have cleared `request` while the tile was rendering.
    keepOnly(request ? selectTilesToKeep(request) : []);
    if (request && missingTileId) timeoutId ??= setTimeout(renderNextTile, TILE_INTERVAL_MS);
  }

  return {
    requestTiles(nextRequest) {
      if (request && request.viewport.zoom !== nextRequest.viewport.zoom) {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(renderNextTile, ZOOM_DEBOUNCE_MS);
      }
      request = nextRequest;
      timeoutId ??= setTimeout(renderNextTile, TILE_INTERVAL_MS);
    },
    dispose() {
      request = null;
      clearTimeout(timeoutId);
      keepOnly([]);
    },
  };
}
