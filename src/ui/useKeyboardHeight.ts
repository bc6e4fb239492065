import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { clampNumber } from '../domain/geo';

/** The height of the window that the docked keyboard covers. A floating iPad keyboard sends no show event. */
export function useKeyboardHeight(): number {
  const { height: windowHeight } = useWindowDimensions();
  const [metrics, setMetrics] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics() : undefined));
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', ({ endCoordinates }) => setMetrics(endCoordinates)),
      Keyboard.addListener('keyboardWillHide', () => setMetrics(undefined)),
      // A component that mounts while the keyboard closes has missed keyboardWillHide.
      Keyboard.addListener('keyboardDidHide', () => setMetrics(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // In Stage Manager and Slide Over the keyboard overlaps only part of the window.
  return metrics ? clampNumber(windowHeight - metrics.screenY, 0, metrics.height) : 0;
}
