import { checkLegForLand } from '../../catalog';
import { formatLeg, type UnitSystem } from '../../domain/format';
import { isSameCoordinate, pickCoordinate, type Coordinate } from '../../domain/geo';
import type { DayRoute, Leg, Stop, VoyageRoute } from '../../domain/voyage';

/** Every field is a primitive, so a memoized component that takes them as props skips an unchanged pin. */
export type ScenePin = Coordinate & {
  waypointId: string;
  pinNumber: number;
  name: string;
  /** Gives the colour. The start of the selected day has that day's number, although an earlier day owns it. */
  dayNumber: number;
  /** The pin is a stop of the selected day. */
  isSelected: boolean;
  /** The pin is being moved or edited. */
  isActive: boolean;
  isHollow: boolean;
  /** The pin is at the position of the voyage's first waypoint. */
  isBase: boolean;
  hasNameLabel: boolean;
};

/** `normal` applies to every leg while no day is selected. */
type LegEmphasis = 'selected' | 'normal' | 'muted';

export type SceneLeg = {
  fromWaypointId: string;
  toWaypointId: string;
  dayNumber: number;
  emphasis: LegEmphasis;
  path: readonly Coordinate[];
  isDetour: boolean;
  landSpans: readonly (readonly Coordinate[])[];
  labelText: string;
};

/** What a chart draws of a voyage, independent of the camera. `pins` and `legs` are in sailing order. */
export type ChartScene = { pins: readonly ScenePin[]; legs: readonly SceneLeg[] };

type SceneOptions = {
  route: VoyageRoute;
  selectedDayId: string | null;
  activeWaypointId: string | null;
  unit: UnitSystem;
};

function buildPin(stop: Stop, selectedDay: DayRoute | undefined, { route, activeWaypointId }: SceneOptions): ScenePin {
  const { waypoint, pinNumber } = stop;
  const [baseStop = stop] = route.stops;
  const isBase = isSameCoordinate(waypoint, baseStop.waypoint);
  const isOvernight = stop === baseStop || stop === route.days[stop.dayNumber - 1]?.stops.at(-1);
  const isSelected = selectedDay !== undefined && selectedDay.stops.includes(stop);
  const dayNumber = isSelected ? selectedDay.dayNumber : stop.dayNumber;
  return {
    ...pickCoordinate(waypoint),
    waypointId: waypoint.id,
    pinNumber,
    name: stop.displayName,
    dayNumber,
    isSelected,
    isActive: waypoint.id === activeWaypointId,
    isHollow: isSelected ? dayNumber !== stop.dayNumber : !isOvernight,
    isBase,
    hasNameLabel: isSelected || (isOvernight && waypoint.name !== null),
  };
}

function getLegEmphasis(leg: Leg, selectedDay: DayRoute | undefined): LegEmphasis {
  if (!selectedDay) return 'normal';
  return leg.to.dayNumber === selectedDay.dayNumber ? 'selected' : 'muted';
}

function buildLeg(leg: Leg, selectedDay: DayRoute | undefined, unit: UnitSystem): SceneLeg {
  const landCheck = checkLegForLand(leg);
  return {
    fromWaypointId: leg.from.waypoint.id,
    toWaypointId: leg.to.waypoint.id,
    dayNumber: leg.to.dayNumber,
    emphasis: getLegEmphasis(leg, selectedDay),
    path: leg.path,
    isDetour: leg.isDetour,
    landSpans: landCheck.status === 'crossesLand' ? landCheck.landSpans : [],
    labelText: formatLeg(leg, unit),
  };
}

export function buildChartScene(options: SceneOptions): ChartScene {
  const { route, selectedDayId, unit } = options;
  const selectedDay = route.days.find(({ day }) => day.id === selectedDayId);
  return {
    pins: route.stops.map((stop) => buildPin(stop, selectedDay, options)),
    legs: route.legs.map((leg) => buildLeg(leg, selectedDay, unit)),
  };
}
