import { useRef } from 'react';
import type { MapPressEvent } from 'react-native-maps';
import { calculatePointDistance, convertCoordinateToScreen, type Coordinate, type Viewport } from '../../domain/geo';
import { useStableCallback } from '../../ui/useStableCallback';
import { convertFromLatLng } from './mapRegion';

/** The map's tap recognizer ignores markers, and reports a touch on one again after its double-tap timeout. */
const DUPLICATE_PRESS_TIMEOUT_MS = 700;

/** The touch was within `radius` screen points of `coordinate`. */
type MarkerTouch = { coordinate: Coordinate; radius: number; timestampMs: number };

/** Calls `onPress` for a tap on the map itself, and never for a touch that a marker has handled. */
export function useMapPress(viewport: Viewport, onPress: (coordinate: Coordinate) => void) {
  const lastTouchRef = useRef<MarkerTouch | null>(null);

  const recordMarkerTouch = useStableCallback((coordinate: Coordinate, radius: number) => {
    lastTouchRef.current = { coordinate, radius, timestampMs: Date.now() };
  });

  const isDuplicatePress = useStableCallback((coordinate: Coordinate) => {
    const touch = lastTouchRef.current;
    if (!touch || Date.now() - touch.timestampMs > DUPLICATE_PRESS_TIMEOUT_MS) return false;
    const touchPoint = convertCoordinateToScreen(touch.coordinate, viewport);
    return calculatePointDistance(touchPoint, convertCoordinateToScreen(coordinate, viewport)) <= touch.radius;
  });

  function handleMapPress({ nativeEvent }: MapPressEvent) {
    const coordinate = convertFromLatLng(nativeEvent.coordinate);
    if (nativeEvent.action === 'press' && !isDuplicatePress(coordinate)) onPress(coordinate);
  }

  return { recordMarkerTouch, handleMapPress };
}
