import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '../../ui/theme';
import type { SceneLeg } from '../scene/buildChartScene';
import { listRouteLines, type RouteLine } from './drawRoute';

export function useRouteLines(legs: readonly SceneLeg[]): SharedValue<RouteLine[]> {
  const { scheme } = useTheme();
  const routeLines = useSharedValue<RouteLine[]>([]);
  useEffect(() => routeLines.set(listRouteLines(legs, scheme)), [legs, routeLines, scheme]);
  return routeLines;
}
