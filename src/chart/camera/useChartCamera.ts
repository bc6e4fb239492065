import { useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type EasingFunction,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getViewportCamera, type Camera, type Size, type Viewport } from '../../domain/geo';
import { useDisplaySettings } from '../../ui/displaySettings';
import { clampViewport, interpolateViewport, isSameView } from './viewportMath';

/** Beyond this progress an animation looks finished. */
const MAX_VISIBLE_PROGRESS = 0.9;

export type ChartCamera = ReturnType<typeof useChartCamera>;

/**
 * Keeps the built-in chart's viewport on the UI thread, so that a gesture renders no React component. Every returned
 * function is a worklet. `onSettle` must be stable.
 */
export function useChartCamera(initialViewport: Viewport, onSettle: (camera: Camera) => void) {
  const { isMotionReduced } = useDisplaySettings();
  const origin = useSharedValue(initialViewport);
  const target = useSharedValue(clampViewport(initialViewport));
  const progress = useSharedValue(1);
  const hasUnreportedMove = useSharedValue(!isSameView(initialViewport, clampViewport(initialViewport)));
  const viewport = useDerivedValue(() => interpolateViewport(origin.get(), target.get(), progress.get()));

  return useMemo(() => {
    /** `viewport` updates once per frame, and a pan and a pinch can both report within one frame. */
    const getViewport = () => {
      'worklet';
      return interpolateViewport(origin.get(), target.get(), progress.get());
    };

    const reportIfSettled = () => {
      'worklet';
      if (progress.get() < 1 || !hasUnreportedMove.get()) return;
      hasUnreportedMove.set(false);
      scheduleOnRN(onSettle, getViewportCamera(target.get()));
    };

    const jumpTo = (nextViewport: Viewport) => {
      'worklet';
      target.set(clampViewport(nextViewport));
      progress.set(1);
      hasUnreportedMove.set(true);
    };

    /** Keeps the centre and the zoom where the new size allows, and lets a running animation continue. */
    const resizeTo = (size: Size) => {
      'worklet';
      const resizedTarget = clampViewport({ ...target.get(), ...size });
      if (!isSameView(resizedTarget, target.get())) hasUnreportedMove.set(true);
      target.set(resizedTarget);
      reportIfSettled();
    };

    const animateTo = (nextViewport: Viewport, durationMs: number, easing?: EasingFunction) => {
      'worklet';
      origin.set(getViewport());
      jumpTo(nextViewport);
      if (durationMs === 0 || isMotionReduced || isSameView(origin.get(), target.get())) return reportIfSettled();
      const config = {
        duration: durationMs,
        easing: easing ?? Easing.inOut(Easing.quad),
        reduceMotion: ReduceMotion.Never,
      };
      progress.set(0);
      progress.set(withTiming(1, config, (isFinished) => isFinished && reportIfSettled()));
    };

    /** Returns whether the chart was visibly moving. */
    const stopAnimation = () => {
      'worklet';
      const wasMoving = progress.get() < MAX_VISIBLE_PROGRESS;
      if (progress.get() < 1) jumpTo(getViewport());
      return wasMoving;
    };

    return { viewport, target, progress, getViewport, jumpTo, resizeTo, animateTo, stopAnimation, reportIfSettled };
  }, [isMotionReduced, hasUnreportedMove, onSettle, origin, progress, target, viewport]);
}
