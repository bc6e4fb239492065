import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import Animated, { ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Point } from '../../../domain/geo';
import { Icon } from '../../../ui/Icon';
import { createStyles, radii, sizes } from '../../../ui/theme';

const DIAMETER = 34;
const FADE_DURATION_MS = 500;

/** The crossed ring that fades where a tap added nothing. */
export function RefusedTapRing({ point }: { point: Point }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withTiming(0, { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never })),
    [opacity],
  );
  return (
    <Animated.View style={[styles.ring, { opacity, left: point.x - DIAMETER / 2, top: point.y - DIAMETER / 2 }]}>
      <Icon glyph={X} size={sizes.smallIcon} />
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  ring: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textPrimary,
    pointerEvents: 'none',
  },
}));
