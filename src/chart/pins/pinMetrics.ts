import { MAX_WAYPOINT_COUNT } from '../../domain/voyage';
import type { ScenePin } from '../scene/buildChartScene';

const PIN_METRICS = {
  active: { discDiameter: 32, casingWidth: 2, hollowBorderWidth: 3, fontSize: 16 },
  selected: { discDiameter: 25, casingWidth: 1.5, hollowBorderWidth: 2.5, fontSize: 13 },
  other: { discDiameter: 17, casingWidth: 1.5, hollowBorderWidth: 1.5, fontSize: 10 },
};
const BASE_RING_WIDTH = 2.5;
const THREE_DIGIT_FONT_RATIO = 0.78;

/** `diameter` is the whole pin: the disc, its casing and the base's ring. */
export function getPinMetrics({ isActive, isSelected, isBase, pinNumber }: ScenePin, fontScale: number) {
  const restingMetrics = isSelected ? PIN_METRICS.selected : PIN_METRICS.other;
  const { discDiameter, casingWidth, hollowBorderWidth, fontSize } = isActive ? PIN_METRICS.active : restingMetrics;
  return {
    diameter: discDiameter * fontScale + 2 * (casingWidth + (isBase ? BASE_RING_WIDTH : 0)),
    discDiameter: discDiameter * fontScale,
    hollowBorderWidth,
    fontSize: fontSize * fontScale * (pinNumber >= 100 ? THREE_DIGIT_FONT_RATIO : 1),
  };
}

/** At least 1, so that every pin lies above the labels. */
export function getPinZIndex({ isActive, isSelected, pinNumber }: ScenePin): number {
  const middleZIndex = MAX_WAYPOINT_COUNT + 1;
  if (isActive) return 2 * middleZIndex;
  // The selected day shows its newest stop on top. Elsewhere a loop's base shows pin 1.
  return middleZIndex + (isSelected ? pinNumber : -pinNumber);
}

export function sortPinsBottomToTop(pins: readonly ScenePin[]): ScenePin[] {
  return [...pins].sort((first, second) => getPinZIndex(first) - getPinZIndex(second));
}
