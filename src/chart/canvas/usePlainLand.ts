import { useEffect, useRef } from 'react';
import { useAnimatedReaction, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getWorldSize, type Viewport } from '../../domain/geo';
import { createLandPath } from '../../render/baseChart/createLandPath';
import { drawPath } from '../../render/paint';
import { useStableCallback } from '../../ui/useStableCallback';
import { hasWorldCoastline } from '../chartCoverage';
import type { ChartSource } from '../tiles/renderChartTile';
import { recordPicture, useChartPicture, type ChartPicture } from './chartPicture';

const UPDATE_INTERVAL_MS = 60;
const MAX_ZOOM_DELTA = 0.5;
/** As a fraction of the chart's width or height. */
const MAX_CENTER_DELTA = 0.25;

function recordPlainLand(screenViewport: Viewport, { theme, isOnline }: ChartSource): ChartPicture {
  // One zoom level out covers twice the width and height of the screen.
  const viewport = { ...screenViewport, zoom: screenViewport.zoom - 1 };
  const path = createLandPath({ viewport, hasWorldCoastline: hasWorldCoastline(screenViewport.zoom, isOnline) });
  // With antialiasing, Skia would rasterize the path on the CPU in every frame.
  const picture = recordPicture((canvas) => drawPath(canvas, path, { color: theme.land, isAntialiased: false }));
  path.dispose();
  return { picture, viewport };
}

function isPictureStale(recorded: Viewport, current: Viewport): boolean {
  const worldSize = getWorldSize(current.zoom);
  return (
    Math.abs(current.zoom - recorded.zoom) > MAX_ZOOM_DELTA ||
    Math.abs(current.x - recorded.x) * worldSize > current.width * MAX_CENTER_DELTA ||
    Math.abs(current.y - recorded.y) * worldSize > current.height * MAX_CENTER_DELTA
  );
}

/** Keeps a flat fill of the land around the viewport, which shows wherever a tile has not been rendered yet. */
export function usePlainLand(viewport: DerivedValue<Viewport>, source: ChartSource): SharedValue<ChartPicture | null> {
  const [plainLand, replacePicture] = useChartPicture();
  const recordedRef = useRef<{ viewport: Viewport; source: ChartSource }>(null);
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const updatePicture = useStableCallback(() => {
    timeoutIdRef.current = undefined;
    const recorded = recordedRef.current;
    const currentViewport = viewport.get();
    if (recorded?.source === source && !isPictureStale(recorded.viewport, currentViewport)) return;
    recordedRef.current = { viewport: currentViewport, source };
    replacePicture(recordPlainLand(currentViewport, source));
  });
  const scheduleUpdate = useStableCallback(() => {
    timeoutIdRef.current ??= setTimeout(updatePicture, UPDATE_INTERVAL_MS);
  });

  useEffect(() => {
    timeoutIdRef.current = setTimeout(updatePicture, 0);
    return () => clearTimeout(timeoutIdRef.current);
  }, [source, updatePicture]);
  useAnimatedReaction(
    () => viewport.get(),
    () => scheduleOnRN(scheduleUpdate),
  );
  return plainLand;
}
