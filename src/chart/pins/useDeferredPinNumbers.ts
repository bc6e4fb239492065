import { useDeferredValue } from 'react';
import type { ScenePin } from '../scene/buildChartScene';

/**
 * A waypoint added to an early day renumbers every later pin. Those pins keep their number for the first render, so
 * that the new pin appears at once, and take the new one in a background render.
 */
export function useDeferredPinNumbers(pins: readonly ScenePin[]): ScenePin[] {
  const deferredPinsById = new Map(useDeferredValue(pins).map((pin) => [pin.waypointId, pin]));
  return pins.map((pin) => {
    const deferredPin = deferredPinsById.get(pin.waypointId);
    // A default name holds the number too.
    return deferredPin && !pin.isSelected ? { ...pin, pinNumber: deferredPin.pinNumber, name: deferredPin.name } : pin;
  });
}
