import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { convertCoordinateToScreen, type Viewport } from '../../domain/geo';
import { sizes } from '../../ui/theme';
import type { PinPosition } from '../gestures/pinTargets';
import { getPinZIndex } from '../pins/pinMetrics';
import { PinView } from '../pins/PinView';
import { useDeferredPinNumbers } from '../pins/useDeferredPinNumbers';
import type { ScenePin } from '../scene/buildChartScene';
import { usePinTransition } from './usePinTransition';

type SharedPinProps = {
  fontScale: number;
  viewport: DerivedValue<Viewport>;
  draggedPin: SharedValue<PinPosition | null>;
};

const AnimatedPin = memo(function AnimatedPin(props: ScenePin & SharedPinProps & { isNew: boolean }) {
  const { fontScale, viewport, draggedPin, isNew, ...pin } = props;
  const { waypointId, lat, lon } = pin;
  const { scale, opacity } = usePinTransition(isNew, pin.isActive);
  const animatedStyle = useAnimatedStyle(() => {
    const dragged = draggedPin.get();
    const coordinate = dragged?.waypointId === waypointId ? dragged : { lat, lon };
    const { x, y } = convertCoordinateToScreen(coordinate, viewport.get());
    return { opacity: opacity.get(), transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });
  return (
    <Animated.View testID={`pin-${pin.pinNumber}`} style={[styles.pin, { zIndex: getPinZIndex(pin) }, animatedStyle]}>
      <PinView pin={pin} fontScale={fontScale} />
    </Animated.View>
  );
});

/** Stacks the pins by `zIndex`, because a reordered DOM node loses its pointer capture. iOS reorders the views itself. */
export function PinLayer({ pins, ...sharedProps }: SharedPinProps & { pins: readonly ScenePin[] }) {
  const [initialIds] = useState(() => new Set(pins.map((pin) => pin.waypointId)));
  return useDeferredPinNumbers(pins).map((pin) => (
    <AnimatedPin key={pin.waypointId} {...pin} {...sharedProps} isNew={!initialIds.has(pin.waypointId)} />
  ));
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: -sizes.minTouchTarget / 2,
    top: -sizes.minTouchTarget / 2,
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
});
