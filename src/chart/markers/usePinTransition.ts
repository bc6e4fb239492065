import { useEffect } from 'react';
import { ReduceMotion, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useDisplaySettings } from '../../ui/displaySettings';

const NEW_PIN_INITIAL_SCALE = 0.6;
const NEW_PIN_SPRING = { damping: 16, stiffness: 260, mass: 1 };
/** The size of a selected pin relative to an active one. */
const ACTIVE_PIN_INITIAL_SCALE = 0.78;
const SHORT_TIMING = { duration: 120, reduceMotion: ReduceMotion.Never };

/** A new pin springs in and an active pin grows. Under Reduce Motion a new pin fades in and nothing scales. */
export function usePinTransition(isNew: boolean, isActive: boolean) {
  const { isMotionReduced } = useDisplaySettings();
  const scale = useSharedValue(isNew && !isMotionReduced ? NEW_PIN_INITIAL_SCALE : 1);
  const opacity = useSharedValue(isNew && isMotionReduced ? 0 : 1);

  useEffect(() => {
    if (!isNew) return;
    if (isMotionReduced) opacity.set(withTiming(1, SHORT_TIMING));
    else scale.set(withSpring(1, NEW_PIN_SPRING));
  }, [isNew, isMotionReduced, opacity, scale]);

  useEffect(() => {
    if (!isActive || isMotionReduced) return;
    scale.set(ACTIVE_PIN_INITIAL_SCALE);
    scale.set(withTiming(1, SHORT_TIMING));
  }, [isActive, isMotionReduced, scale]);

  return { scale, opacity };
}
