import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Viewport } from '../../domain/geo';
import type { PinPosition } from '../gestures/pinTargets';
import { isLayoutValidAtZoom } from '../labels/labelVisibility';
import { drawImage } from '../tiles/drawImage';
import type { ChartTile } from '../tiles/tileCache';
import { getTileRect } from '../tiles/tileGrid';
import { drawChartPicture, type ChartPicture } from './chartPicture';
import { drawRoute, type RouteLines } from './drawRoute';

type Frame = {
  viewport: Viewport;
  pixelRatio: number;
  seaColor: string;
  plainLand: ChartPicture | null;
  tiles: readonly ChartTile[];
  lettering: ChartPicture | null;
  routeLines: RouteLines;
  draggedPin: PinPosition | null;
};

/** Runs on the UI thread in every frame of a gesture. It must draw no large antialiased path. */
export function drawFrame(canvas: SkCanvas, frame: Frame): void {
  'worklet';
  const { viewport, pixelRatio, seaColor, plainLand, tiles, lettering, routeLines, draggedPin } = frame;
  canvas.drawColor(Skia.Color(seaColor));
  if (plainLand) drawChartPicture(canvas, plainLand, viewport);
  for (const { id, image } of tiles) drawImage(canvas, image, getTileRect(id, viewport, pixelRatio));
  if (lettering && isLayoutValidAtZoom(lettering.viewport.zoom, viewport.zoom)) {
    drawChartPicture(canvas, lettering, viewport);
  }
  drawRoute(canvas, routeLines, draggedPin, viewport);
}
