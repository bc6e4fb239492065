import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDisplaySettings } from './displaySettings';

const REDUCED_MOTION_DURATION_MS = 120;

type FadeInViewProps = ViewProps & { durationMs?: number; riseDistance?: number };

/** Fades in on mount while it rises by `riseDistance`. Under Reduce Motion it only crossfades. */
export function FadeInView({ durationMs = 180, riseDistance = 0, style, ...props }: FadeInViewProps) {
  const { isMotionReduced } = useDisplaySettings();
  const progress = useSharedValue(0);
  const duration = isMotionReduced ? REDUCED_MOTION_DURATION_MS : durationMs;
  const initialOffset = isMotionReduced ? 0 : riseDistance;

  useEffect(() => {
    progress.set(withTiming(1, { duration, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never }));
  }, [duration, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: initialOffset * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
