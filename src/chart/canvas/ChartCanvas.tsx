import { Canvas, Picture, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { ChartCamera } from '../camera/useChartCamera';
import type { PinPosition } from '../gestures/pinTargets';
import type { ChartSource } from '../tiles/renderChartTile';
import { useChartTiles } from '../tiles/useChartTiles';
import { recordPicture, type ChartPicture } from './chartPicture';
import { drawFrame } from './drawFrame';
import type { RouteLines } from './drawRoute';
import { usePlainLand } from './usePlainLand';

/** `Canvas` reads the picture on the JavaScript thread when it mounts, so a replaced picture must outlive that read. */
const PICTURE_DISPOSAL_DELAY_MS = 100;

type ChartCanvasProps = {
  camera: ChartCamera;
  source: ChartSource;
  lettering: SharedValue<ChartPicture | null>;
  routeLines: DerivedValue<RouteLines>;
  draggedPin: SharedValue<PinPosition | null>;
};

function drawNothing(): void {
  'worklet';
}

function replaceFrame(picture: SharedValue<SkPicture>, draw: (canvas: SkCanvas) => void): void {
  'worklet';
  const previousPicture = picture.get();
  picture.set(recordPicture(draw));
  // A picture keeps its tile images in memory until it is disposed.
  setTimeout(() => previousPicture.dispose(), PICTURE_DISPOSAL_DELAY_MS);
}

/** Draws everything below the pins and labels. Its content arrives in shared values, so an edit does not render it. */
export const ChartCanvas = memo(function ChartCanvas({
  camera,
  source,
  lettering,
  routeLines,
  draggedPin,
}: ChartCanvasProps) {
  const { viewport } = camera;
  const { pixelRatio } = source;
  const seaColor = source.theme.sea;
  const plainLand = usePlainLand(viewport, source);
  const tiles = useChartTiles(camera, source);
  const [emptyPicture] = useState(() => recordPicture(drawNothing));
  const picture = useSharedValue<SkPicture>(emptyPicture);

  useAnimatedReaction(
    () => ({
      viewport: viewport.get(),
      plainLand: plainLand.get(),
      tiles: tiles.get(),
      lettering: lettering.get(),
      routeLines: routeLines.get(),
      draggedPin: draggedPin.get(),
    }),
    (content) => replaceFrame(picture, (canvas) => drawFrame(canvas, { ...content, pixelRatio, seaColor })),
  );
  useEffect(() => () => scheduleOnUI(replaceFrame, picture, drawNothing), [picture]);

  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
});
