import { useEffect, useRef } from 'react';
import { ReduceMotion, useDerivedValue, useSharedValue, withTiming, type DerivedValue } from 'react-native-reanimated';
import { useDisplaySettings } from '../../ui/displaySettings';
import { useTheme } from '../../ui/theme';
import type { SceneLeg } from '../scene/buildChartScene';
import { listRouteLines, type RouteLine, type RouteLines } from './drawRoute';

const CROSSFADE_DURATION_MS = 240;
const REDUCED_MOTION_DURATION_MS = 120;

/** Returns the direct legs of `previousLegs` that are detours in `legs`. */
function listReplacedLegs(previousLegs: readonly SceneLeg[], legs: readonly SceneLeg[]): SceneLeg[] {
  const detourEndIds = new Set(legs.filter((leg) => leg.isDetour).map((leg) => leg.toWaypointId));
  return previousLegs.filter((leg) => !leg.isDetour && detourEndIds.has(leg.toWaypointId));
}

/** Shares the lines of `legs` with the UI thread. A new detour crossfades with the direct leg that it replaces. */
export function useRouteLines(legs: readonly SceneLeg[]): DerivedValue<RouteLines> {
  const { scheme } = useTheme();
  const duration = useDisplaySettings().isMotionReduced ? REDUCED_MOTION_DURATION_MS : CROSSFADE_DURATION_MS;
  const lines = useSharedValue<RouteLine[]>([]);
  const replacedLines = useSharedValue<RouteLine[]>([]);
  const fadeProgress = useSharedValue(1);
  const previousLegsRef = useRef(legs);

  useEffect(() => {
    const replacedLegs = listReplacedLegs(previousLegsRef.current, legs);
    previousLegsRef.current = legs;
    if (replacedLegs.length > 0) {
      replacedLines.set(listRouteLines(replacedLegs, scheme));
      fadeProgress.set(0);
      fadeProgress.set(withTiming(1, { duration, reduceMotion: ReduceMotion.Never }));
    }
    lines.set(listRouteLines(legs, scheme));
  }, [legs, scheme, duration, lines, replacedLines, fadeProgress]);

  return useDerivedValue(() => ({
    lines: lines.get(),
    replacedLines: fadeProgress.get() < 1 ? replacedLines.get() : [],
    fadeProgress: fadeProgress.get(),
  }));
}
