import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { ChartCamera } from '../camera/useChartCamera';
import type { ChartViewProps } from '../ChartViewProps';
import { createMoveGesture } from './createMoveGesture';
import type { PinTarget } from './pinTargets';
import { usePinDrag } from './usePinDrag';
import { useTapGesture } from './useTapGesture';

export function useChartGesture(camera: ChartCamera, pinTargets: SharedValue<PinTarget[]>, props: ChartViewProps) {
  const didStopAnimation = useSharedValue(false);
  const context = useMemo(() => ({ camera, pinTargets, didStopAnimation }), [camera, pinTargets, didStopAnimation]);
  const pinDrag = usePinDrag(context, props);
  const tap = useTapGesture(context, props);
  const gesture = useMemo(() => Gesture.Race(createMoveGesture(context, pinDrag), tap), [context, pinDrag, tap]);
  return { gesture, draggedPin: pinDrag.draggedPin };
}
