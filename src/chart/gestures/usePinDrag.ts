import { useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { convertCoordinateToScreen, convertScreenToCoordinate, type Coordinate, type Point } from '../../domain/geo';
import { useStableCallback } from '../../ui/useStableCallback';
import type { ChartViewProps } from '../ChartViewProps';
import type { GestureContext } from './GestureContext';
import { findPinAt, type PinPosition } from './pinTargets';

type PinDragProps = Pick<ChartViewProps, 'onPinDragStart' | 'onPinDrag' | 'onPinDragEnd'>;
export type PinDrag = ReturnType<typeof usePinDrag>;

/** `draggedPin` moves the pin and its legs on the UI thread, ahead of the scene. The returned functions are worklets. */
export function usePinDrag({ camera: { getViewport }, pinTargets }: GestureContext, props: PinDragProps) {
  const draggedPin = useSharedValue<PinPosition | null>(null);
  /** From the finger to the pin's centre. `null` while no finger holds a pin. */
  const grabOffset = useSharedValue<Point | null>(null);
  const [dropCount, setDropCount] = useState(0);

  const onPinDragStart = useStableCallback(props.onPinDragStart);
  const onPinDrag = useStableCallback(props.onPinDrag);
  const onPinDragEnd = useStableCallback((waypointId: string, coordinate: Coordinate) => {
    props.onPinDragEnd(waypointId, coordinate);
    setDropCount(dropCount + 1);
  });

  // Waits for the commit that follows a drop. Before it, the scene still holds an earlier position of the pin.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!grabOffset.get()) draggedPin.set(null);
    });
  }, [dropCount, draggedPin, grabOffset]);

  return useMemo(() => {
    const isDragging = () => {
      'worklet';
      return grabOffset.get() !== null;
    };

    const startDrag = (point: Point) => {
      'worklet';
      const pin = findPinAt(pinTargets.get(), point, getViewport());
      if (!pin) return;
      const pinCenter = convertCoordinateToScreen(pin, getViewport());
      grabOffset.set({ x: pinCenter.x - point.x, y: pinCenter.y - point.y });
      draggedPin.set(pin);
      scheduleOnRN(onPinDragStart, pin.waypointId);
    };

    const updateDrag = (point: Point) => {
      'worklet';
      const pin = draggedPin.get();
      const offset = grabOffset.get();
      if (!pin || !offset) return;
      const coordinate = convertScreenToCoordinate({ x: point.x + offset.x, y: point.y + offset.y }, getViewport());
      draggedPin.set({ waypointId: pin.waypointId, ...coordinate });
      scheduleOnRN(onPinDrag, pin.waypointId, coordinate);
    };

    const endDrag = () => {
      'worklet';
      const pin = draggedPin.get();
      grabOffset.set(null);
      if (pin) scheduleOnRN(onPinDragEnd, pin.waypointId, { lat: pin.lat, lon: pin.lon });
    };

    return { draggedPin, isDragging, startDrag, updateDrag, endDrag };
  }, [draggedPin, getViewport, grabOffset, onPinDrag, onPinDragEnd, onPinDragStart, pinTargets]);
}
