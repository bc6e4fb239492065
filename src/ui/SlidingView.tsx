import { useMemo } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useDisplaySettings } from './displaySettings';

/** Slides to its new position when a sibling appears, resizes or goes. Under Reduce Motion it jumps. */
export function SlidingView({ durationMs, ...props }: ViewProps & { durationMs: number }) {
  const { isMotionReduced } = useDisplaySettings();
  const transition = useMemo(() => LinearTransition.duration(durationMs), [durationMs]);
  return <Animated.View layout={isMotionReduced ? undefined : transition} {...props} />;
}
