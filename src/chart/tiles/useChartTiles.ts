import { useCallback, useEffect, useRef } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { Viewport } from '../../domain/geo';
import type { TileId } from '../../render/RasterTile';
import { useStableCallback } from '../../ui/useStableCallback';
import type { ChartCamera } from '../camera/useChartCamera';
import { renderChartTile, type ChartSource } from './renderChartTile';
import { createTileCache, type ChartTile, type TileCache } from './tileCache';

/** Renders tiles on the JavaScript thread and hands them to the UI thread, without a React render. */
export function useChartTiles({ target, progress }: ChartCamera, source: ChartSource): SharedValue<ChartTile[]> {
  const tiles = useSharedValue<ChartTile[]>([]);
  const cacheRef = useRef<TileCache>(null);
  const renderTile = useCallback((tileId: TileId) => renderChartTile(tileId, source), [source]);
  const requestTiles = useStableCallback((viewport: Viewport, isAnimating: boolean) =>
    cacheRef.current?.requestTiles({ viewport, isAnimating, renderTile }),
  );

  // A new theme starts with an empty cache, so that light and dark tiles are never on screen together.
  useEffect(() => {
    const swapTiles = (nextTiles: ChartTile[], evictedTiles: ChartTile[]) => {
      'worklet';
      tiles.set(nextTiles);
      // Disposal follows the swap on the UI thread, so no frame draws a disposed image.
      for (const { image } of evictedTiles) image.dispose();
    };
    const cache = createTileCache((nextTiles, evictedTiles) => scheduleOnUI(swapTiles, nextTiles, evictedTiles));
    cacheRef.current = cache;
    return () => {
      cacheRef.current = null;
      cache.dispose();
    };
  }, [source.theme, tiles]);

  useEffect(() => requestTiles(target.get(), progress.get() < 1), [source, requestTiles, target, progress]);
  useAnimatedReaction(
    () => ({ viewport: target.get(), isAnimating: progress.get() < 1 }),
    ({ viewport, isAnimating }) => scheduleOnRN(requestTiles, viewport, isAnimating),
  );
  return tiles;
}
