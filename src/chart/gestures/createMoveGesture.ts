import { Gesture } from 'react-native-gesture-handler';
import { clampZoom, panViewport, zoomViewport } from '../camera/viewportMath';
import { TOUCH_SLOP, type GestureContext } from './GestureContext';
import type { PinDrag } from './usePinDrag';

const LONG_PRESS_DURATION_MS = 350;
/** In screen points per second. */
const MIN_DECAY_VELOCITY = 100;
const DECAY_TIME_CONSTANT_SECONDS = 0.25;
const DECAY_DURATION_MS = 1000;

/** Exponential decay, scaled to reach 1 at the end of the animation. */
function easeDecay(progress: number): number {
  'worklet';
  const exponent = DECAY_DURATION_MS / 1000 / DECAY_TIME_CONSTANT_SECONDS;
  return (1 - Math.exp(-exponent * progress)) / (1 - Math.exp(-exponent));
}

function createPanGesture({ camera, didStopAnimation }: GestureContext, { isDragging, updateDrag, endDrag }: PinDrag) {
  const { getViewport, jumpTo, animateTo, stopAnimation, reportIfSettled } = camera;
  return Gesture.Pan()
    .withTestId('chart-pan')
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onBegin(() => didStopAnimation.set(stopAnimation()))
    .onChange(({ x, y, changeX, changeY }) => {
      if (isDragging()) updateDrag({ x, y });
      else jumpTo(panViewport(getViewport(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }, isSuccessful) => {
      if (!isSuccessful || isDragging() || Math.hypot(velocityX, velocityY) < MIN_DECAY_VELOCITY) return;
      const translation = { x: velocityX * DECAY_TIME_CONSTANT_SECONDS, y: velocityY * DECAY_TIME_CONSTANT_SECONDS };
      animateTo(panViewport(getViewport(), translation), DECAY_DURATION_MS, easeDecay);
    })
    .onFinalize(() => {
      if (isDragging()) endDrag();
      reportIfSettled();
    });
}

function createPinchGesture({ camera }: GestureContext, { isDragging }: PinDrag) {
  const { getViewport, jumpTo, reportIfSettled } = camera;
  return Gesture.Pinch()
    .withTestId('chart-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (isDragging()) return;
      const viewport = getViewport();
      const zoom = clampZoom(viewport.zoom + Math.log2(scaleChange), viewport);
      jumpTo(zoomViewport(viewport, zoom, { x: focalX, y: focalY }));
    })
    .onEnd(() => reportIfSettled());
}

/** A pan moves the chart, or the pin that a long press has picked up. */
export function createMoveGesture(context: GestureContext, pinDrag: PinDrag) {
  const { startDrag } = pinDrag;
  const longPress = Gesture.LongPress()
    .withTestId('chart-long-press')
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart(({ x, y }) => startDrag({ x, y }));
  return Gesture.Simultaneous(createPanGesture(context, pinDrag), createPinchGesture(context, pinDrag), longPress);
}
