import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { calculatePointDistance, convertScreenToCoordinate, type Coordinate, type Point } from '../../domain/geo';
import { useStableCallback } from '../../ui/useStableCallback';
import { clampZoom, zoomViewport } from '../camera/viewportMath';
import type { ChartViewProps } from '../ChartViewProps';
import { TOUCH_SLOP, type GestureContext } from './GestureContext';
import { findPinAt } from './pinTargets';

const DOUBLE_TAP_TIMEOUT_MS = 250;
const DOUBLE_TAP_MAX_DISTANCE = 22;
const DOUBLE_TAP_ZOOM_DURATION_MS = 250;

type PendingTap = { point: Point; coordinate: Coordinate; timeoutId: ReturnType<typeof setTimeout> };

/** One recognizer handles single and double taps, so that two quick taps far apart are two presses. */
export function useTapGesture(context: GestureContext, props: Pick<ChartViewProps, 'onPress' | 'onPinPress'>) {
  const onPress = useStableCallback(props.onPress);
  const onPinPress = useStableCallback(props.onPinPress);
  const pendingTap = useSharedValue<PendingTap | null>(null);

  return useMemo(() => {
    const { pinTargets, didStopAnimation } = context;
    const { getViewport, animateTo } = context.camera;

    const handleSingleTap = (point: Point) => {
      'worklet';
      const pin = findPinAt(pinTargets.get(), point, getViewport());
      if (pin) return scheduleOnRN(onPinPress, pin.waypointId);
      const coordinate = convertScreenToCoordinate(point, getViewport());
      const timeoutId = setTimeout(() => {
        pendingTap.set(null);
        scheduleOnRN(onPress, coordinate);
      }, DOUBLE_TAP_TIMEOUT_MS);
      pendingTap.set({ point, coordinate, timeoutId });
    };

    const handleSecondTap = (point: Point, firstTap: PendingTap) => {
      'worklet';
      clearTimeout(firstTap.timeoutId);
      pendingTap.set(null);
      if (calculatePointDistance(firstTap.point, point) > DOUBLE_TAP_MAX_DISTANCE) {
        scheduleOnRN(onPress, firstTap.coordinate);
        return handleSingleTap(point);
      }
      const viewport = getViewport();
      animateTo(zoomViewport(viewport, clampZoom(viewport.zoom + 1, viewport), point), DOUBLE_TAP_ZOOM_DURATION_MS);
    };

    return Gesture.Tap()
      .withTestId('chart-tap')
      .maxDistance(TOUCH_SLOP)
      .onEnd(({ x, y }, isSuccessful) => {
        if (!isSuccessful || didStopAnimation.get()) return;
        const firstTap = pendingTap.get();
        if (firstTap) handleSecondTap({ x, y }, firstTap);
        else handleSingleTap({ x, y });
      });
  }, [context, onPinPress, onPress, pendingTap]);
}
