import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import {
  calculatePointDistance,
  convertCoordinateToScreen,
  type Coordinate,
  type Point,
  type Viewport,
} from '../../domain/geo';
import { sizes } from '../../ui/theme';
import { getPinMetrics } from '../pins/pinMetrics';
import type { ScenePin } from '../scene/buildChartScene';

const HIT_RADIUS = sizes.minTouchTarget / 2;

export type PinPosition = Coordinate & { waypointId: string };
/** `radius` is that of the drawn pin, in screen points. */
export type PinTarget = PinPosition & { radius: number };

/** Returns the topmost pin at `point`, or else the nearest within `HIT_RADIUS`. `targets` is ordered top first. */
export function findPinAt(targets: readonly PinTarget[], point: Point, viewport: Viewport): PinTarget | null {
  'worklet';
  let nearestTarget: PinTarget | null = null;
  let minDistance = HIT_RADIUS;
  for (const target of targets) {
    const distance = calculatePointDistance(point, convertCoordinateToScreen(target, viewport));
    if (distance <= target.radius) return target;
    if (distance >= minDistance) continue;
    nearestTarget = target;
    minDistance = distance;
  }
  return nearestTarget;
}

/** Shares the pins with the UI thread, so that the gestures need not be rebuilt when the scene changes. */
export function usePinTargets(pinsBottomToTop: readonly ScenePin[], fontScale: number): SharedValue<PinTarget[]> {
  const pinTargets = useSharedValue<PinTarget[]>([]);
  useEffect(() => {
    const targets = pinsBottomToTop.map((pin) => {
      const { waypointId, lat, lon } = pin;
      return { waypointId, lat, lon, radius: getPinMetrics(pin, fontScale).diameter / 2 };
    });
    pinTargets.set(targets.reverse());
  }, [pinsBottomToTop, fontScale, pinTargets]);
  return pinTargets;
}
