import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { convertWorldToScreen, wrapWorldPoint, type Viewport } from '../../domain/geo';

/** A picture recorded in the screen points of `viewport`. */
export type ChartPicture = { picture: SkPicture; viewport: Viewport };

/** The caller disposes the picture. */
export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Moves and scales the picture to where its area lies in `currentViewport`. */
export function drawChartPicture(
  canvas: SkCanvas,
  { picture, viewport }: ChartPicture,
  currentViewport: Viewport,
): void {
  'worklet';
  const center = convertWorldToScreen(wrapWorldPoint(viewport, currentViewport.x), currentViewport);
  const scale = 2 ** (currentViewport.zoom - viewport.zoom);
  canvas.save();
  canvas.translate(center.x - (viewport.width * scale) / 2, center.y - (viewport.height * scale) / 2);
  canvas.scale(scale, scale);
  canvas.drawPicture(picture);
  canvas.restore();
}

/** Holds a picture for the UI thread, and disposes it there once it is replaced or the component unmounts. */
export function useChartPicture() {
  const chartPicture = useSharedValue<ChartPicture | null>(null);
  const replacePicture = useCallback(
    (nextPicture: ChartPicture | null) =>
      scheduleOnUI(() => {
        'worklet';
        const previousPicture = chartPicture.get();
        chartPicture.set(nextPicture);
        previousPicture?.picture.dispose();
      }),
    [chartPicture],
  );
  useEffect(() => () => replacePicture(null), [replacePicture]);
  return [chartPicture, replacePicture] as const;
}
