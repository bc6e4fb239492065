import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';
import { convertCoordinateToScreen, type Viewport } from '../../domain/geo';
import type { ChartLabel } from '../labels/ChartLabel';
import { LabelView } from '../labels/LabelView';
import { isLayoutValidAtZoom } from '../labels/labelVisibility';
import type { LabelLayout } from '../labels/layoutLabels';

const FADE_DURATION_MS = 150;

type ViewportProps = { viewport: DerivedValue<Viewport> };

const AnimatedLabel = memo(function AnimatedLabel({ viewport, ...label }: ChartLabel & ViewportProps) {
  const { lat, lon, offsetX, offsetY, width, height } = label;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = convertCoordinateToScreen({ lat, lon }, viewport.get());
    return { transform: [{ translateX: x + offsetX - width / 2 }, { translateY: y + offsetY - height / 2 }] };
  });
  return (
    <Animated.View style={[styles.label, animatedStyle]}>
      <LabelView label={label} />
    </Animated.View>
  );
});

/** Labels follow a pan. They fade out during a zoom, and fade in once they have been placed for the new zoom. */
export const LabelLayer = memo(function LabelLayer({ layout, viewport }: ViewportProps & { layout: LabelLayout }) {
  const layoutZoom = layout.space.viewport.zoom;
  const isVisible = useDerivedValue(() => isLayoutValidAtZoom(layoutZoom, viewport.get().zoom));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible.get() ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return (
    <Animated.View aria-hidden style={[styles.layer, animatedStyle]}>
      {layout.labels.map((label) => (
        <AnimatedLabel key={label.id} {...label} viewport={viewport} />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', left: 0, top: 0 },
});
