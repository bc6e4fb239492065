import { useImperativeHandle, useLayoutEffect, type Ref } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { createViewport, wrapWorldPoint, type Size } from '../../domain/geo';
import type { ChartViewHandle } from '../ChartViewProps';
import type { ChartCamera } from './useChartCamera';
import { clampZoom, zoomViewport } from './viewportMath';

/** Applies the parent's `size` and the commands of `ChartViewHandle` to the camera on the UI thread. */
export function useCameraCommands(camera: ChartCamera, ref: Ref<ChartViewHandle> | undefined, { width, height }: Size) {
  const { target, animateTo, resizeTo } = camera;

  useLayoutEffect(() => scheduleOnUI(resizeTo, { width, height }), [resizeTo, width, height]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (nextCamera, durationMs) =>
        scheduleOnUI(() => {
          'worklet';
          const nextViewport = createViewport(nextCamera, target.get());
          animateTo({ ...nextViewport, ...wrapWorldPoint(nextViewport, target.get().x) }, durationMs);
        }),
      zoomCamera: (zoomDelta, focalPoint, durationMs) =>
        scheduleOnUI(() => {
          'worklet';
          // Starts from the target, so that two quick commands add up to two whole steps.
          const zoom = clampZoom(target.get().zoom + zoomDelta, target.get());
          animateTo(zoomViewport(target.get(), zoom, focalPoint), durationMs);
        }),
    }),
    [animateTo, target],
  );
}
