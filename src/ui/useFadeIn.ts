import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useDisplaySettings } from './displaySettings';

const REDUCED_MOTION_DURATION_MS = 120;
const FADE_TIMING = { easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };

/** Returns an opacity that runs from 0 to 1 on mount. */
export function useFadeIn(durationMs = 180): SharedValue<number> {
  const opacity = useSharedValue(0);
  const duration = useDisplaySettings().isMotionReduced ? REDUCED_MOTION_DURATION_MS : durationMs;
  useEffect(() => opacity.set(withTiming(1, { ...FADE_TIMING, duration })), [duration, opacity]);
  return opacity;
}
