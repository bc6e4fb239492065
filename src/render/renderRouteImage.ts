import { formatLeg, type UnitSystem } from '../domain/format';
import { createInsetRect, createUniformInsets, type Size } from '../domain/geo';
import type { DayRoute, Leg, Stop, VoyageRoute } from '../domain/voyage';
import { COLORS, getDayColor } from '../ui/theme';
import { drawAnnotatedChart } from './annotatedChart/drawAnnotatedChart';
import { layoutAnnotatedChart } from './annotatedChart/layoutAnnotatedChart';
import { CHART_THEMES } from './chartThemes';
import { BORDER_WIDTH, drawGraduatedBorder } from './ornament/drawGraduatedBorder';
import { renderPngDataUri } from './renderImage';
import { listOvernightStops } from './route/listOvernightStops';
import type { OverlayLine, OverlayPin, RouteOverlay } from './route/routeOverlay';
import type { Typefaces } from './typefaces';

export type RouteImageOptions = {
  route: VoyageRoute;
  /** Shows this day alone, with every stop numbered and every leg labelled. Without it, shows the whole voyage. */
  dayRoute?: DayRoute;
  /** In points. The PNG has two pixels per point. */
  size: Size;
  unit: UnitSystem;
  typefaces: Typefaces;
  /** A PNG of assets/illustrations, to draw in open water. */
  illustrationBytes?: Uint8Array;
};

const PIXEL_RATIO = 2;
const ROUTE_INSET = 48;
const LABEL_INSET = BORDER_WIDTH + 6;
const { routeCasing, textPrimary, surfaceRaised } = COLORS.light;
const SHARED_OVERLAY_STYLE = { casingColor: routeCasing, dotRadius: 2.6, cornerRadius: 12 };

function createLine(leg: Leg, width: number): OverlayLine {
  const { fill, outline } = getDayColor(leg.to.dayNumber, 'light');
  return { path: leg.path, color: fill, outlineColor: outline, width, isDashed: leg.isDetour };
}

function createPin({ waypoint, pinNumber }: Stop, dayNumber: number, isNumbered: boolean): OverlayPin {
  const { fill, numeral } = getDayColor(dayNumber, 'light');
  const dot = { coordinate: waypoint, color: fill, symbolColor: numeral };
  return isNumbered ? { ...dot, symbol: pinNumber, name: waypoint.name ?? undefined, hasRing: pinNumber === 1 } : dot;
}

function buildVoyageOverlay(route: VoyageRoute): RouteOverlay {
  const overnightStops = listOvernightStops(route);
  const pins = route.stops.map((stop) =>
    createPin(stop, stop.dayNumber, stop.pinNumber === 1 || overnightStops.includes(stop)),
  );
  return { ...SHARED_OVERLAY_STYLE, lines: route.legs.map((leg) => createLine(leg, 2.4)), pins, pinRadius: 9 };
}

function buildDayOverlay({ legs, stops, dayNumber }: DayRoute, unit: UnitSystem): RouteOverlay {
  const lines = legs.map((leg) => ({ ...createLine(leg, 3.4), label: formatLeg(leg, unit) }));
  return { ...SHARED_OVERLAY_STYLE, lines, pins: stops.map((stop) => createPin(stop, dayNumber, true)), pinRadius: 11 };
}

/** Renders a chart for the passage plan as a PNG data URI. The voyage, or `dayRoute`, must have at least one stop. */
export function renderRouteImage({
  route,
  dayRoute,
  size,
  unit,
  typefaces,
  illustrationBytes,
}: RouteImageOptions): string {
  const theme = CHART_THEMES.light;
  const chart = layoutAnnotatedChart({
    overlay: dayRoute ? buildDayOverlay(dayRoute, unit) : buildVoyageOverlay(route),
    size,
    routeBounds: createInsetRect(size, createUniformInsets(ROUTE_INSET)),
    labelBounds: createInsetRect(size, createUniformInsets(LABEL_INSET)),
    hasIllustration: illustrationBytes !== undefined,
    nameFontSize: dayRoute ? 14 : 12,
    typefaces,
  });
  return renderPngDataUri(size, PIXEL_RATIO, (canvas) => {
    drawAnnotatedChart(canvas, chart, {
      theme,
      typefaces,
      pixelRatio: PIXEL_RATIO,
      ornamentColor: theme.coast,
      nameColor: textPrimary,
      hasRhumbLines: false,
      illustrationBytes: illustrationBytes ?? null,
    });
    drawGraduatedBorder(canvas, size, { inset: 0.5, color: theme.coast, marginColor: surfaceRaised });
  });
}
