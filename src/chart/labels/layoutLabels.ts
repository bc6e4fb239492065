import { listAdjacentPairs } from '../../domain/collections';
import {
  convertCoordinateToScreen,
  createCenteredRect,
  createInsetRect,
  type Insets,
  type Rect,
  type Viewport,
} from '../../domain/geo';
import { convertPathToScreen } from '../../render/projectPath';
import { expandRect } from '../../render/rects';
import { getPinMetrics } from '../pins/pinMetrics';
import type { ChartScene, SceneLeg, ScenePin } from '../scene/buildChartScene';
import { clipSegment, measureSegment } from '../scene/segments';
import type { ChartLabel } from './ChartLabel';
import type { LabelSpace, RouteSegment } from './labelSpace';
import { layoutLegLabels } from './layoutLegLabels';
import { layoutNameLabels } from './layoutNameLabels';

const EDGE_MARGIN = 4;

type PlacementOptions = { viewport: Viewport; coveredInsets: Insets; controlRects: readonly Rect[]; fontScale: number };

/** `space` holds the frame of every control, pin and label, for the lettering that is placed afterwards. */
export type LabelLayout = { labels: ChartLabel[]; space: LabelSpace };

function listVisibleSegments(leg: SceneLeg, viewport: Viewport, bounds: Rect): RouteSegment[] {
  return listAdjacentPairs(convertPathToScreen(leg.path, viewport)).flatMap(([start, end]) => {
    const segment = clipSegment({ start, end }, bounds);
    return segment && measureSegment(segment) > 0 ? [{ ...segment, leg }] : [];
  });
}

function getPinRect(pin: ScenePin, { viewport, fontScale }: PlacementOptions): Rect {
  const { diameter } = getPinMetrics(pin, fontScale);
  return createCenteredRect(convertCoordinateToScreen(pin, viewport), { width: diameter, height: diameter });
}

function createLabelSpace({ pins, legs }: ChartScene, options: PlacementOptions): LabelSpace {
  const { viewport, coveredInsets, controlRects, fontScale } = options;
  const bounds = expandRect(createInsetRect(viewport, coveredInsets), -EDGE_MARGIN);
  return {
    viewport,
    fontScale,
    bounds,
    occupiedRects: [...controlRects, ...pins.map((pin) => getPinRect(pin, options))],
    pinCenters: pins.map((pin) => convertCoordinateToScreen(pin, viewport)),
    routeSegments: legs.flatMap((leg) => listVisibleSegments(leg, viewport, bounds)),
  };
}

/** Places labels in order of priority. One that would overlap a control, a pin or an earlier label is dropped. */
export function layoutLabels(scene: ChartScene, options: PlacementOptions): LabelLayout {
  const space = createLabelSpace(scene, options);
  const selectedLegs = scene.legs.filter((leg) => leg.emphasis === 'selected');
  const otherLegs = scene.legs.filter((leg) => leg.emphasis !== 'selected');
  const selectedPins = scene.pins.filter((pin) => pin.hasNameLabel && pin.isSelected);
  const otherPins = scene.pins.filter((pin) => pin.hasNameLabel && !pin.isSelected);
  const labels = [
    ...layoutLegLabels(selectedLegs, space),
    ...layoutNameLabels([...selectedPins, ...otherPins], space),
    ...layoutLegLabels(otherLegs, space),
  ];
  return { labels, space };
}
