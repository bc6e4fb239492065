import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useDisplaySettings } from './displaySettings';
import { useFadeIn } from './useFadeIn';

type FadeInViewProps = ViewProps & { durationMs?: number; riseDistance?: number };

/** Fades in on mount while it rises by `riseDistance`. Under Reduce Motion it only crossfades. */
export function FadeInView({ durationMs, riseDistance = 0, style, ...props }: FadeInViewProps) {
  const opacity = useFadeIn(durationMs);
  const initialOffset = useDisplaySettings().isMotionReduced ? 0 : riseDistance;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: initialOffset * (1 - opacity.get()) }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
