import { createUniformInsets, createViewport, fitCamera, type Coordinate, type Size } from '../domain/geo';
import type { VoyageRoute } from '../domain/voyage';
import { COLORS, getDayColor, type ColorScheme } from '../ui/theme';
import { drawBaseChart } from './baseChart/drawBaseChart';
import type { ChartTheme } from './chartThemes';
import { renderPngDataUri } from './renderImage';
import { drawPinDiscs, drawRouteLines } from './route/drawRoute';
import { layoutPins } from './route/layoutPins';
import { listOvernightStops } from './route/listOvernightStops';
import type { RouteOverlay } from './route/routeOverlay';

/** The thumbnail frames `coordinates`, with `paddingRatio` of its shorter side free around them. */
export type ThumbnailSubject = {
  coordinates: Coordinate[];
  paddingRatio: number;
  overlay?: RouteOverlay;
};

const PIXEL_RATIO = 2;
const MAX_ZOOM = 11;
/** In points. Without its islets, a chain of cays would vanish from a thumbnail this small. */
const MAX_FULL_DETAIL_HEIGHT = 100;

/** `colorDayNumber` is the number of the day whose colour every leg takes. */
export function buildThumbnailOverlay(route: VoyageRoute, scheme: ColorScheme, colorDayNumber?: number): RouteOverlay {
  const lines = route.legs.map(({ path, to }) => {
    const { fill, outline } = getDayColor(colorDayNumber ?? to.dayNumber, scheme);
    return { path, color: fill, outlineColor: outline, width: 1.9 };
  });
  const pins = [...route.stops.slice(0, 1), ...listOvernightStops(route)].map(
    ({ waypoint: { lat, lon }, dayNumber }) => {
      const { fill, numeral } = getDayColor(colorDayNumber ?? dayNumber, scheme);
      return { coordinate: { lat, lon }, color: fill, symbolColor: numeral };
    },
  );
  return { lines, pins, casingColor: COLORS[scheme].routeCasing, pinRadius: 0, dotRadius: 2.9, cornerRadius: 4 };
}

/** Returns a PNG data URI without lettering or ornament. */
export function renderThumbnail(
  { coordinates, paddingRatio, overlay }: ThumbnailSubject,
  size: Size,
  theme: ChartTheme,
): string {
  const insets = createUniformInsets(paddingRatio * Math.min(size.width, size.height));
  const viewport = createViewport(fitCamera(coordinates, size, insets, MAX_ZOOM), size);
  const detail = { isStillImage: true, isThumbnail: true, hasFullDetail: size.height <= MAX_FULL_DETAIL_HEIGHT };
  return renderPngDataUri(size, PIXEL_RATIO, (canvas) => {
    drawBaseChart(canvas, { viewport, theme, pixelRatio: PIXEL_RATIO, ...detail });
    if (!overlay) return;
    drawRouteLines(canvas, overlay, viewport);
    drawPinDiscs(canvas, layoutPins(overlay, viewport), overlay);
  });
}
