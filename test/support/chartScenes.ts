import { buildChartScene, type ChartScene } from '../../src/chart/scene/buildChartScene';
import type { UnitSystem } from '../../src/domain/format';
import { convertScreenToCoordinate, createViewport, type Coordinate } from '../../src/domain/geo';
import { buildRoute } from '../../src/domain/voyage';
import { buildVoyage, type WaypointFields } from './voyageBuilders';

export const CHART_SIZE = { width: 640, height: 480 };
export const OPEN_SEA_CAMERA = { lat: 30, lon: -40, zoom: 10 };
export const OPEN_SEA_VIEWPORT = createViewport(OPEN_SEA_CAMERA, CHART_SIZE);

type SceneOptions = { selectedDayNumber?: number | null; activeWaypointId?: string; unit?: UnitSystem };

/** Returns the position at a screen point of `OPEN_SEA_VIEWPORT`. */
export function getCoordinateAt(x: number, y: number): Coordinate {
  return convertScreenToCoordinate({ x, y }, OPEN_SEA_VIEWPORT);
}

/** Matches an object whose numbers equal those of `expected` to six decimals. */
export function matchNumbers(expected: Record<string, number>) {
  return Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value, 6)]));
}

export function buildScene(waypointsByDay: WaypointFields[][], options: SceneOptions = {}): ChartScene {
  const { selectedDayNumber = 1, activeWaypointId = null, unit = 'nautical' } = options;
  const route = buildRoute(buildVoyage(waypointsByDay).days);
  const selectedDayId = route.days.find(({ dayNumber }) => dayNumber === selectedDayNumber)?.day.id ?? null;
  return buildChartScene({ route, selectedDayId, activeWaypointId, unit });
}
