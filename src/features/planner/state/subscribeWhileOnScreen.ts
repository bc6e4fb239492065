import type { PlannerState } from './plannerState';

/** Calls `onOffScreen`, at once or later, when the view is outside the window. */
type MeasureView = (onOffScreen: () => void) => void;

/**
 * Subscribes one view of the day list to `liveFigures`. A view that is off screen skips the steps of a gesture, so that
 * a long list does not slow them. It catches up when the gesture ends or the list moves. Returns the function that
 * removes `listener`.
 */
export function subscribeWhileOnScreen(
  { plan, liveFigures, dayListMoveCount }: Pick<PlannerState, 'plan' | 'liveFigures' | 'dayListMoveCount'>,
  measureView: MeasureView,
  listener: () => void,
): () => void {
  // One object per measurement, so that a late result of an earlier one has no effect.
  let measurement: { isOffScreen: boolean } | null = null;

  function startMeasurement() {
    const result = { isOffScreen: false };
    measureView(() => (result.isOffScreen = true));
    return result;
  }

  function handleFiguresChange() {
    const isGestureActive = liveFigures.getValue() !== plan.getValue();
    measurement = isGestureActive ? (measurement ?? startMeasurement()) : null;
    if (!measurement?.isOffScreen) listener();
  }

  function handleListMove() {
    if (measurement?.isOffScreen) listener();
    measurement = null;
  }

  const unsubscribers = [liveFigures.subscribe(handleFiguresChange), dayListMoveCount.subscribe(handleListMove)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
